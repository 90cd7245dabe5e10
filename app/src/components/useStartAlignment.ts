import { Platform, StyleSheet, type TextStyle } from 'react-native';
import { useDirection } from '../i18n/direction';

/** On a phone "left" already means the start. In a browser it means left. */
export function useStartAlignment(): TextStyle {
  return useDirection() === 'rtl' && Platform.OS === 'web' ? styles.right : styles.left;
}

const styles = StyleSheet.create({ left: { textAlign: 'left' }, right: { textAlign: 'right' } });
