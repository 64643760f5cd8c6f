import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { blockTouches } from '../../feedback/touchBlock';
import Scrim from './Scrim';
import TouchBlocker from './TouchBlocker';

/**
 * A modal layer over a scrim. A tap on the scrim, the Android back button and Escape call `onClose`.
 * Unmounting blocks touches briefly, so that a double tap does not reach what was beneath.
 */
export default function Overlay({ label, onClose, style, children }) {
  const navigation = useNavigation();
  // A notification or a link can open another screen. iOS would keep the modal above it, and Android would dismiss the
  // dialog without telling React, so that it could not be opened again.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);
  useLayoutEffect(() => blockTouches, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <View collapsable={false} onAccessibilityEscape={onClose} style={[styles.overlay, style]}>
        <Scrim onPress={onClose} />
        {children}
        <TouchBlocker />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center' },
});
