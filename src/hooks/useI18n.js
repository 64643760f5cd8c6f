import { getTranslator } from '../i18n';
import { useSettingsStore } from './stores';

export default function useI18n() {
  const locale = useSettingsStore((state) => state.locale);
  return { locale, t: getTranslator(locale) };
}
