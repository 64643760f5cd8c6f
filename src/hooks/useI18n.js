import { useContext } from 'react';
import { AppContext } from './stores';

/** Returns `{ t, locale }`, which keeps its identity until the language changes. */
export default function useI18n() {
  return useContext(AppContext).i18n;
}
