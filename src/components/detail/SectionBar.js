import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import useI18n from '../../hooks/useI18n';
import { BAR_TEXT_SCALE, colors, sizes, spacing } from '../../theme';
import StyledText from '../common/StyledText';
import Touchable from '../common/Touchable';

/** One tab per section. It scrolls horizontally only where enlarged labels do not fit. */
export default function SectionBar({ sectionIds, activeId, onSelect }) {
  const { t } = useI18n();
  const scrollRef = useRef(null);
  const isActiveNearEnd = sectionIds.indexOf(activeId) >= sectionIds.length / 2;

  useEffect(() => {
    if (!isActiveNearEnd) return undefined;
    const scrollToStart = () => scrollRef.current?.scrollTo({ x: 0 });
    scrollRef.current.scrollToEnd();
    return scrollToStart;
  }, [isActiveNearEnd]);

  return (
    <View role="tablist" aria-label={t('detail.sections')} style={styles.bar}>
      <ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.tabs}>
        {sectionIds.map((id) => (
          <Touchable
            key={id}
            role="tab"
            aria-selected={id === activeId}
            onPress={() => onSelect(id)}
            style={[styles.tab, id === activeId && styles.activeTab]}
          >
            <StyledText
              variant="label"
              color={id === activeId ? colors.primary : colors.textMuted}
              maxScale={BAR_TEXT_SCALE}
            >
              {t(`detail.section.${id}`)}
            </StyledText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md / 2,
    borderBottomWidth: 2,
    borderColor: colors.transparent,
  },
  activeTab: { borderColor: colors.primary },
});
