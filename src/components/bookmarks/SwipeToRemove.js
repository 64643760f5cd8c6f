import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { blockTouches } from '../../feedback/touchBlock';
import useI18n from '../../hooks/useI18n';
import useToggleBookmark from '../../hooks/useToggleBookmark';
import { colors, radius, spacing } from '../../theme';
import Icon from '../common/Icon';
import StyledText from '../common/StyledText';
import NoticeCard from '../notices/NoticeCard';

const REMOVAL_DISTANCE = 110;

/** A bookmarked notice's card, which a swipe to the left removes. The card's bookmark button does the same. */
export default function SwipeToRemove({ notice }) {
  const { t } = useI18n();
  const toggleBookmark = useToggleBookmark();

  const renderAction = () => (
    <View aria-hidden style={styles.action}>
      <Icon name="trash-outline" color={colors.onPrimary} />
      <StyledText variant="label" color={colors.onPrimary}>
        {t('bookmarks.remove')}
      </StyledText>
    </View>
  );

  return (
    <Swipeable
      renderRightActions={renderAction}
      rightThreshold={REMOVAL_DISTANCE}
      onSwipeableOpen={() => toggleBookmark(notice)}
      containerStyle={styles.container}
    >
      <NoticeCard notice={notice} onBookmarkToggle={blockTouches} />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.medium,
    backgroundColor: colors.danger,
  },
});
