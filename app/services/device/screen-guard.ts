import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Keeps the screen out of screenshots and of the app switcher, which may not wait for our cover. */
export interface ScreenGuard {
  raise(): Promise<void>;
  lower(): Promise<void>;
}

const FULL_BLUR = 1;

/** On Android, preventing capture blanks the app switcher too. */
export const screenGuard: ScreenGuard = {
  async raise() {
    await preventScreenCaptureAsync();
    if (Platform.OS === 'ios') await enableAppSwitcherProtectionAsync(FULL_BLUR);
  },
  async lower() {
    await allowScreenCaptureAsync();
    if (Platform.OS === 'ios') await disableAppSwitcherProtectionAsync();
  },
};
