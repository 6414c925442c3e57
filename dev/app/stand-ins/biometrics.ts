import type { Biometrics, Prompt, PromptOutcome, ScreenLock } from '@/services/device/biometrics';

export interface BiometricsStandIn extends Biometrics {
  readonly prompts: Prompt[];
  /** How the next prompts end. When these run out, a prompt passes. */
  readonly outcomes: PromptOutcome[];
  setScreenLock(screenLock: ScreenLock): void;
}

export function createBiometricsStandIn(): BiometricsStandIn {
  const prompts: Prompt[] = [];
  const outcomes: PromptOutcome[] = [];
  let screenLock: ScreenLock = 'biometric';

  return {
    prompts,
    outcomes,
    setScreenLock(value) {
      screenLock = value;
    },
    screenLock: async () => screenLock,
    async prompt(prompt) {
      prompts.push(prompt);
      return outcomes.shift() ?? 'passed';
    },
  };
}
