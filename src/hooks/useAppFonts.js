import { useFonts } from 'expo-font';
import { useEffect } from 'react';

/** Returns whether text and icons can be drawn. A font that fails to load falls back to the system font. */
export default function useAppFonts(logger) {
  const [isLoaded, error] = useFonts({
    'Pretendard-Regular': require('../../assets/fonts/Pretendard-Regular.otf'),
    'Pretendard-SemiBold': require('../../assets/fonts/Pretendard-SemiBold.otf'),
    'Pretendard-Bold': require('../../assets/fonts/Pretendard-Bold.otf'),
    Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
  });
  useEffect(() => {
    if (error) logger.logError('Loading a font failed', error);
  }, [error, logger]);
  return isLoaded || Boolean(error);
}
