import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useI18n from '../../hooks/useI18n';
import { colors, sizes, spacing } from '../../theme';
import FooterBar from './FooterBar';
import IconButton from './IconButton';
import StyledText from './StyledText';

/** A screen above the tabs: a white header, optional `banner`, content that scrolls, and an optional fixed `footer`. */
export default function StackScreen(props) {
  const { title, titleLineCount, titleStyle, action, banner, footer, isScrollable = true, children } = props;
  const { t } = useI18n();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { top, bottom } = useSafeAreaInsets();
  const bottomInset = footer ? 0 : bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar style="dark" />}
      <View style={[styles.header, { paddingTop: top + spacing.xs }]}>
        <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />
        <StyledText
          role="heading"
          aria-level={1}
          variant="title"
          maxScale={1.5}
          numberOfLines={titleLineCount}
          style={[styles.title, titleStyle]}
        >
          {title}
        </StyledText>
        <View style={styles.action}>{action}</View>
      </View>
      {banner}
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.screen, { paddingBottom: bottomInset }]}>{children}</View>
      )}
      {footer ? <FooterBar>{footer}</FooterBar> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  title: { flex: 1, textAlign: 'center' },
  action: { minWidth: sizes.touchTarget, flexDirection: 'row' },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
});
