import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../../theme';
import Banner from '../common/Banner';

/** A Banner with rounded corners, for use inside a card. */
export default function InlineBanner({ tone = tones.banner, ...bannerProps }) {
  return (
    <View style={styles.frame}>
      <Banner tone={{ ...tone, border: tone.background }} {...bannerProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.small },
});
