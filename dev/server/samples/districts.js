import { getRegion } from '@munpae/domain';

// Region code → [price level relative to Gyeonggi, districts]. Sejong has no districts.
const DISTRICTS_BY_REGION = {
  11: [1.6, '강서구, 노원구, 마포구, 송파구, 강동구, 은평구, 구로구, 중랑구'],
  41: [
    1,
    '수원시 영통구, 성남시 수정구, 고양시 덕양구, 안산시 단원구, 용인시 기흥구, 남양주시, 하남시, 시흥시, 파주시, 평택시, 의정부시, 김포시',
  ],
  28: [0.9, '계양구, 부평구, 남동구, 미추홀구'],
  26: [0.85, '기장군, 사하구, 해운대구'],
  27: [0.7, '달서구, 수성구'],
  29: [0.65, '광산구, 북구'],
  30: [0.75, '유성구, 대덕구'],
  31: [0.7, '울주군, 남구'],
  36: [0.85, ', '],
  51: [0.55, '춘천시, 원주시, 강릉시'],
  43: [0.6, '청주시 흥덕구, 충주시'],
  44: [0.6, '천안시 서북구, 아산시'],
  52: [0.55, '전주시 덕진구, 익산시'],
  46: [0.5, '순천시, 나주시'],
  47: [0.5, '포항시 북구, 구미시'],
  48: [0.6, '창원시 의창구, 김해시, 진주시'],
  50: [0.8, '제주시, 서귀포시'],
};

// Sources have written this name for Gwangju and Jeonnam since July 2026.
const PROVINCE_NAMES = { 29: '전남광주통합특별시', 46: '전남광주통합특별시' };

/** Real districts, so that samples get map pins. `cityName` is the short name that starts a title. */
export const DISTRICTS = Object.entries(DISTRICTS_BY_REGION).flatMap(([regionCode, [priceLevel, names]]) => {
  const region = getRegion(regionCode);
  return names.split(', ').map((districtName) => ({
    regionCode,
    provinceName: PROVINCE_NAMES[regionCode] ?? region.name,
    shortProvinceName: region.shortName,
    districtName,
    cityName: districtName.match(/^(\S+)시/)?.[1] ?? region.shortName,
    priceLevel,
  }));
});

/** Invented names of complexes and their streets. */
export const COMPLEX_NAMES =
  '새빛 솔내 푸른들 가람 한들 늘봄 온누리 다솜 해오름 별뜰 물빛 너울 도담 라온 미리내 소담 아람 윤슬'.split(' ');
