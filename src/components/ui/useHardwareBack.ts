import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` in place of the default action of Android's Back, while the screen is focused. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !onBack) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
