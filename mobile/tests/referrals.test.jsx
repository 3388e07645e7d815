// @android
import { screen, waitFor } from '@testing-library/react-native';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import { currentPath, launchApp, network, server } from './support/app';
import { press, type } from './support/gestures';

const { share, viewerWithFriends } = globalThis.fixtures;

afterEach(() => jest.restoreAllMocks());

test('one contact becomes an entry that outlives a restart offline, and is then passed on', async () => {
  const [ana, vera] = await viewerWithFriends(server, 'Vera');
  const getDetails = jest.fn(async () => ({
    fullName: 'Dave Plumber',
    phones: [{ number: '020 7946 0000' }, { number: '07400 123456' }],
  }));
  Contact.presentPicker.mockResolvedValue({ getDetails });
  await launchApp({ user: ana, url: '/saved' });
  await press('Add someone I trust');
  await press('Pick from contacts');
  await screen.findByText(/may not read your contacts/);
  requestPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
  await press('Pick from contacts');
  await press('07400 123456', 'radio');
  await screen.findByRole('button', { name: 'Trade: Plumbing' });
  expect(Contact.getAllDetails).not.toHaveBeenCalled();
  network.cut();
  await press('Save');
  await screen.findByText('Not synced yet');

  await launchApp({ url: '/saved' });
  await press('Call Dave Plumber');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+447400123456');
  network.restore();
  await press('Tell my circle about Dave Plumber');
  await type('How did it go?', 'Came the same day.');
  await press('I hired them', 'checkbox');
  await press('Save and tell my circle');
  await screen.findByText('Your circle can now find Dave Plumber.');
  await press('Done');
  expect((await vera.get('/feed/referrals')).items).toMatchObject([{ phone: '+447400123456' }]);

  const shared = jest.spyOn(Share, 'share').mockResolvedValue({});
  await press('Invite them: Dave Plumber');
  expect(shared.mock.calls[0][0].message).toContain(
    (await ana.get('/referrals')).items[0].claimUrl,
  );
});

test("a friend's entry shows on Home, its link opens the claim, and its author confirms", async () => {
  const [vera, ana] = await viewerWithFriends(server, 'Ana Sousa');
  const { claimCode } = await share(ana);
  await launchApp({ user: vera });
  await screen.findByText('Trusted by Ana Sousa');
  await press('Save a copy of Dave Byrne');
  await screen.findByRole('button', { name: 'In Saved: edit Dave Byrne' });

  const dave = await server.signUpProfessional({ name: 'David Byrne' });
  await launchApp({ user: dave, url: `/claim/${claimCode}` });
  await press('That’s me: tell Ana');
  await screen.findByText(/Ana has been told/);
  expect(currentPath()).toBe('/my-profile');

  await launchApp({ user: ana, url: '/saved' });
  await press('Review David Byrne');
  await press('Yes, post my recommendation');
  await waitFor(async () =>
    expect((await vera.get('/feed')).items).toMatchObject([{ circleCount: 1 }]),
  );
});
