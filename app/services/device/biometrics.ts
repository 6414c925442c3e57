import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export type ScreenLock = 'biometric' | 'passcode' | 'none';
export type PromptOutcome = 'passed' | 'failed' | 'cancelled' | 'needsPasscode';

export interface Prompt {
  readonly message: string;
  readonly cancelLabel: string;
  readonly allowPasscode: boolean;
}

export interface Biometrics {
  screenLock(): Promise<ScreenLock>;
  prompt(prompt: Prompt): Promise<PromptOutcome>;
}

const CANCELLED = ['user_cancel', 'app_cancel', 'system_cancel'];
const NEEDS_PASSCODE = ['lockout', 'not_enrolled', 'not_available', 'user_fallback'];

export const biometrics: Biometrics = {
  async screenLock() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return 'none';
    return level === SecurityLevel.SECRET ? 'passcode' : 'biometric';
  },

  async prompt({ message, cancelLabel, allowPasscode }) {
    const result = await authenticateAsync({
      promptMessage: message,
      cancelLabel,
      disableDeviceFallback: !allowPasscode,
    });
    if (result.success) return 'passed';
    if (CANCELLED.includes(result.error)) return 'cancelled';
    return NEEDS_PASSCODE.includes(result.error) ? 'needsPasscode' : 'failed';
  },
};
