import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import * as screenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { biometrics } from '@/services/device/biometrics';
import { screenGuard } from '@/services/device/screen-guard';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

const PROMPT = { message: 'Unlock', cancelLabel: 'Cancel', allowPasscode: false };

beforeEach(() => jest.clearAllMocks());

function captureCalls() {
  return Object.keys(screenCapture).filter((name) => screenCapture[name].mock?.calls.length > 0);
}

test.each([
  [0, 'none'],
  [1, 'passcode'],
  [2, 'biometric'],
  [3, 'biometric'],
])('security level %i is the screen lock %j', async (level, screenLock) => {
  getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await biometrics.screenLock()).toBe(screenLock);
});

test.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['lockout', 'needsPasscode'],
  ['user_fallback', 'needsPasscode'],
  ['not_available', 'needsPasscode'],
  ['authentication_failed', 'failed'],
  ['unknown: -1000', 'failed'],
])('the error %j is the outcome %j', async (error, outcome) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await biometrics.prompt(PROMPT)).toBe(outcome);
});

test('a prompt without the passcode has the cancel button that Android demands', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await biometrics.prompt(PROMPT);

  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    cancelLabel: 'Cancel',
    disableDeviceFallback: true,
  });
});

test.each([
  ['raise', 'preventScreenCaptureAsync', 'enableAppSwitcherProtectionAsync'],
  ['lower', 'allowScreenCaptureAsync', 'disableAppSwitcherProtectionAsync'],
])("the guard's %s asks for the app switcher on iOS alone", async (method, both, iosOnly) => {
  await screenGuard[method]();

  expect(captureCalls()).toEqual(Platform.OS === 'ios' ? [both, iosOnly] : [both]);
});
