import type { ScreenGuard } from '@/services/device/screen-guard';
import type { System } from '@/services/device/system';

export interface SystemStandIn extends System, ScreenGuard {
  /** What the app asked for, in order, such as `dial 0123`. */
  readonly requests: string[];
}

export function createSystemStandIn(): SystemStandIn {
  const requests: string[] = [];

  async function record(...words: string[]): Promise<void> {
    requests.push(words.join(' '));
  }

  return {
    requests,
    tapHaptic: () => record('haptic'),
    copy: (text) => record('copy', text),
    shareText: (text) => record('share', text),
    dial: (phoneNumber) => record('dial', phoneNumber),
    openSettings: () => record('open settings'),
    moveScreenReaderTo: () => void record('move screen reader'),
    raise: () => record('guard screen'),
    lower: () => record('unguard screen'),
  };
}
