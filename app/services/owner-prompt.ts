import { i18n } from '@/config/i18n';

import type { PromptOutcome } from './device/biometrics';
import { services } from './device/services';

const PROMPTS_BEFORE_PASSCODE = 3;

/** The system does not report single scans, so whole prompts are counted. */
let failedPrompts = 0;

export function forgetFailedPrompts(): void {
  failedPrompts = 0;
}

function prompt(allowPasscode: boolean): Promise<PromptOutcome> {
  return services().biometrics.prompt({
    message: i18n.t('common.lock.prompt'),
    cancelLabel: i18n.t('common.cancel'),
    allowPasscode,
  });
}

async function promptForBiometrics(): Promise<PromptOutcome> {
  if (failedPrompts >= PROMPTS_BEFORE_PASSCODE) return 'needsPasscode';
  const outcome = await prompt(false);
  if (outcome === 'failed') failedPrompts += 1;
  return failedPrompts >= PROMPTS_BEFORE_PASSCODE ? 'needsPasscode' : outcome;
}

/** Asks the system whether the phone's owner is holding it. */
export async function askForOwner(): Promise<'passed' | 'refused' | 'noScreenLock'> {
  const screenLock = await services().biometrics.screenLock();
  if (screenLock === 'none') return 'noScreenLock';

  const first = screenLock === 'biometric' ? await promptForBiometrics() : 'needsPasscode';
  const outcome = first === 'needsPasscode' ? await prompt(true) : first;
  if (outcome !== 'passed') return 'refused';
  forgetFailedPrompts();
  return 'passed';
}
