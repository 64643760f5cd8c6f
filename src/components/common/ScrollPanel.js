import { ScrollView, StyleSheet } from 'react-native';

/** Fills the remaining height with a state panel, and scrolls when large text makes it taller. */
export default function ScrollPanel({ children }) {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
