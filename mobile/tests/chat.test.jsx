import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { disk, File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, useMediaLibraryPermissions } from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { endSession } from '#mobile/platform/session';
import { currentAccount } from '#mobile/platform/session-state';
import { currentPath, launchApp, network, quitApp, server } from './support/app';
import { cutOffOnce } from './support/cut-off';
import { press } from './support/gestures';

jest.mock('expo-file-system', () => require('./support/file-system'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  useMediaLibraryPermissions: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-camera', () => {
  const { Component } = require('react');
  class CameraView extends Component {
    componentDidMount = () => this.props.onCameraReady();
    takePictureAsync = async () => ({ uri: 'file:///cache/shot.jpg' });
    render = () => null;
  }
  return { CameraView, useCameraPermissions: jest.fn() };
});

const { startChat, say, heic, pdf, picture, upload } = globalThis.chatFixtures;

function permit(status) {
  const permission = { status, granted: status === 'granted', canAskAgain: false };
  const answer = async () => permission;
  useCameraPermissions.mockReturnValue([permission, answer, answer]);
  useMediaLibraryPermissions.mockReturnValue([permission, answer, answer]);
}

beforeEach(() => permit('granted'));

async function type(text) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await press('Send');
}

function offer(picker, name, bytes, more) {
  const uri = `file:///cache/${name}`;
  disk.set(uri, bytes);
  picker.mockResolvedValueOnce({ canceled: false, assets: [{ uri, ...more }] });
}

async function attach(option) {
  await press('Attach');
  await press(option);
}

const sheetClosed = () =>
  waitFor(() => expect(screen.queryByText('Gallery')).not.toBeOnTheScreen());

async function openChat() {
  const chat = await startChat(server);
  const url = `/chat/${chat.conversation.id}`;
  await launchApp({ user: chat.seeker, url });
  await screen.findByText('Say hello');
  const serverHolds = (expected) =>
    waitFor(async () => {
      const { items } = await chat.pro.get(`/conversations/${chat.conversation.id}/messages`);
      expect(items.map(({ text, media }) => media?.name ?? text)).toEqual(expected);
    });
  return { ...chat, url, serverHolds };
}

test('texts and a file queued offline outlive the app, and arrive once each, in order', async () => {
  const { pro, conversation, url, serverHolds } = await openChat();
  await type('Hello');
  await screen.findByLabelText('Delivered');

  network.cut();
  const queued = Array.from({ length: 10 }, (_, index) => `Queued ${index}`);
  for (const text of queued) await type(text);
  offer(getDocumentAsync, 'picked', pdf(), { name: 'Orçamento 1.pdf' });
  await attach(/^File/);
  await sheetClosed();
  fireEvent.changeText(screen.getByLabelText('Message'), 'One more');

  await quitApp();
  disk.delete('file:///cache/picked');
  await launchApp({ url });
  expect(await screen.findAllByLabelText('Pending')).toHaveLength(11);
  await screen.findByDisplayValue('One more');

  network.restore();
  await press('Send');
  await serverHolds(['Hello', ...queued, 'Orçamento 1.pdf', 'One more']);
  await say(pro, conversation, 'Got them all');
  await screen.findByText('Got them all');
  expect(screen.queryByLabelText('Pending')).toBeNull();

  await press(`${Platform.OS === 'android' ? 'Share' : 'Open'} Orçamento 1.pdf`);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect([uri.split('/').pop(), mimeType]).toEqual(['Orçamento 1.pdf', 'application/pdf']);
  expect(disk.get(uri).equals(pdf())).toBe(true);

  await endSession();
  expect([...disk.keys()]).toEqual([]);
});

test('a HEIC photo is converted, the camera sends, and an oversized file never leaves', async () => {
  const { serverHolds } = await openChat();
  const jpeg = await picture().jpeg().toBuffer();
  disk.set('file:///cache/shot.jpg', jpeg).set('file:///cache/converted.jpg', jpeg);
  const image = { saveAsync: async () => ({ uri: 'file:///cache/converted.jpg' }), release() {} };
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image });

  offer(getDocumentAsync, 'large', pdf(25 * 1024 * 1024), { name: 'plans.pdf' });
  await attach(/^File/);
  await screen.findByText(/Documents can be up to 20 MB/);

  network.stall();
  offer(launchImageLibraryAsync, 'a.heic', heic(), {
    fileName: 'IMG_7.HEIC',
    mimeType: 'image/heic',
  });
  await press(/^Gallery/);
  expect(await screen.findByRole('progressbar', { name: 'Uploading' })).toHaveAccessibilityValue({
    now: 50,
  });
  network.restore();

  await sheetClosed();
  await attach(/^Camera/);
  await press('Take and send');
  await serverHolds(['IMG_7.jpg', 'photo.jpg']);
});

test('a cancelled file is not sent, even if its upload could not be stopped', async () => {
  const { seeker, serverHolds } = await openChat();
  const uploaded = { status: 200, body: JSON.stringify(await upload(seeker, 'a.pdf', pdf())) };
  const uploading = jest
    .spyOn(File.prototype, 'upload')
    .mockImplementationOnce(
      (_, { signal }) =>
        new Promise((resolve) => signal.addEventListener('abort', () => resolve(uploaded))),
    );
  offer(getDocumentAsync, 'picked', pdf(), { name: 'a.pdf' });
  await attach(/^File/);
  await sheetClosed();
  await waitFor(() => expect(uploading).toHaveBeenCalled());
  await press('Cancel');

  await type('Wrong file, sorry');
  await serverHolds(['Wrong file, sorry']);
});

test('a received file opens whole, in a viewer, although its name has brackets', async () => {
  const { pro, conversation } = await openChat();
  const file = await upload(pro, 'Invoice [2].pdf', pdf());
  await say(pro, conversation, '', { mediaId: file.id });
  const copies = () => [...disk].filter(([uri]) => uri.endsWith('/Invoice (2).pdf'));

  shareAsync.mockClear();
  cutOffOnce(/\/media\//, 20);
  await press('Open Invoice [2].pdf');
  await screen.findByText(/No connection/);
  expect(copies()).toEqual([]);

  await press('Open Invoice [2].pdf');
  await waitFor(() => expect(copies().map(([, bytes]) => bytes.length)).toEqual([pdf().length]));
  if (Platform.OS === 'android') {
    await waitFor(() =>
      expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
        data: expect.stringMatching(/^content:.*Invoice \(2\)\.pdf$/),
        type: 'application/pdf',
        flags: 1,
      }),
    );
    expect(shareAsync).not.toHaveBeenCalled();
    await press('Share Invoice [2].pdf');
  }
  await waitFor(() =>
    expect(shareAsync.mock.lastCall?.[0]).toEqual(expect.stringContaining('/Invoice (2).pdf')),
  );
});

test("a message arrives after a switch of network, though the old one's socket is dead", async () => {
  const { pro, conversation } = await openChat();
  const moveTo = (type) => act(() => NetInfo.announce({ isConnected: true, type, details: {} }));
  moveTo('wifi');
  await waitFor(() => expect(currentAccount().socket.connected).toBe(true));
  globalThis.networkSwitch.abandonConnections(/socket\.io/);
  moveTo('cellular');
  await say(pro, conversation, 'On my way');
  await screen.findByText('On my way');
});

test('a denied permission disables its option and says why', async () => {
  permit('denied');
  await openChat();
  await press('Attach');

  expect(await screen.findByRole('button', { name: /^Camera/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^File/ })).toBeEnabled();
  expect(screen.getByText(/Allow camera access/)).toBeTruthy();
  const gallery = screen.getByRole('button', { name: /^Gallery/ });
  if (Platform.OS === 'android') {
    // Its picker needs no permission, and older versions report one as denied regardless.
    expect(gallery).toBeEnabled();
  } else {
    expect(gallery).toBeDisabled();
    expect(screen.getByText(/Allow photo access/)).toBeTruthy();
  }
});

test('a first message waits offline, a scrolled-up reader is told of the reply, and its link opens', async () => {
  const [seeker, pro] = [await server.signUp(), await server.signUpProfessional()];
  await launchApp({ user: seeker, url: `/pro/${pro.professionalId}` });
  await screen.findByText('Leak repair');
  network.cut();
  await press('Message');
  await screen.findByText('Say hello');
  await type('Are you free?');
  await screen.findByLabelText('Pending');
  network.restore();
  await screen.findByLabelText('Delivered');

  const [conversation] = (await pro.get('/conversations')).items;
  await waitFor(() => expect(currentPath()).toBe(`/chat/${conversation.id}`));
  const size = { width: 390, height: 2000 };
  fireEvent.scroll(await screen.findByText('Are you free?'), {
    nativeEvent: { contentOffset: { x: 0, y: 600 }, contentSize: size, layoutMeasurement: size },
  });
  await say(pro, conversation, 'Call +44 7400 123456');
  await screen.findByRole('button', { name: '1 new message' });
  await press('+44 7400 123456', 'link');
  expect(openURL).toHaveBeenCalledWith('tel:+447400123456');
});
