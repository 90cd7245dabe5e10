import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, type ViewProps } from 'react-native';

/** Props for a side panel, which Android's Back and VoiceOver's escape gesture close. */
export function usePanelFocus(onClose: () => void): ViewProps {
  useFocusEffect(
    useCallback(() => {
      const listening = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => listening.remove();
    }, [onClose]),
  );
  return { onAccessibilityEscape: onClose };
}
