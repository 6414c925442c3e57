import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { services } from '@/services/device/services';

/** Takes Android's Back while this section is in view and has somewhere to go back to. */
export function useBackButton(goBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || !goBack) return undefined;
    return services().appEvents.onBack(() => {
      goBack();
      return true;
    });
  }, [isFocused, goBack]);
}
