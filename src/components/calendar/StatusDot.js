import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, staticPosition, statusTones } from '../../theme';

function StatusDot({ status }) {
  return <View testID={`dot-${status}`} style={styles[status]} />;
}

export default memo(StatusDot);

const styles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(statusTones).map(([status, { marker }]) => [
      status,
      {
        ...staticPosition,
        width: sizes.dot,
        height: sizes.dot,
        marginVertical: 2,
        borderRadius: radius.pill,
        backgroundColor: marker,
      },
    ]),
  ),
);
