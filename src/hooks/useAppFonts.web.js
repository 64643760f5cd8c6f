import { useEffect } from 'react';

const FONT_URLS = {
  400: require('../../assets/fonts/Pretendard-Regular.subset.woff2'),
  600: require('../../assets/fonts/Pretendard-SemiBold.subset.woff2'),
  700: require('../../assets/fonts/Pretendard-Bold.subset.woff2'),
};

/** The first paint uses the system font; Pretendard replaces it when downloaded. */
export default function useAppFonts() {
  useEffect(() => {
    const fontFaces = Object.entries(FONT_URLS).map(
      ([weight, url]) => new FontFace('Pretendard', `url("${url}")`, { weight, display: 'swap' }),
    );
    fontFaces.forEach((fontFace) => document.fonts.add(fontFace));
    return () => fontFaces.forEach((fontFace) => document.fonts.delete(fontFace));
  }, []);
  return true;
}
