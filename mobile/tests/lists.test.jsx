// @android
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, network, server } from './support/app';
import { press, type } from './support/gestures';

const { anaWithSaved, listsOnServer } = globalThis.fixtures;

test('a held bookmark makes a list, which outlives a restart offline and is sent and kept', async () => {
  const { ana, bea, eli } = await anaWithSaved(server);
  await launchApp({ user: ana });
  await screen.findByRole('button', { name: 'Remove Pat Plumber from Saved' });
  network.cut();
  await fireEvent(screen.getByRole('button', { name: 'Save Eli Sparks' }), 'longPress');
  await type('New list', 'Kitchen');
  await press('Create and add');
  await waitFor(() => expect(screen.queryByText('Create and add')).not.toBeOnTheScreen());

  await launchApp({ url: '/saved' });
  await press(/^Kitchen/, 'radio');
  await screen.findByText('1 professional · Not synced yet');
  await press('Send Kitchen to a friend');
  await screen.findByText(/once your changes have synced/);
  network.restore();
  await press('Bea', 'radio');
  await waitFor(() =>
    expect(screen.queryByText(/once your changes have synced/)).not.toBeOnTheScreen(),
  );
  await press('Send to Bea');
  await screen.findByText('Sent to Bea');

  await launchApp({ user: bea, url: '/saved' });
  await press(/Ana sent you a list/);
  await press('Keep a copy');
  await screen.findByRole('button', { name: 'Take Eli Sparks off Kitchen' });
  expect(await listsOnServer(bea)).toEqual({ Kitchen: [eli.professionalId] });
});
