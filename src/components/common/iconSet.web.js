// `useAppFonts` loads the font. The default entry point would load it after the first render, and lay out again.
export { Ionicons } from '@react-native-vector-icons/ionicons/static';
