// Files on a phone: the camera, permissions, uploads, the viewers and deleting.

import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Dimensions, Image, Linking } from 'react-native';

import { UNAVAILABLE_MEDIA } from '@services/media';
import { RefusalError } from '@services/sync';

import { buildOpportunity } from '../../dev/seed/opportunityBuilder';
import { buildUser } from '../../dev/seed/userBuilder';
import { PHONE_VIEWPORT, TABLET_VIEWPORT } from '../support/viewports';
import { renderApp, setConnection } from './renderApp';
import { findButton, pressButton } from './support/buttons';
import { listServerDocuments } from './support/fakeFirestore';

jest.mock('expo-document-picker');
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock('expo-image-picker');

const AFTER_UNDO_PERIOD_MS = 15_000;
const LAUNCH_VIEWPORT = Dimensions.get('screen');

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  // jest-expo's mock of the native image loader has an outdated signature.
  jest.spyOn(Image, 'getSize').mockImplementation((uri, onSuccess) => onSuccess(4032, 3024));
  jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation();
});

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function createPickerResult(name, mimeType) {
  const file = new File(Paths.cache, name);
  file.write('sample bytes');
  return { assets: [{ uri: file.uri, name, fileName: name, mimeType }] };
}

async function openOpportunity({ isInUse = false, services, viewport = LAUNCH_VIEWPORT } = {}) {
  const { user } = buildUser();
  const { opportunity, documents } = buildOpportunity(user);
  const path = `opportunities/${opportunity.id}`;
  const callables = { checkMediaUse: () => ({ isInUse }) };
  const app = await renderApp({ path: `/${path}`, user, documents, callables, services, viewport });
  return {
    media: app.services.media,
    listAttachments: () => listServerDocuments(`${path}/attachments`),
  };
}

function takePhoto() {
  ImagePicker.launchCameraAsync.mockResolvedValue(createPickerResult('Sink.jpg', 'image/jpeg'));
  return pressButton('Camera');
}

function pickPlan() {
  getDocumentAsync.mockResolvedValue(createPickerResult('Plan.pdf', 'application/pdf'));
  return pressButton('Files');
}

async function deletePhoto() {
  await pressButton('Photo: Sink.jpg');
  await pressButton('Delete');
}

async function takeAndDeletePhoto() {
  await takePhoto();
  await deletePhoto();
}

test('a photo from the camera is uploaded and attached', async () => {
  const { listAttachments } = await openOpportunity();

  await takePhoto();

  const expectedFile = { name: 'Sink.jpg', sizeBytes: 12, storageKey: expect.any(String) };
  await waitFor(() =>
    expect(listAttachments()).toMatchObject([{ kind: 'photo', file: expectedFile }]),
  );
});

test('a HEIC photo is attached as a JPEG', async () => {
  const { listAttachments } = await openOpportunity();
  const jpeg = new File(Paths.cache, 'converted.jpg');
  jpeg.write('JPEG');
  const image = { saveAsync: async () => ({ uri: jpeg.uri }), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: async () => image,
    release: jest.fn(),
  });
  getDocumentAsync.mockResolvedValue(createPickerResult('Sink.HEIC', 'image/heic'));

  await pressButton('Files');

  const expectedFile = { name: 'Sink.jpg', mimeType: 'image/jpeg', sizeBytes: 4 };
  await waitFor(() => expect(listAttachments()).toMatchObject([{ file: expectedFile }]));
});

test('a photo taken offline waits, and uploads once on reconnection', async () => {
  const { media } = await openOpportunity();
  await findButton('Camera');
  await setConnection(false);
  await takePhoto();
  await screen.findByText('1 file waiting for connection');

  await setConnection(true);

  await findButton('Photo: Sink.jpg');
  expect(media.upload).toHaveBeenCalledTimes(1);
});

test('an upload shows its progress', async () => {
  const { media } = await openOpportunity();
  media.upload.mockImplementationOnce(
    (file, kind, { onProgress }) => new Promise(() => onProgress(0.4)),
  );

  await takePhoto();

  expect(await screen.findByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();
});

test('an upload that hangs is retried', async () => {
  const { media } = await openOpportunity();
  media.upload.mockReturnValueOnce(new Promise(() => {}));
  await takePhoto();
  await screen.findByText('Uploading 1 file');

  await advanceTime(60_000);

  expect(await findButton('Photo: Sink.jpg')).toBeOnTheScreen();
});

test('a refused upload shows its reason and can be retried', async () => {
  const { media } = await openOpportunity();
  media.upload.mockRejectedValueOnce(new RefusalError('The file store is full.'));
  await takePhoto();
  await screen.findByText('Sink.jpg didn’t upload');

  await pressButton('Retry');

  expect(await findButton('Photo: Sink.jpg')).toBeOnTheScreen();
});

test('a denied camera permission shows a link to Settings', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await openOpportunity();
  await pressButton('Camera');

  await pressButton('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('picking a file still works after the photo permission is denied', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  await openOpportunity();
  await pressButton('Photos');
  await screen.findByText('Photo access is off');

  await pickPlan();

  expect(await findButton('Plan: Plan.pdf')).toBeOnTheScreen();
});

test('the other sources are disabled while photos are being added', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));
  await openOpportunity();

  await pressButton('Photos');

  expect(await findButton('Adding…')).toBeBusy();
  expect(await findButton('Files')).toBeDisabled();
});

test('the grid renders two rows until more are requested', async () => {
  await openOpportunity({ viewport: PHONE_VIEWPORT });
  const names = Array.from({ length: 10 }, (_, index) => `${index}.jpg`);
  const assets = names.flatMap((name) => createPickerResult(name, 'image/jpeg').assets);
  getDocumentAsync.mockResolvedValue({ assets });
  const getTiles = () => screen.getAllByRole('button', { name: /^Photo: / });
  await pressButton('Files');
  await findButton('Show more (4)');
  expect(getTiles()).toHaveLength(6);

  await pressButton('Show more (4)');

  expect(getTiles()).toHaveLength(10);
});

test('the WebView of the PDF viewer can read the bytes of a plan', async () => {
  await openOpportunity();
  await pickPlan();

  await pressButton('Plan: Plan.pdf');

  const webView = await waitFor(() => screen.UNSAFE_getByType('DomWebView'));
  expect(atob(await webView.props.readChunk(0))).toBe('sample bytes');
});

test('a recording is limited to a duration that fits the size limit', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(createPickerResult('Tour.mp4', 'video/mp4'));
  await openOpportunity();

  await pressButton('Video');

  await findButton('Video: Tour.mp4');
  expect(ImagePicker.launchCameraAsync.mock.lastCall[0].videoMaxDuration).toBe(40);
});

test('after a rotation, buttons step through the photos', async () => {
  await openOpportunity({ viewport: TABLET_VIEWPORT });
  await takePhoto();
  await findButton('Photo: Sink.jpg');
  ImagePicker.launchCameraAsync.mockResolvedValue(createPickerResult('Tub.jpg', 'image/jpeg'));
  await pressButton('Camera');
  await pressButton('Photo: Tub.jpg');

  await pressButton('Next photo');

  expect(await screen.findByText(/^2 of 2/)).toBeOnTheScreen();
});

test('deleting removes the media only after the undo period', async () => {
  const { media } = await openOpportunity();
  await takeAndDeletePhoto();
  await advanceTime(AFTER_UNDO_PERIOD_MS / 2);
  expect(media.remove).not.toHaveBeenCalled();

  await advanceTime(AFTER_UNDO_PERIOD_MS / 2);

  expect(media.remove).toHaveBeenCalledWith(await media.upload.mock.results[0].value);
});

test('Undo restores a deleted photo and keeps its media', async () => {
  const { media, listAttachments } = await openOpportunity();
  await takeAndDeletePhoto();

  await pressButton('Undo');
  await advanceTime(AFTER_UNDO_PERIOD_MS);

  expect(listAttachments()).toMatchObject([{ deleted: false }]);
  expect(media.remove).not.toHaveBeenCalled();
});

test('deleting again after an Undo restarts the undo period', async () => {
  const { media } = await openOpportunity();
  await takeAndDeletePhoto();
  await pressButton('Undo');
  await advanceTime(AFTER_UNDO_PERIOD_MS / 2);

  await deletePhoto();
  await advanceTime(AFTER_UNDO_PERIOD_MS / 2);

  expect(media.remove).not.toHaveBeenCalled();
});

test('media that a sent version uses is kept when its attachment is deleted', async () => {
  const { media, listAttachments } = await openOpportunity({ isInUse: true });

  await takeAndDeletePhoto();
  await advanceTime(AFTER_UNDO_PERIOD_MS);

  expect(listAttachments()).toMatchObject([{ deleted: true }]);
  expect(media.remove).not.toHaveBeenCalled();
});

test('a build without Media says that files cannot be added', async () => {
  await openOpportunity({ services: { media: UNAVAILABLE_MEDIA } });

  expect(await screen.findByText(/Adding photos and files isn’t available/)).toBeOnTheScreen();
});
