import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

/** Keeps the screen out of screenshots and of Android's app switcher, which gives no warning. */
export interface ScreenGuard {
  raise(): Promise<void>;
  lower(): Promise<void>;
}

export const screenGuard: ScreenGuard = {
  raise: () => preventScreenCaptureAsync(),
  lower: () => allowScreenCaptureAsync(),
};
