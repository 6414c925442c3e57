import * as Linking from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';

import { shareSheet } from '@/services/device/share-sheet';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getLinkingURL: jest.fn() }));
jest.mock('expo-share-intent', () => ({
  parseShareIntent: jest.requireActual('expo-share-intent').parseShareIntent,
  getShareExtensionKey: () => 'pencilledShareKey',
  ShareIntentModule: {
    addListener: jest.fn(),
    getShareIntent: jest.fn(),
    clearShareIntent: jest.fn(),
  },
}));

const SHARE_LINK = 'pencilled://dataUrl=pencilledShareKey?nonce=1#media';

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

/** What the app hears when the native module sends an event. */
function hear(event, value) {
  const listener = jest.fn();
  shareSheet.onShare(listener);
  const [, send] = ShareIntentModule.addListener.mock.calls.find(([name]) => name === event);
  send({ value });
  return listener.mock.calls[0][0];
}

test('a link from Safari is text', () => {
  const value = '{"weburls":[{"url":"https://school.example/news","meta":"{}"}],"type":"weburl"}';

  expect(hear('onChange', value)).toEqual({ text: 'https://school.example/news', files: [] });
});

test("an iPhone's photo is a local file", () => {
  const file = { path: 'file:///group/1.heic', fileName: '1.heic', mimeType: 'image/heic' };

  expect(hear('onChange', JSON.stringify({ files: [file], type: 'media' })).files).toEqual([
    { uri: 'file:///group/1.heic', name: '1.heic', mimeType: 'image/heic' },
  ]);
});

test("Android's file is the copy in the app's cache", () => {
  const file = {
    contentUri: 'content://mail/7',
    filePath: '/cache/a.pdf',
    fileName: 'a.pdf',
    mimeType: 'application/pdf',
  };

  expect(hear('onChange', { files: [file, ['type', 'file']] }).files).toEqual([
    { uri: 'file:///cache/a.pdf', name: 'a.pdf', mimeType: 'application/pdf' },
  ]);
});

test.each([
  ['with marks in its name', ['/cache/News #5.pdf'], ['file:///cache/News%20%235.pdf']],
  ["in the phone's storage", ['/storage/emulated/0/a.pdf'], ['content://mail/0']],
  [
    'with the name of a later one',
    ['/cache/a.pdf', '/cache/a.pdf'],
    ['content://mail/0', 'file:///cache/a.pdf'],
  ],
])("Android's file %s gets an address that can be read", (_, paths, uris) => {
  const files = paths.map((filePath, index) => ({
    filePath,
    contentUri: `content://mail/${index}`,
    mimeType: 'application/pdf',
  }));

  expect(hear('onChange', { files }).files.map((file) => file.uri)).toEqual(uris);
});

test('a share that could not be taken is heard as empty', () => {
  expect(hear('onError', 'empty uri for file sharing')).toEqual({ text: '', files: [] });
});

test('a share is cleared once heard', () => {
  hear('onChange', { text: 'Trip on 14 May', type: 'text' });

  expect(ShareIntentModule.clearShareIntent).toHaveBeenCalledWith('pencilledShareKey');
});

test.each([
  ['ios', SHARE_LINK, [[SHARE_LINK]]],
  ['ios', 'pencilled://inbox', []],
  ['android', null, [['']]],
])('a start on %s by %s asks for its share only if it has one', (platform, url, calls) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Linking.getLinkingURL.mockReturnValue(url);

  shareSheet.onShare(jest.fn());

  expect(ShareIntentModule.getShareIntent.mock.calls).toEqual(calls);
});

test("the share extension's link reaches an app that is running", () => {
  shareSheet.onShare(jest.fn());

  Linking.addEventListener.mock.calls[0][1]({ url: SHARE_LINK });

  expect(ShareIntentModule.getShareIntent).toHaveBeenLastCalledWith(SHARE_LINK);
});

test('a link that only imitates the share extension is not taken as a letter', () => {
  const url = 'pencilled://dataUrl=pencilledShareKey#Pay-by-Friday';
  Linking.getLinkingURL.mockReturnValue(url);

  shareSheet.onShare(jest.fn());

  expect(ShareIntentModule.getShareIntent).not.toHaveBeenCalledWith(url);
});
