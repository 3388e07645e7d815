// @android
import { screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import { currentPath, launchApp, network, server } from './support/app';
import { press, type } from './support/gestures';

const { share, viewerWithFriends } = globalThis.fixtures;

afterEach(() => jest.restoreAllMocks());

test('an ask outlives a restart offline, is answered twice, and the answer is called and saved', async () => {
  const [vera, ana] = await viewerWithFriends(server, 'Ana Sousa');
  const { phone } = await share(ana);
  await launchApp({ user: vera, url: `/person/${ana.id}` });
  await press('Ask Ana');
  await type('What do you need?', 'Our tap drips. Who knows a plumber?');
  await screen.findByText('Your circle already recommends');
  network.cut();
  await screen.findByText(/Sending needs a connection/);
  await launchApp({ url: '/circle' });
  network.restore();
  await press('Ask your circle');
  await screen.findByDisplayValue('Our tap drips. Who knows a plumber?');
  await press('Send ask');
  await screen.findByText(/Sent to Ana Sousa/);
  const shared = jest.spyOn(Share, 'share').mockResolvedValue({});
  await press('Share link');
  await press('Share');
  const [asked] = (await vera.get('/asks')).items;
  expect(shared.mock.calls[0][0].message).toContain(asked.url);

  await launchApp({ user: ana });
  await press(/Vera needs a plumber/);
  await press('Send Dave Byrne');
  await screen.findByText('Sent to Vera');
  await launchApp({ url: new URL(asked.url).pathname });
  await press('Add another answer');
  await press(/Someone new/);
  await type('Name', 'Mo Khan');
  await type('Phone number or website', '07400 123456');
  await press('Send to Vera');
  await screen.findByText('Passed on by you');

  await launchApp({ user: vera });
  await press(/2 new answers/);
  await screen.findByText('Recommended by Ana Sousa');
  expect(currentPath()).toBe(`/asks/${asked.id}`);
  await press('Call Dave Byrne');
  expect(Linking.openURL).toHaveBeenLastCalledWith(`tel:${phone}`);
  await press('Save a copy of Mo Khan');
  await waitFor(async () =>
    expect((await vera.get('/referrals')).items).toMatchObject([{ phone: '+447400123456' }]),
  );
});
