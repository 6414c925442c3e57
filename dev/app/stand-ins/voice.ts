import type { Sound, Voice } from '@/services/device/voice';
import { Failure } from '@/utils/failure';

import { chime } from '../../chime';
import { IS_IN_BROWSER } from '../browser/browser-files';
import { openBrowserPlayer } from '../browser/browser-player';
import type { FilesStandIn } from './files';

/** Its microphone always hears a chime. */
export interface VoiceStandIn extends Voice {
  setPermitted(isPermitted: boolean): void;
  isRecording(): boolean;
  readonly played: Sound[];
}

export function createVoiceStandIn(files: FilesStandIn): VoiceStandIn {
  const played: Sound[] = [];
  let isPermitted = true;
  let isRecording = false;

  return {
    played,
    isRecording: () => isRecording,
    setPermitted(value) {
      isPermitted = value;
    },

    async record() {
      if (!isPermitted) throw new Failure('permissionDenied');
      const start = Date.now();
      isRecording = true;
      return {
        seconds: () => (Date.now() - start) / 1_000,
        async stop() {
          isRecording = false;
          return files.add({ name: 'voice-note.wav', mimeType: 'audio/wav', content: chime() });
        },
      };
    },

    openPlayer(sound, listener) {
      played.push(sound);
      if (IS_IN_BROWSER) return openBrowserPlayer(sound, listener);
      return {
        play: async () => listener({ state: 'playing', seconds: 0, duration: 3 }),
        pause: () => listener({ state: 'paused', seconds: 1, duration: 3 }),
        close: () => undefined,
      };
    },
  };
}
