import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button while the component is mounted. The latest mount takes priority. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

/** Like `useBackButton`, for a part of a screen that stays mounted behind other screens. */
export function useScreenBackButton(onPress: () => void, isEnabled = true): void {
  useBackButton(onPress, useIsFocused() && isEnabled);
}
