import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { currentPath, launchApp, server } from './support/app';
import { press, type } from './support/gestures';

test('the editor makes, publishes and shares a profile', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const user = await server.signUp();
  await launchApp({ user, url: '/my-profile' });

  await press(/^Category/);
  await press('Gardening', 'radio');
  await press('Add a service');
  await type('Service name', 'Hedges');
  await type('Price', '120,50');
  await press('Per visit', 'radio');
  await press('Done');
  await screen.findByText('£120.50 per visit');

  await press('Add a public number');
  await type('Phone number', '07400 123456');
  await press('Done');
  await screen.findByText('+44 7400 123456');

  await press('Publish', 'switch');
  await press('Share');
  const { published, publicUrl } = await user.get('/me/professional');
  expect(published).toBe(true);
  expect(share).toHaveBeenCalledWith({ message: publicUrl });
});

test('unsaved edits outlive the app, and go only when the user says so', async () => {
  const pro = await server.signUpProfessional();
  await launchApp({ user: pro, url: '/my-profile' });
  await type('Bio', 'Half a thought');

  await launchApp({ url: '/my-profile' });
  await screen.findByDisplayValue('Half a thought');
  await press('Back');
  await press('Discard');
  await waitFor(() => expect(currentPath()).toBe('/'));

  await launchApp({ url: '/my-profile' });
  await screen.findByDisplayValue(pro.profile.bio);
});

test("Plans sells Plus, and restores it for the buyer's account alone", async () => {
  const [buyer, other] = [await server.signUp(), await server.signUp()];
  await launchApp({ user: buyer, url: '/plans' });
  await screen.findByText('€7.99');
  expect(screen.getByText(/^Plus costs €7.99 a month.*renews each month unless/)).toBeTruthy();
  await press('Restore purchase');
  await screen.findByText('No running subscription was found.');

  await press('Buy Plus');
  await screen.findByText('Welcome to Plus');
  expect((await buyer.get('/me/plan')).tier).toBe('plus');
  await press('Restore purchase');
  await screen.findByText('Your purchase is restored');

  await launchApp({ user: other, url: '/plans' });
  await press('Restore purchase');
  await screen.findByText('This purchase belongs to another Goodword account.');
});
