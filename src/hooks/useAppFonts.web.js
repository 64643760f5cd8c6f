import { useEffect } from 'react';

// The fallback for an icon is a missing-glyph box, so icons stay blank while their font loads.
const FONTS = [
  ['Pretendard', require('../../assets/fonts/Pretendard-Regular.subset.woff2'), { weight: 400, display: 'swap' }],
  ['Pretendard', require('../../assets/fonts/Pretendard-SemiBold.subset.woff2'), { weight: 600, display: 'swap' }],
  ['Pretendard', require('../../assets/fonts/Pretendard-Bold.subset.woff2'), { weight: 700, display: 'swap' }],
  ['Ionicons', require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'), { display: 'block' }],
];

/**
 * Nothing waits for the fonts: text is drawn in the system font until Pretendard arrives. They load before any text
 * needs them, so that fonts from the HTTP cache are ready for the first layout, which then is not repeated.
 */
export default function useAppFonts(logger) {
  useEffect(() => {
    const fontFaces = FONTS.map(([family, url, descriptors]) => new FontFace(family, `url("${url}")`, descriptors));
    fontFaces.forEach((fontFace) => document.fonts.add(fontFace));
    fontFaces.forEach((fontFace) => fontFace.load().catch((error) => logger.logError('Loading a font failed', error)));
    return () => fontFaces.forEach((fontFace) => document.fonts.delete(fontFace));
  }, [logger]);
  return true;
}
