import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import { DAY, HOUR } from '#rules/time.js';
import { readAllChunked, writeChunked } from '#mobile/platform/chunked-storage';
import { currentAccount } from '#mobile/platform/session-state';
import { launchApp, network, quitApp, server } from './support/app';
import { press } from './support/gestures';

const { anaWithSaved, notesOnServer } = globalThis.fixtures;

const serverHolds = (user, notes) =>
  waitFor(async () => expect(await notesOnServer(user)).toEqual(notes));

async function writeNote(name, note) {
  await press(new RegExp(`note about ${name}`));
  fireEvent.changeText(screen.getByLabelText('Private note'), note);
  await press('Save note');
  await screen.findByText(note);
}

/** Ana's phone after one visit to Home. She has opened neither Saved nor a profile. */
async function returningUser() {
  const people = await anaWithSaved(server);
  await launchApp({ user: people.ana });
  await screen.findByText('Eli Sparks');
  await screen.findByRole('button', { name: 'Remove Pat Plumber from Saved' });
  // Saved has an age only once all of it has arrived.
  await waitFor(() => expect(currentAccount().queryClient.isFetching()).toBe(0));
  return people;
}

async function findsEverything(age) {
  await screen.findByText('Eli Sparks');
  if (age) await screen.findByText(age);
  await press('Saved', 'tab');
  await screen.findByText('Knows our boiler');
  if (age) await screen.findByText(age);
  fireEvent.press(screen.getByText('Pat Plumber'));
  await screen.findByText('Thirty years under sinks.');
  if (age) await screen.findByText(age);
}

/** Drags a row through the touch handlers that the phone would call. */
function swipeLeft(name, distance) {
  const row = screen.UNSAFE_getAllByType(SwipeRow).find((each) => within(each).queryByText(name));
  const { props } = row.find((view) => view.props.onResponderMove);
  const event = (x, previousX, time) => ({
    nativeEvent: { touches: [{}] },
    touchHistory: {
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: time,
      touchBank: [
        {
          touchActive: true,
          currentTimeStamp: time,
          currentPageX: x,
          previousPageX: previousX,
          currentPageY: 0,
          previousPageY: 0,
        },
      ],
    },
  });
  act(() => {
    props.onResponderGrant(event(300, 300, 1));
    props.onResponderMove(event(300 - distance, 300, 200));
    props.onResponderRelease(event(300 - distance, 300, 300));
  });
}

afterEach(() => jest.restoreAllMocks());

test('a cold start with the server down shows the feed, Saved and its profiles, even 30 days on', async () => {
  await returningUser();
  await quitApp();
  network.stopServer();
  await launchApp();
  await findsEverything(/^Updated/);

  // Every refetch of that start failed, which must have cost nothing.
  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 30 * DAY + HOUR);
  await launchApp();
  await findsEverything('Updated 30 days ago');
});

test('a returning user sees the feed and Saved before any request has answered', async () => {
  await returningUser();
  await quitApp();
  network.stall();
  await launchApp();
  await findsEverything();
});

test('edits made offline survive a restart and sync in order', async () => {
  const { ana } = await returningUser();
  network.cut();
  await press('Save Eli Sparks');
  expect(Haptics.notificationAsync).toHaveBeenCalled();
  await press('Saved', 'tab');
  await writeNote('Eli Sparks', 'First thought');
  await writeNote('Eli Sparks', 'Second thought');
  await press('Remove Pat Plumber from Saved');

  await launchApp({ url: '/saved' });
  await screen.findByText('Second thought');
  expect(screen.queryByText('Pat Plumber')).toBeNull();
  expect(await notesOnServer(ana)).toEqual({ 'Pat Plumber': 'Knows our boiler' });

  network.restore();
  await serverHolds(ana, { 'Eli Sparks': 'Second thought' });
  await waitFor(() => expect(currentAccount().outbox.entries()).toEqual([]));
  expect(screen.queryByText('Not synced yet')).toBeNull();
});

test('of two devices editing one note, the last wins and shows the text that lost', async () => {
  const { ana, pat } = await anaWithSaved(server);
  const otherDevice = (note) => ana.put(`/saved/${pat.professionalId}`, { note });
  await launchApp({ user: ana, url: '/saved' });
  await screen.findByText('Knows our boiler');

  network.cut();
  await writeNote('Pat Plumber', 'Written first');
  await otherDevice('Written second');
  network.restore();
  await serverHolds(ana, { 'Pat Plumber': 'Written first' });
  await waitFor(() => expect(currentAccount().socket.connected).toBe(true));

  await otherDevice('Written last');
  await screen.findByText('Written last');
  await screen.findByText('Written second');
  await press('Use this');
  await serverHolds(ana, { 'Pat Plumber': 'Written second' });
});

test('a row can be called, shared, swiped away and brought back with its note', async () => {
  const { ana, pat } = await anaWithSaved(server);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await launchApp({ user: ana, url: '/saved' });
  await press('Call Pat Plumber');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+351912345678');
  await press('Share Pat Plumber');
  expect(share).toHaveBeenCalledWith({
    message: `Pat Plumber (Plumbing)\n${pat.profile.publicUrl}`,
  });

  swipeLeft('Pat Plumber', 200);
  await screen.findByText('Nobody saved yet');
  await press('Undo');
  await screen.findByText('Knows our boiler');
  await waitFor(() => expect(currentAccount().outbox.entries()).toEqual([]));
  expect(await notesOnServer(ana)).toEqual({ 'Pat Plumber': 'Knows our boiler' });
});

test('the second half of a double tap is ignored, whichever bin lies under it', async () => {
  const { ana, eli } = await anaWithSaved(server);
  await ana.put(`/saved/${eli.professionalId}`);
  await launchApp({ user: ana, url: '/saved' });
  const tapBin = async (name, timestamp) =>
    fireEvent.press(await screen.findByRole('button', { name: `Remove ${name} from Saved` }), {
      nativeEvent: { pageX: 350, pageY: 200, timestamp },
    });
  await tapBin('Eli Sparks', 1000);
  await tapBin('Pat Plumber', 1150);
  await serverHolds(ana, { 'Pat Plumber': 'Knows our boiler' });
  await tapBin('Pat Plumber', 2000);
  expect(screen.getAllByRole('button', { name: 'Undo' })).toHaveLength(2);
  await serverHolds(ana, {});
});

test('a large text is stored in values that Android can read back', async () => {
  const text = `x${'🔧'.repeat(1_000_000)}`;
  await writeChunked('large:text', text);
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  for (const [, value] of pairs) {
    expect(Buffer.byteLength(value)).toBeLessThan(1_000_000);
    expect(value.isWellFormed()).toBe(true);
  }
  expect((await readAllChunked('large:'))[0][1] === text).toBe(true);

  await writeChunked('large:text', 'Short again');
  expect(await readAllChunked('large:')).toEqual([['large:text', 'Short again']]);
});

test('what version 0.2 left on a phone opens whole, and is sent', async () => {
  const { ana, pat, eli } = await anaWithSaved(server);
  const { professionalId } = pat;
  const chat = await ana.post('/conversations', { professionalId });
  const professional = await ana.get(`/professionals/${eli.professionalId}`);
  const savedAt = new Date().toISOString();
  const id = '0b0e7a52-6f0c-4c0e-9d55-5b1f4c8f0a21';
  const unsent = [
    ['saved', { type: 'note', professionalId, savedAt, note: 'Still unsent' }],
    [
      'saved',
      { type: 'save', professionalId: professional.id, savedAt, available: true, professional },
    ],
    ['message', { id, conversationId: chat.id, text: 'Unsent text' }],
  ].map(([kind, payload], order) => {
    const entry = { id: payload.id ?? `change-${order}`, kind, payload, order, createdAt: savedAt };
    return [`outbox:${entry.id}`, { ...entry, refusal: null }];
  });
  const list = { version: 1, queryKey: ['saved'], persist: 'always', updatedAt: Date.now() };
  const stored = [
    ...unsent,
    ['user', await ana.get('/me')],
    [`draft:${chat.id}`, 'Half a question'],
    ['cache:["saved"]#0', { ...list, data: (await ana.get('/saved')).items }],
  ];
  await AsyncStorage.multiSet(
    stored.map(([name, value]) => [`account:${ana.id}:${name}`, JSON.stringify(value)]),
  );

  network.cut();
  await launchApp({ user: ana, url: '/saved' });
  await screen.findByText('Still unsent');
  await screen.findByText('Eli Sparks');
  network.restore();
  await serverHolds(ana, { 'Pat Plumber': 'Still unsent', 'Eli Sparks': '' });
  await launchApp({ url: `/chat/${chat.id}` });
  await screen.findByDisplayValue('Half a question');
  await waitFor(async () =>
    expect((await pat.get(`/conversations/${chat.id}/messages`)).items).toMatchObject([{ id }]),
  );
});
