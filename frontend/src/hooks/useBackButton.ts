import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while this screen is on top. An open sheet gets it first. */
export function useBackButton(onBack: () => void): void {
  const focused = useIsFocused();
  const press = useEffectEvent(onBack);
  useEffect(() => {
    if (!focused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      press();
      return true;
    });
    return () => subscription.remove();
  }, [focused]);
}
