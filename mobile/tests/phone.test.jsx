// What only the phones' own rules decide: links, modals, screen readers and Hermes.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { getLinkingURL } from 'expo-linking';
import { AccessibilityInfo, Linking, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { api } from '#mobile/platform/api';
import { i18n } from '#mobile/platform/i18n';
import { signIn, useSession } from '#mobile/platform/session';
import { currentAccount } from '#mobile/platform/session-state';
import { openSheet } from '#mobile/platform/sheets';
import { currentPath, launchApp, quitApp, server } from './support/app';
import { cutOffOnce } from './support/cut-off';
import { press, type } from './support/gestures';

for (const standIn of [getLinkingURL, Linking.getInitialURL, getPermissionsAsync]) {
  const usual = standIn.getMockImplementation();
  afterEach(() => standIn.mockImplementation(usual));
}

/** A cold start in which the system hands over the link, each platform in its own way. */
async function openSignedOut(link, user) {
  getLinkingURL.mockReturnValue(link);
  Linking.getInitialURL.mockResolvedValue(link);
  await launchApp({ url: null });
  await screen.findByLabelText('Phone number or e-mail');
  const me = await user.get('/me');
  await act(() => signIn({ ...user.session, user: me }));
}

test.each(['https://goodword.example/', 'https://goodword.example/app/', 'goodword://'])(
  'an invite link under %s opens after sign-in',
  async (base) => {
    const [host, guest] = [await server.signUp(), await server.signUp()];
    const { code } = await host.get('/me/invite');
    await openSignedOut(`${base}invite/${code}`, guest);
    await waitFor(() => expect(currentPath()).toBe(`/invite/${code}`));
  },
);

test('a public profile link opens the profile after sign-in', async () => {
  const { profile } = await server.signUpProfessional();
  await openSignedOut(`https://goodword.example/p/${profile.slug}`, await server.signUp());
  await waitFor(() => expect(currentPath()).toBe(`/pro/${profile.slug}`));
});

test('an ask link opens its sheet after sign-in, where iOS stacks no second modal', async () => {
  const { profile } = await server.signUpProfessional();
  const link = `https://goodword.example/app/pro/${profile.slug}?recommend=1`;
  await openSignedOut(link, await server.signUp());
  fireEvent.changeText(await screen.findByLabelText('How did it go?'), 'Half a thought');
  await press('Close');
  await screen.findByText('Discard what you typed?');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  await press('Discard');
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));
});

test('on iOS a root sheet over a local one is no second modal; alone it is one, for its pickers', async () => {
  const modals = () => screen.UNSAFE_queryAllByType(Modal).length;
  await launchApp({ user: await server.signUp(), url: '/circle' });
  act(() => openSheet('phone'));
  act(() => openSheet('edit', {}));
  await screen.findByText('Pick from contacts');
  expect([modals(), screen.UNSAFE_queryByType(FullWindowOverlay)]).toEqual([1, null]);
  await press('Close');

  await press(/Invite by link/);
  act(() => openSheet('edit', {}));
  expect(modals()).toBe(Platform.OS === 'ios' ? 1 : 2);
  await screen.findByText('Pick from contacts');
});

if (Platform.OS === 'ios') {
  test('a picked contact that limited access withholds says so', async () => {
    const limited = { granted: true, status: 'granted', accessPrivileges: 'limited' };
    requestPermissionsAsync.mockResolvedValueOnce(limited);
    Contact.presentPicker.mockResolvedValueOnce({
      getDetails: () => Promise.reject(new Error('Failed to find a contact with id: 1')),
    });
    await launchApp({ user: await server.signUp(), url: '/saved' });
    getPermissionsAsync.mockResolvedValue(limited);
    act(() => openSheet('edit', {}));
    await press('Pick from contacts');
    await screen.findByText(/isn’t among those you share with Goodword/);
  });

  describe('on a real server', () => {
    let real;
    beforeAll(async () => {
      const env = { REVIEWER_ID: 'review@example.com', REVIEWER_CODE: '481902' };
      real = await globalThis.startTestServer({ mode: 'real', env });
      globalThis.networkSwitch.leadTo(real.url);
    });
    afterAll(() => {
      globalThis.networkSwitch.leadTo();
      return real.close();
    });

    test("a store's reviewer signs in, and Plans shows no price", async () => {
      await launchApp();
      await type('Phone number or e-mail', 'Review@example.com');
      await press('Send code');
      await type('Code', '481902');
      await screen.findByLabelText('Your name');
      await api.patch('/me', { displayName: 'Rae', homeLat: 1, homeLng: 1, homeLabel: 'Sea' });
      await quitApp();
      await AsyncStorage.clear();
      await AsyncStorage.setItem('installed', 'true');

      await launchApp({ url: '/plans' });
      await screen.findByText(/Plus isn’t on sale here/);
      expect(screen.queryByText(/€|a month|test purchase/)).toBeNull();
      expect(screen.getByRole('button', { name: 'Buy Plus' })).toBeDisabled();
      expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
    });
  });
}

test("a field's error is spoken", async () => {
  await launchApp();
  fireEvent.changeText(await screen.findByLabelText('Phone number or e-mail'), 'nonsense');
  await press('Send code');
  const { props } = await screen.findByRole('alert');
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(props.children),
  );
});

test('plurals need no Intl.PluralRules', () => {
  expect(Intl.PluralRules).toBeUndefined();
  const days = (count) => i18n.t('age.days', { count });
  expect([days(1), days(2)]).toEqual(['1 day ago', '2 days ago']);
});

test('an answer that broke off before its body is an error, not null', async () => {
  await launchApp({ user: await server.signUp() });
  cutOffOnce(/\/me\/invite$/, 0);
  await expect(api.get('/me/invite')).rejects.toMatchObject({ name: 'ApiError', status: 0 });
});

test('a reinstall is signed out, though the keychain outlives it; an update is not', async () => {
  await launchApp({ user: await server.signUp() });
  await waitFor(() => expect(useSession.getState().user).toBeTruthy());
  await quitApp();
  await AsyncStorage.removeItem('installed');
  await launchApp();
  expect(useSession.getState().account).toBeTruthy();

  await quitApp();
  await AsyncStorage.clear();
  await launchApp();
  await screen.findByLabelText('Phone number or e-mail');
});

test('an app that is too old for the server says so', async () => {
  const config = await server.visitor.get('/config');
  await launchApp({ user: await server.signUp() });
  await waitFor(() => expect(currentAccount().queryClient.getQueryData(['config'])).toBeTruthy());
  act(() =>
    currentAccount().queryClient.setQueryData(['config'], { ...config, oldestApp: '0.10.0' }),
  );
  await screen.findByText('Update Goodword');
});

test('Welcome and Settings open the legal pages, which the server has', async () => {
  Linking.openURL.mockResolvedValue(true);
  await launchApp();
  await press('Terms', 'link');
  await launchApp({ user: await server.signUp(), url: '/settings' });
  await press('Privacy', 'link');
  const opened = Linking.openURL.mock.calls
    .slice(-2)
    .map(async ([url]) => (await fetch(url)).text());
  expect(await Promise.all(opened)).toEqual([
    expect.stringContaining('<h1>Terms'),
    expect.stringContaining('<h1>Privacy'),
  ]);
});
