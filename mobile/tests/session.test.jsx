import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signIn, signOut, setMe } from '#mobile/platform/session';
import { currentAccount, useSession } from '#mobile/platform/session-state';
import { readTokens } from '#mobile/platform/token-store';
import { currentPath, launchApp, network, server } from './support/app';

const withTokens = (user, tokens) => ({ ...user, session: { ...user.session, ...tokens } });
const notesOf = async (user) => (await user.get('/saved')).items.map(({ note }) => note);
const pathBecomes = (path) => waitFor(() => expect(currentPath()).toBe(path));

const storedFor = async ({ id }) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes(id));

async function userWithUnsentNote() {
  const ana = await server.signUp();
  const pat = await server.signUpProfessional();
  await ana.put(`/saved/${pat.professionalId}`, { note: 'Old note' });
  await launchApp({ user: ana, url: '/saved' });
  fireEvent.press(await screen.findByText('Old note'));
  network.cut();
  fireEvent.changeText(screen.getByLabelText('Private note'), 'Secret note');
  fireEvent.press(screen.getByRole('button', { name: 'Save note' }));
  await screen.findByText('Not synced yet');
  return ana;
}

afterEach(() => jest.restoreAllMocks());

test('an expired token is refreshed once for two requests and the socket', async () => {
  const ana = await server.signUp();
  await launchApp({ user: ana, url: '/saved' });
  await screen.findByText('Nobody saved yet');

  // With the user stored, /me, /saved and the socket all start together.
  const requests = jest.spyOn(globalThis, 'fetch');
  await launchApp({ user: withTokens(ana, { accessToken: 'expired' }), url: '/saved' });
  const { api, socket } = currentAccount();
  const [me] = await Promise.all([api.get('/me'), api.get('/saved')]);
  await waitFor(() => expect(socket.connected).toBe(true));

  expect(me.id).toBe(ana.id);
  expect(requests.mock.calls.filter(([url]) => url.endsWith('/auth/refresh'))).toHaveLength(1);
  expect((await readTokens()).refreshToken).not.toBe(ana.session.refreshToken);
});

test('a refused refresh leads to Welcome and keeps the outbox for that account alone', async () => {
  const ana = await userWithUnsentNote();
  await launchApp({ user: withTokens(ana, { accessToken: 'expired', refreshToken: 'revoked' }) });
  network.restore();
  await pathBecomes('/welcome');
  expect(useSession.getState().expired).toBe(true);
  await waitFor(async () =>
    expect(await storedFor(ana)).toEqual([expect.stringContaining(':outbox:')]),
  );

  const ben = await server.signUp();
  await act(() => signIn(ben.session));
  await pathBecomes('/');
  expect(currentAccount().outbox.entries()).toEqual([]);
  expect([await notesOf(ana), await notesOf(ben)]).toEqual([['Old note'], []]);
  await act(() => signOut());

  await act(() => signIn(ana.session));
  await waitFor(async () => expect(await notesOf(ana)).toEqual(['Secret note']));
});

test('a device that comes back after a deletion says so, and clears what it had kept', async () => {
  const ana = await userWithUnsentNote();
  await ana.delete('/me');
  network.restore();
  await pathBecomes('/deletion-status');
  await waitFor(async () => expect(await storedFor(ana)).toEqual([]));
});

test('learning of a deletion at sign-in clears what the device had kept', async () => {
  const ana = await userWithUnsentNote();
  const deletion = await ana.delete('/me');
  // With a token that proves nothing, the device can't ask why it was signed out.
  await launchApp({ user: withTokens(ana, { accessToken: 'expired' }) });
  network.restore();
  await pathBecomes('/welcome');
  expect(await storedFor(ana)).not.toEqual([]);

  await act(() => signIn({ user: { ...ana.session.user, ...deletion } }));
  await pathBecomes('/deletion-status');
  expect(await storedFor(ana)).toEqual([]);
});

test('after a change of account, nothing of the first shows or is sent', async () => {
  const ana = await userWithUnsentNote();
  const firstAccount = currentAccount();

  signOut();
  fireEvent.press(await screen.findByRole('button', { name: 'Cancel' }));
  expect(screen.getByText('Secret note')).toBeOnTheScreen();
  const leaving = signOut();
  fireEvent.press(await screen.findByRole('button', { name: 'Discard and continue' }));
  await act(() => leaving);
  await pathBecomes('/welcome');
  expect(await storedFor(ana)).toEqual([]);

  network.restore();
  const ben = await server.signUp();
  await act(() => signIn(ben.session));
  fireEvent.press(await screen.findByRole('tab', { name: 'Saved' }));
  await screen.findByText('Nobody saved yet');
  await expect(firstAccount.api.get('/me')).rejects.toMatchObject({ code: 'signedOut' });
  expect([await notesOf(ana), await notesOf(ben)]).toEqual([['Old note'], []]);
});

test('a link opened while signed out survives a restart, sign-in and onboarding', async () => {
  const pat = await server.signUpProfessional();
  await launchApp({ url: `/pro/${pat.profile.slug}` });
  await pathBecomes('/welcome');

  await launchApp();
  const newcomer = await server.signUp({ name: null });
  await act(() => signIn(newcomer.session));
  await pathBecomes('/onboarding');
  const user = await newcomer.patch('/me', {
    displayName: 'Nia',
    homeLat: 0,
    homeLng: 0,
    homeLabel: 'At sea',
  });
  act(() => setMe(user));
  await pathBecomes(`/pro/${pat.profile.slug}`);

  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));
  await pathBecomes('/');
});
