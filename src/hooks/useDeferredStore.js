import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';

/**
 * Reads a store for content that is expensive to render. A change renders as a transition, in slices and after the
 * control that made it has responded, and only while the screen is focused. `selector` must be a stable function.
 */
export default function useDeferredStore(store, selector) {
  const [value, setValue] = useState(() => selector(store.getState()));
  useFocusEffect(
    useCallback(() => {
      function updateValue(state) {
        const nextValue = selector(state);
        startTransition(() => setValue((current) => (shallow(current, nextValue) ? current : nextValue)));
      }
      updateValue(store.getState());
      return store.subscribe(updateValue);
    }, [store, selector]),
  );
  return value;
}
