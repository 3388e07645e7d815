// @android: the smoke test of the core job.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { currentPath, launchApp, network, server } from './support/app';
import { press, type } from './support/gestures';

// A place of its own, since other test files share the server.
const home = { lat: -20, lng: 60 };

let viewer;
let plumber;

beforeAll(async () => {
  viewer = await server.signUp({ name: 'Vera', home });
  const friend = await server.signUp({ name: 'Ana', home });
  await server.connect(viewer, friend);
  plumber = await server.signUpProfessional({ name: 'Paula Pipes', ...home });
  const electrician = await server.signUpProfessional({
    name: 'Eli Sparks',
    category: 'electrical',
    ...home,
  });
  await server.recommend(friend, plumber, { text: 'Came at midnight.' });
  await server.recommend(friend, electrician);
});

test('Home searches by problem, explains a rank, and opens the profile', async () => {
  await launchApp({ user: viewer });
  await screen.findByText('Eli Sparks');

  fireEvent.changeText(screen.getByLabelText('Search'), 'burst pipe');
  await screen.findByRole('button', { name: 'Remove Plumbing' });
  await waitFor(() => expect(screen.queryByText('Eli Sparks')).not.toBeOnTheScreen());
  expect(screen.getByText('Recommended by Ana')).toBeOnTheScreen();

  await press('Trust score 4. Why this rank: Paula Pipes');
  await screen.findByText('1 × 3 = 3');
  await press('Close');

  fireEvent.press(screen.getByText('Paula Pipes'));
  await screen.findByText('Leak repair');
  await screen.findByText('Says they hired');
  expect(currentPath()).toBe(`/pro/${plumber.profile.id}`);
});

test('a chip takes a search apart, and the grid finds a trade by another name', async () => {
  await launchApp({ user: viewer });
  await screen.findByText('Eli Sparks');
  await type('Search', 'burst pipe');
  await waitFor(() => expect(screen.queryByText('Eli Sparks')).not.toBeOnTheScreen());
  await press('Remove Plumbing');
  await screen.findByText('Eli Sparks');

  await press('All categories');
  await type('Search trades', 'sparky');
  await waitFor(() => expect(screen.getAllByText(/^(\d+ trusted|None yet)$/).length).toBe(1));
  fireEvent.press(screen.getByText('1 trusted'));
  await waitFor(() => expect(screen.queryByText('Paula Pipes')).not.toBeOnTheScreen());
  expect(screen.getByText('Eli Sparks')).toBeOnTheScreen();
});

test('pulling refreshes the feed, which then opens offline after a restart', async () => {
  await launchApp({ user: viewer });
  await screen.findByText('Paula Pipes');
  await server.recommend(await server.signUp({ home }), plumber);
  fireEvent(screen.getByTestId('feed'), 'refresh');
  await screen.findByText('Also by 1 local');

  network.cut();
  await launchApp();
  await screen.findByText('Also by 1 local');
  await screen.findByText(/Offline/);
});

test('a restart offline returns to the last search', async () => {
  await launchApp({ user: viewer });
  await screen.findByText('Eli Sparks');
  fireEvent.changeText(screen.getByLabelText('Search'), 'burst pipe');
  await screen.findByRole('button', { name: 'Remove Plumbing' });

  network.cut();
  await launchApp();
  await screen.findByRole('button', { name: 'Remove Plumbing' });
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('burst pipe');
  expect(screen.getByText('Paula Pipes')).toBeOnTheScreen();
  expect(screen.queryByText('Eli Sparks')).not.toBeOnTheScreen();
});

test('a recommendation fails visibly offline, keeps its text, and posts once back online', async () => {
  await launchApp({ user: viewer, url: `/pro/${plumber.profile.slug}?recommend=1` });
  fireEvent.changeText(await screen.findByLabelText('How did it go?'), 'Dry floors at last.');
  await press('I hired them', 'checkbox');

  network.cut();
  await press('Post recommendation');
  await screen.findByText(/No connection/);
  expect(screen.getByLabelText('How did it go?')).toHaveDisplayValue('Dry floors at last.');

  network.restore();
  await waitFor(() => expect(screen.queryByText(/Offline/)).not.toBeOnTheScreen());
  await press('Post recommendation');
  await screen.findByText('Verified');
  await waitFor(() => expect(screen.queryByLabelText('How did it go?')).not.toBeOnTheScreen());
});
