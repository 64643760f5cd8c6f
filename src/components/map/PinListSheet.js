import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import BottomSheet from '../common/BottomSheet';
import StyledText from '../common/StyledText';
import ToastHost from '../common/ToastHost';
import PinList from './PinList';

export default function PinListSheet({ title, hint, notices, emptyState, onClose }) {
  const header = (
    <StyledText variant="detail" style={styles.hint}>
      {hint}
    </StyledText>
  );
  return (
    <BottomSheet title={title} isScrollable={false} onClose={onClose}>
      <PinList
        notices={notices}
        onOpen={onClose}
        ListHeaderComponent={notices.length > 0 ? header : null}
        ListEmptyComponent={emptyState}
      />
      {/* The app's own host is under the modal, where a card's Undo could not be pressed. */}
      <ToastHost />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
