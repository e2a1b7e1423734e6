import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While mounted, Android Back calls onBack and does not leave the screen. */
export function useAndroidBack(onBack) {
  const handleBack = useEffectEvent(() => {
    onBack();

    return true;
  });

  useEffect(() => {
    if (Platform.OS === 'android') {
      return BackHandler.addEventListener('hardwareBackPress', () => handleBack()).remove;
    }
  }, []);
}
