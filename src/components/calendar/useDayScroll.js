import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useCalendarStore } from '../../hooks/stores';
import useIsListLoading from '../../hooks/useIsListLoading';
import { spacing } from '../../theme';

/**
 * Scrolls the list by the least distance that shows the view of `dayRef`, a descendant of the list header `headerRef`.
 * It does so when the user selects a day, and while that view explains why no day has events.
 */
export default function useDayScroll({ hasEvents }) {
  const selection = useCalendarStore((state) => state.selection);
  const isEmpty = !useIsListLoading() && !hasEvents;
  const listRef = useRef(null);
  const headerRef = useRef(null);
  const dayRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  useScrollToTop(listRef);

  const scrollToDay = useCallback(() => {
    dayRef.current?.measureLayout(headerRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const offset = Math.min(top, top + height + spacing.sm - viewport.height);
      if (viewport.height > 0 && offset > viewport.offset) listRef.current?.scrollToOffset({ offset });
    });
  }, []);

  useEffect(() => {
    if (selection.shouldScroll) scrollToDay();
  }, [selection, scrollToDay]);

  useEffect(() => {
    if (isEmpty) scrollToDay();
  }, [isEmpty, scrollToDay]);

  function handleLayout({ nativeEvent }) {
    viewportRef.current.height = nativeEvent.layout.height;
    if (isEmpty) scrollToDay();
  }

  function handleScroll({ nativeEvent }) {
    viewportRef.current.offset = nativeEvent.contentOffset.y;
  }

  return { listRef, headerRef, dayRef, handleLayout, handleScroll };
}
