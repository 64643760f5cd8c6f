import { useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { moveFocus } from '../common/moveFocus';
import SectionBar from './SectionBar';

const STICKY_INDICES = [1];
const SCROLL_THROTTLE_MS = 50;

/**
 * Scrolls `header`, a sticky section bar and `sections`, which maps each section id to its content.
 * `ref` exposes `scrollToSection(id)`. `onHeaderHiddenChange` receives whether `header` is scrolled out of view.
 */
export default function SectionScrollView({ ref, header, sections, onHeaderHiddenChange }) {
  const sectionIds = Object.keys(sections);
  const [activeId, setActiveId] = useState(sectionIds[0]);
  const scrollRef = useRef(null);
  const sectionRefs = useRef({});
  const selectedIdRef = useRef(null);
  // Offsets are summed from heights, because a browser calls `onLayout` for a resize but not for a move.
  const heightsRef = useRef({});

  function storeHeight(id, { nativeEvent }) {
    heightsRef.current[id] = nativeEvent.layout.height;
  }

  /** Returns the scroll offset at which a section starts directly under the bar. */
  const getSectionOffset = (id) =>
    ['header', ...sectionIds.slice(0, sectionIds.indexOf(id))].reduce(
      (offset, previousId) => offset + (heightsRef.current[previousId] ?? 0),
      0,
    );

  function scrollToSection(id) {
    selectedIdRef.current = id;
    setActiveId(id);
    moveFocus(sectionRefs.current[id]);
    scrollRef.current.scrollTo({ y: getSectionOffset(id) });
  }

  useImperativeHandle(ref, () => ({ scrollToSection }));

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const { y } = contentOffset;
    onHeaderHiddenChange(y > heightsRef.current.header / 2);
    const topId = sectionIds.findLast((id) => getSectionOffset(id) <= y + sizes.touchTarget) ?? sectionIds[0];
    if (y + layoutMeasurement.height < contentSize.height - 1) return setActiveId(topId);
    // The last sections can be too short to reach the bar.
    const visibleIds = sectionIds.slice(sectionIds.indexOf(topId));
    return setActiveId(visibleIds.includes(selectedIdRef.current) ? selectedIdRef.current : sectionIds.at(-1));
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="notice-sections"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      stickyHeaderIndices={STICKY_INDICES}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onScroll={handleScroll}
      contentContainerStyle={styles.content}
    >
      <View onLayout={(event) => storeHeight('header', event)} style={[styles.section, styles.header]}>
        {header}
      </View>
      <SectionBar sectionIds={sectionIds} activeId={activeId} onSelect={scrollToSection} />
      {sectionIds.map((id) => (
        <View
          key={id}
          ref={(view) => void (sectionRefs.current[id] = view)}
          testID={`section-${id}`}
          tabIndex={-1}
          // Fabric would move the content out of this view, leaving the screen reader nothing to focus.
          collapsable={false}
          onLayout={(event) => storeHeight(id, event)}
          style={styles.section}
        >
          {sections[id]}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  section: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.md, outlineWidth: 0 },
  header: { paddingBottom: spacing.md, borderBottomWidth: 1, borderColor: colors.border },
});
