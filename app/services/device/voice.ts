import {
  AudioModule,
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import { Failure } from '@/utils/failure';
import type { LocalFile } from '@/utils/local-file';

export interface Recording {
  seconds(): number;
  /** Call it once. It frees the microphone. */
  stop(): Promise<LocalFile>;
}

export interface Sound {
  readonly uri: string;
  readonly headers?: Record<string, string>;
}

export interface Playback {
  readonly state: 'playing' | 'paused' | 'failed';
  readonly seconds: number;
  /** Zero until it is known. */
  readonly duration: number;
}

export interface Player {
  play(): Promise<void>;
  pause(): void;
  close(): void;
}

export interface Voice {
  /** Asks for the microphone if need be, and starts recording. */
  record(): Promise<Recording>;
  openPlayer(sound: Sound, listener: (playback: Playback) => void): Player;
}

/** The smaller preset is 3GP on Android, which speech models do not take. This is M4A on both. */
const SPEECH = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };

/** While recording is allowed, an iPhone plays through its earpiece. */
function allowRecording(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

export const voice: Voice = {
  async record() {
    const { granted } = await requestRecordingPermissionsAsync();
    if (!granted) throw new Failure('permissionDenied');

    await allowRecording(true);
    const format = Platform.OS === 'ios' ? SPEECH.ios : SPEECH.android;
    const recorder = new AudioModule.AudioRecorder({ ...SPEECH, ...format });
    await recorder.prepareToRecordAsync();
    recorder.record();

    return {
      seconds: () => recorder.getStatus().durationMillis / 1_000,
      async stop() {
        try {
          await recorder.stop();
          if (!recorder.uri) throw new Failure('fileUnreadable');
          return { uri: recorder.uri, name: 'voice-note.m4a', mimeType: 'audio/mp4' };
        } finally {
          recorder.release();
          await allowRecording(false);
        }
      },
    };
  },

  openPlayer(sound, listener) {
    const player = createAudioPlayer(sound, { updateInterval: 250 });
    const updates = player.addListener('playbackStatusUpdate', (status) => {
      // A player stays at its end, where playing again would make no sound.
      if (status.didJustFinish) {
        player.pause();
        void player.seekTo(0);
      }
      const state = status.playing && !status.didJustFinish ? 'playing' : 'paused';
      listener({
        state: status.error ? 'failed' : state,
        seconds: status.didJustFinish ? 0 : status.currentTime,
        duration: status.duration || 0,
      });
    });

    return {
      async play() {
        player.play();
        await allowRecording(false);
      },
      pause: () => player.pause(),
      close() {
        updates.remove();
        player.remove();
        player.release();
      },
    };
  },
};
