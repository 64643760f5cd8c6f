import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { useNoticeStore } from '../../hooks/stores';
import useI18n from '../../hooks/useI18n';
import useMatchingNotices from '../../hooks/useMatchingNotices';
import { formatCount } from '../../i18n/noticeText';
import { BAR_TEXT_SCALE } from '../../theme';
import ActionButton from '../common/ActionButton';

/** The filter sheet's main button, with the number of notices that match `filters`. */
export default function ApplyButton({ filters, onPress }) {
  const { t } = useI18n();
  const notices = useNoticeStore((state) => state.listedNotices);
  const count = useMatchingNotices(notices, useDeferredValue(filters)).length;
  return (
    <ActionButton
      maxScale={BAR_TEXT_SCALE}
      label={formatCount(t, 'filters.apply', count)}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
