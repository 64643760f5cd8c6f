import { useFonts } from 'expo-font';

/** Returns whether text and icons can be drawn. A font that fails to load falls back to the system font. */
export default function useAppFonts() {
  const [isLoaded, error] = useFonts({
    'Pretendard-Regular': require('../../assets/fonts/Pretendard-Regular.otf'),
    'Pretendard-SemiBold': require('../../assets/fonts/Pretendard-SemiBold.otf'),
    'Pretendard-Bold': require('../../assets/fonts/Pretendard-Bold.otf'),
    Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
  });
  return isLoaded || Boolean(error);
}
