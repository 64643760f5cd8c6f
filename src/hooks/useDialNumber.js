import { showToast } from '../feedback/toast';
import { useServices } from './stores';
import useI18n from './useI18n';

/** Returns a function that opens the dialler, or shows the number on a device that has none. */
export default function useDialNumber() {
  const { t } = useI18n();
  const { links } = useServices();
  return async (number) => {
    if (!(await links.dialNumber(number))) showToast({ message: t('detail.dialFailed', { number }) });
  };
}
