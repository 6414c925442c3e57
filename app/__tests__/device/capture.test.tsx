import { render } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { createRef } from 'react';
import { Platform } from 'react-native';
import PhoneFormData from 'react-native/Libraries/Network/FormData';

import { camera } from '@/services/device/camera';
import { files } from '@/services/device/files';
import { pickers } from '@/services/device/pickers';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView({ ref }) {
    ref.current = { takePictureAsync: async () => ({ uri: 'file:///cache/Camera/1.jpg' }) };
    return null;
  },
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
});

function pickedPdf(folder = Paths.cache) {
  const file = new File(folder, 'picked.pdf');
  file.create({ intermediates: true, overwrite: true });
  file.write('%PDF');
  return { uri: file.uri, name: 'Полис.pdf', mimeType: 'application/pdf' };
}

function exists({ uri }) {
  return new File(uri).exists;
}

test('a large picture is saved again as a smaller JPEG', async () => {
  const saveAsync = jest.fn(async () => pickedPdf());
  const bitmap = { width: 4000, height: 5000, saveAsync, release: jest.fn() };
  const editor = { renderAsync: async () => bitmap, resize: jest.fn(() => editor), release() {} };
  ImageManipulator.manipulate.mockReturnValue(editor);

  await files.copyAsJpeg({ uri: 'file:///IMG_1.HEIC', name: 'IMG_1.HEIC', mimeType: 'image/heic' });

  expect(editor.resize).toHaveBeenCalledWith({ width: 2000, height: 2500 });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('a sweep deletes a passing copy', async () => {
  const copy = await files.copy(pickedPdf());

  await files.sweep();

  await expect(files.sizeOf(copy)).rejects.toThrow('The file is gone');
});

test.each(['Camera', 'DocumentPicker', 'ImagePicker'])(
  'a sweep deletes what %s left',
  async (name) => {
    const left = pickedPdf(Paths.join(Paths.cache, name));

    await files.sweep();

    expect(exists(left)).toBe(false);
  },
);

test('a kept copy outlives a sweep', async () => {
  const kept = await files.keep(await files.copy(pickedPdf()));

  await files.sweep();

  expect(await files.sizeOf(kept)).toBe(4);
});

test('kept text outlives a sweep', async () => {
  const kept = await files.keepText('Экскурсия 14 мая');

  await files.sweep();

  expect(await files.readText(kept)).toBe('Экскурсия 14 мая');
});

test("a kept copy is found after an update has moved the app's folders", async () => {
  const kept = await files.keep(await files.copy(pickedPdf()));

  const uri = kept.uri.replace(Paths.document.uri, 'file:///before-the-update/');

  expect(await files.sizeOf({ ...kept, uri })).toBe(4);
});

test.each([
  ["the app's own copy is deleted", () => Paths.cache, false],
  ["the user's own file is left alone", () => 'file:///storage/emulated/0/Download', true],
])('on removal %s', async (_outcome, folder, stays) => {
  const file = pickedPdf(folder());

  await files.remove(file);

  expect(exists(file)).toBe(stays);
});

test("a file becomes a part that a phone's FormData streams from the disk", () => {
  const [form, file] = [new PhoneFormData(), pickedPdf()];

  files.appendTo(form, 'file', file);

  expect(form.getParts()).toMatchObject([
    { fieldName: 'file', uri: file.uri, headers: { 'content-type': 'application/pdf' } },
  ]);
});

test('the share sheet gets the content under a safe name', async () => {
  let shared;
  shareAsync.mockImplementationOnce(async (uri) => {
    shared = [new File(uri).name, await new File(uri).text()];
  });
  jest.useFakeTimers();

  await files.sendOut({ name: 'B1/B2.txt', mimeType: 'text/plain', content: 'visa' });

  expect(shared).toEqual(['B1_B2.txt', 'visa']);
});

test('a shared copy is deleted once the other app has had it', async () => {
  jest.useFakeTimers();
  await files.sendOut({ name: 'visa.txt', mimeType: 'text/plain', content: 'visa' });
  const [[uri]] = shareAsync.mock.calls;
  expect(exists({ uri })).toBe(Platform.OS === 'android');

  jest.advanceTimersByTime(60_000);

  expect(exists({ uri })).toBe(false);
});

test.each([
  ['pickPhotos', launchImageLibraryAsync],
  ['pickFile', getDocumentAsync],
])('%s gives nothing when the user backs out', async (method, picker) => {
  picker.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers[method](10)).toEqual([]);
});

test('a library photo of no stated type still counts as a picture', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a' }] });

  expect(await pickers.pickPhotos(10)).toMatchObject([
    { uri: 'file:///a', mimeType: 'image/jpeg' },
  ]);
});

test('a picked file keeps its name', async () => {
  const file = { uri: 'file:///a.pdf', name: 'Policy.pdf', mimeType: 'application/pdf' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...file, size: 4 }] });

  expect(await pickers.pickFile()).toEqual([file]);
});

test('a permitted camera is not asked for again', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });

  await camera.requestPermission();

  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('a camera that is not yet permitted is asked for', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await camera.requestPermission();

  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalled();
});

test("the shutter gives the camera's photo", async () => {
  const shutter = createRef();
  render(<camera.Viewfinder ref={shutter} />);

  expect(await shutter.current.press()).toMatchObject([{ uri: 'file:///cache/Camera/1.jpg' }]);
});
