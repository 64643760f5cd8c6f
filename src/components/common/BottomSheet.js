import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import FooterBar from './FooterBar';
import Overlay from './Overlay';
import SheetFrame from './SheetFrame';

/** A modal sheet, shown while mounted. */
export default function BottomSheet({ title, footer, onClose, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} style={[styles.overlay, { paddingTop: top + spacing.xl }]}>
      <SheetFrame title={title} onClose={onClose} style={!footer && { paddingBottom: bottom }}>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        {footer ? <FooterBar>{footer}</FooterBar> : null}
      </SheetFrame>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  content: { gap: spacing.md, padding: spacing.lg },
});
