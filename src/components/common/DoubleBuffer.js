import { memo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

// While `isIdle`, only a change of `value` renders; a new `renderValue` applies once `isIdle` is false.
const Content = memo(
  function Content({ value, renderValue }) {
    return renderValue(value);
  },
  (previous, next) => next.isIdle && next.value === previous.value,
);

function assignBuffers(buffers, { value, pendingValue, predictedValue }) {
  const isPending = pendingValue != null && pendingValue !== value;
  const isSwap = value === buffers.backValue;
  const candidates = [pendingValue, predictedValue, isSwap ? buffers.frontValue : buffers.backValue];
  return {
    frontIndex: isSwap ? 1 - buffers.frontIndex : buffers.frontIndex,
    frontValue: value,
    backValue: candidates.find((candidate) => candidate != null && candidate !== value) ?? null,
    isPending,
  };
}

/**
 * Shows `renderValue(value)`, and prepares another value in a hidden buffer: `pendingValue` is rendered and laid out,
 * and without one `predictedValue` is rendered. When `value` becomes the hidden one the buffers swap, which is cheap if
 * `renderValue` returns memoised components. Any other change updates the visible buffer.
 */
export default function DoubleBuffer({ renderValue, ...values }) {
  const [previousBuffers, setBuffers] = useState(() => assignBuffers({ frontIndex: 0, backValue: null }, values));
  const buffers = assignBuffers(previousBuffers, values);
  if (!shallow(buffers, previousBuffers)) setBuffers(buffers);

  return [0, 1].map((index) => {
    const isFront = index === buffers.frontIndex;
    const value = isFront ? buffers.frontValue : buffers.backValue;
    if (value === null) return null;
    const isIdle = !isFront && !buffers.isPending;
    return (
      <View
        key={index}
        collapsable={false}
        aria-hidden={!isFront}
        style={!isFront && (isIdle ? styles.idle : styles.pending)}
      >
        <Content isIdle={isIdle} value={value} renderValue={renderValue} />
      </View>
    );
  });
}

// Neither web style is inherited, so a swap restyles no descendant. An idle buffer takes no keyboard focus.
const styles = StyleSheet.create(
  Platform.select({
    web: {
      pending: { height: 0, overflow: 'clip' },
      idle: { height: 0, overflow: 'clip', contentVisibility: 'hidden' },
    },
    default: {
      pending: { position: 'absolute', width: '100%', opacity: 0, pointerEvents: 'none' },
      idle: { display: 'none' },
    },
  }),
);
