import { screen, waitFor } from '@testing-library/react-native';
import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { currentPath, launchApp, server } from './support/app';
import { doubleTap, press, type } from './support/gestures';

// A place of its own, since other test files share the server.
const hobart = { lat: -42.88, lng: 147.33 };

// What a handler returns is not awaited, since it may be waiting for the next press.

const sixDigits = () => String(Math.floor(Math.random() * 1e6)).padStart(6, '0');
const permission = (status, canAskAgain = true) => ({
  status,
  granted: status === 'granted',
  canAskAgain,
});

function answerContactsPrompt(answer) {
  getPermissionsAsync.mockResolvedValue(permission('undetermined'));
  requestPermissionsAsync.mockImplementation(async () => {
    getPermissionsAsync.mockResolvedValue(answer);
    return answer;
  });
}

beforeEach(() => Contact.getAllDetails.mockClear());

test('from sign-in to a feed, by way of a friend found in the contacts', async () => {
  const [own, british, italian] = [sixDigits(), sixDigits(), sixDigits()];
  const uma = await server.signUp({ name: 'Uma', identifier: `+447400${british}`, home: hobart });
  await server.signUp({ name: 'Gia', identifier: `+390212${italian}` });
  const plumber = await server.signUpProfessional({ name: 'Tess Tap', ...hobart });
  await server.recommend(uma, plumber);
  answerContactsPrompt(permission('granted'));
  Contact.getAllDetails.mockResolvedValue([
    {
      fullName: 'Aunt Uma',
      phones: [{ number: `07400 ${british}` }, { number: `(0044) 7400-${british}` }],
    },
    { fullName: 'Gia Rossi', phones: [{ number: `+39 02 12${italian}` }] },
    { phones: [{ number: '999' }, { number: '' }, {}] },
    { phones: null },
  ]);

  await launchApp();
  await type('Phone number or e-mail', `07401 ${own}`);
  await press('Send code');
  await type('Code', '000 000');
  await type('Your name', 'Nora');
  await press('Continue');
  await press('Skip for now');
  await press('Home area: Choose a place');
  await type('Town, postcode or address', 'Hobart');
  await press(/^Hobart, Tasmania/);
  await press('Continue');

  await screen.findByText(/Hashes of their phone numbers go to the server: all once a day/);
  await press(/Find friends in your contacts/);
  const requests = jest.spyOn(global, 'fetch');
  await doubleTap('Connect with Aunt Uma');
  await screen.findByRole('button', { name: `Cancel the request to +44 7400 ${british}` });
  await waitFor(() =>
    expect(screen.queryByLabelText('Connect with Aunt Uma')).not.toBeOnTheScreen(),
  );
  expect(requests.mock.calls.filter(([url]) => url.endsWith('/look-up'))).toHaveLength(1);
  requests.mockRestore();
  expect(screen.getByLabelText('Connect with Gia Rossi')).toBeOnTheScreen();
  expect(Contact.getAllDetails.mock.calls).toEqual([[['fullName', 'phones']]]);

  const [request] = (await uma.get('/connections/incoming')).items;
  await uma.post(`/connections/${request.id}/accept`);
  await press('Continue');
  await screen.findByText('Your number is verified, so they count at once.');
  await press('Skip');
  await screen.findByText('Recommended by Uma');
  expect(screen.getByText('Tess Tap')).toBeOnTheScreen();
  expect(currentPath()).toBe('/');
});

test('with contacts denied there are no suggestions, and the invite link is offered', async () => {
  const user = await server.signUp();
  answerContactsPrompt(permission('denied', false));
  await launchApp({ user, url: '/circle' });
  await press(/Find friends in your contacts/);
  await screen.findByText(/Contacts are off/);
  expect(Contact.getAllDetails).not.toHaveBeenCalled();

  await press(/Invite by link/);
  await screen.findByText((await user.get('/me/invite')).url);
});

test('Settings changes the name and a switch, and requests deletion', async () => {
  const user = await server.signUp({ name: 'Olive' });
  await launchApp({ user, url: '/settings' });
  await press(/Edit profile$/);
  await type('Your name', 'Olive Oyl');
  await press('Save');
  await screen.findByText('Olive Oyl');

  await press('Notifications');
  await press('Messages', 'switch');
  await waitFor(async () => expect((await user.get('/me')).notifications.messages).toBe(false));
  await press('Back');

  await press('Request account deletion');
  await screen.findByText('Hidden at once');
  await press('Request account deletion');
  await press('Delete my account');
  await screen.findByText('Your account is being deleted');
  await press('Back to sign-in');
  await screen.findByLabelText('Phone number or e-mail');
  expect(screen.queryByText('Sample data')).toBeNull();
});
