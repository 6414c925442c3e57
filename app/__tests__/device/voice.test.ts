import {
  AudioModule,
  createAudioPlayer,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import { voice } from '@/services/device/voice';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {
    HIGH_QUALITY: {
      extension: '.m4a',
      ios: { outputFormat: 'aac ' },
      android: { outputFormat: 'mpeg4' },
    },
  },
  createAudioPlayer: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const recorder = {
  uri: 'file:///cache/recording.m4a',
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
};
const player = { addListener: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  AudioModule.AudioRecorder.mockImplementation(() => recorder);
  createAudioPlayer.mockReturnValue(player);
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
});

function playbackAt(status) {
  const listener = jest.fn();
  voice.openPlayer({ uri: 'file:///note.m4a' }, listener);
  player.addListener.mock.calls[0][1]({ playing: true, currentTime: 2, duration: 9, ...status });
  return listener.mock.calls[0][0];
}

test('recording is refused without the microphone', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(voice.record()).rejects.toMatchObject({ code: 'permissionDenied' });
});

test("a note is recorded in its platform's M4A format", async () => {
  await voice.record();

  expect(AudioModule.AudioRecorder.mock.calls[0][0]).toMatchObject({
    extension: '.m4a',
    outputFormat: { ios: 'aac ', android: 'mpeg4' }[Platform.OS],
  });
});

test('stopping gives the recorded file', async () => {
  const recording = await voice.record();

  expect(await recording.stop()).toMatchObject({ uri: recorder.uri, mimeType: 'audio/mp4' });
});

test('a recording that fails to stop still gives the loudspeaker back', async () => {
  recorder.stop.mockRejectedValue(new Error('stop failed'));
  const recording = await voice.record();

  await recording.stop().catch(() => undefined);

  expect(setAudioModeAsync.mock.lastCall[0].allowsRecording).toBe(false);
});

test.each([
  [{}, { state: 'playing', seconds: 2, duration: 9 }],
  [{ didJustFinish: true }, { state: 'paused', seconds: 0, duration: 9 }],
  [{ error: 'Source error' }, { state: 'failed', seconds: 2, duration: 9 }],
])('a status with %j is heard as %j', (status, playback) => {
  expect(playbackAt(status)).toEqual(playback);
});

test('a note that has ended is wound back', () => {
  playbackAt({ didJustFinish: true });

  expect(player.seekTo).toHaveBeenCalledWith(0);
});
