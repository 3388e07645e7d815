import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '#rules/time.js';
import { answersTo, ask } from '#server/testing/asks.js';
import { sendOffer, startChat } from '#server/testing/chat.js';
import { newEmail } from '#server/testing/people.js';
import { share, viewerWithFriends } from '#server/testing/referrals.js';
import { smtpStandIn } from '#server/testing/stand-ins.js';
import { eventually, startApp, visit } from './support/app.js';
import { button, doubleTap, field } from './support/controls.js';
import { choosePlace } from './support/sign-in.js';

const smtp = await smtpStandIn();
after(smtp.close);
const { server, open } = await startApp({ settings: smtp.settings });

const group = (page, name) => page.getByRole('group', { name, exact: true });
const slot = (page) => page.getByTestId('updates');
const itemsAt = async (user, path) => (await user.get(path)).items;

test('an empty search becomes an ask, which a friend answers in two taps, and is saved', async () => {
  const [vera, ana, ben] = await viewerWithFriends(server, 'Ana Sousa', 'Ben Okri');
  const far = { lat: 41.15, lng: -8.61 };
  const roofer = await server.signUpProfessional({
    name: 'Rui Telha',
    category: 'roofing',
    ...far,
  });
  await server.recommend(ben, await server.signUpProfessional());
  await server.recommend(ben, roofer, { text: 'No leaks since.' });
  await share(ana, { name: 'Dave Byrne' });
  const [asker, friend] = [await open({ user: vera }), await open({ user: ben })];

  await asker.getByRole('searchbox').fill('dentist');
  await button(asker, 'Ask your circle for a dentist').click();
  await asker.getByText('This can be private').waitFor();
  await button(asker, 'Get a link to share').waitFor();
  await button(asker, 'Close').click();
  await asker.getByRole('searchbox').fill('roofer');
  await button(asker, 'Ask your circle for a roofer').click();
  await asker.getByRole('dialog').getByText('Ben Okri trusts them').waitFor();
  const question = field(asker, 'What do you need?');
  assert.equal(await question.inputValue(), 'Can anyone recommend a roofer?');
  await question.fill('Who would fix our roof before Friday?');
  await asker.context().setOffline(true);
  await button(asker, 'Send ask').click();
  await button(asker, 'Send ask').click({ trial: true });
  await asker.getByText('Sending needs a connection').waitFor();
  await asker.context().setOffline(false);
  await asker.getByText('Sending needs a connection').waitFor({ state: 'detached' });
  await doubleTap(button(asker, 'Send ask'));
  await asker.getByText('No answers yet').waitFor();
  const [asked, ...repeats] = await itemsAt(vera, '/asks');
  assert.deepEqual([asked.text, repeats], ['Who would fix our roof before Friday?', []]);

  await slot(friend).getByText('Vera needs a roofer').click();
  await doubleTap(button(friend, 'Send Rui Telha'));
  await slot(friend).waitFor({ state: 'detached' });
  const answer = group(asker, 'Rui Telha');
  for (const shown of ['Recommended by Ben Okri', 'No leaks since.', 'New'])
    await answer.getByText(shown).first().waitFor();
  await doubleTap(button(answer, 'Save Rui Telha'));
  await doubleTap(button(answer, 'Say thanks to Ben Okri'));
  await friend.getByText('Says thanks for your tip').waitFor();
  await eventually(async () => {
    assert.equal((await itemsAt(vera, '/saved'))[0].professionalId, roofer.professionalId);
    assert.deepEqual((await vera.get('/updates')).asks, []);
  });

  const shrug = await open({ user: ana });
  await slot(shrug).getByText('Vera needs a roofer').click();
  await doubleTap(button(shrug, 'I don’t know anyone'));
  await slot(shrug).waitFor({ state: 'detached' });
  await share(ana, { name: 'Sam Slate', category: 'roofing', text: 'Tidy and on time.' });
  await group(asker, 'Sam Slate').getByText('Posted since you asked').waitFor();
  await vera.post('/blocks', { userId: ana.id });
  await group(asker, 'Sam Slate').waitFor({ state: 'detached' });

  await button(asker, 'E-mail me').click();
  const address = newEmail();
  await field(asker, 'E-mail address').fill(address);
  await doubleTap(button(asker, 'Confirm address'));
  await field(asker, 'Code').fill('000000');
  await asker.getByText('Notices by e-mail are on').waitFor();
  assert.equal((await vera.get('/me/notices')).address, address);
  await button(asker, 'Close ask').click();
  await doubleTap(button(asker, 'Close it'));
  await button(asker, 'Delete ask').waitFor();

  await visit(friend, `/asks/${asked.id}`);
  await doubleTap(button(friend, 'Take back'));
  await answer.waitFor({ state: 'detached' });
  await doubleTap(button(asker, 'Delete ask'));
  await doubleTap(button(asker, 'Delete'));
  await eventually(async () => assert.deepEqual(await itemsAt(vera, '/asks'), []));
});

test('a visitor with no account answers by the link, and the asker saves the answer', async () => {
  const vera = await server.signUp({ name: 'Vera Viewer' });
  const asked = await ask(vera);
  const asker = await open({ user: vera, route: `/asks/${asked.id}` });
  const visitor = await open({ route: null });
  await visitor.goto(asked.url);
  await visitor.getByText('Who knows a good plumber?').waitFor();
  await field(visitor, 'Who do you trust?').fill('Dave Byrne');
  await field(visitor, 'Their phone number or website').fill('085 012 3456');
  await field(visitor, /^A line for Vera/).fill('Came on a Sunday.');
  await visitor.reload();
  await button(visitor, 'Continue').click();
  await visitor.getByText('Vera is asking for a recommendation').waitFor();
  const identifier = newEmail();
  await field(visitor, /^e-mail/i).fill(identifier);
  await button(visitor, 'Send code').click();
  await field(visitor, 'Code').fill('000000');
  await field(visitor, 'Your name').fill('Ola Nowak');
  await button(visitor, 'Continue').click();
  await button(visitor, 'Skip for now').waitFor();
  await visitor.reload();
  await button(visitor, 'Skip for now').click();
  await choosePlace(visitor, 'Home area', 'Lisbon');
  await button(visitor, 'Continue').click();
  await button(visitor, 'Finish').click();
  await visitor.getByText('Sending it also asks to connect').waitFor();
  await doubleTap(button(visitor, 'Send to Vera'));
  await visitor.getByText('Passed on by you').waitFor();

  const answer = group(asker, 'Dave Byrne');
  for (const shown of ['Passed on by Ola Nowak', 'From outside your circle', 'Came on a Sunday.'])
    await answer.getByText(shown).waitFor();
  await doubleTap(button(answer, 'Save a copy of Dave Byrne'));
  const ola = await server.signUp({ identifier, name: null });
  await eventually(async () => {
    for (const user of [vera, ola]) {
      const phones = (await itemsAt(user, '/referrals')).map(({ phone }) => phone);
      assert.deepEqual(phones, ['+353850123456']);
    }
  });
  assert.equal((await answersTo(vera, asked)).length, 1);
  assert.equal((await itemsAt(vera, '/connections/incoming')).length, 1);

  const noted = asker.waitForResponse(/contacted$/);
  await doubleTap(button(answer, 'Call Dave Byrne'));
  await noted;
  server.clock.advance(7 * DAY);
  const later = await open({ user: vera });
  await slot(later).getByText('Put in a good word for Dave Byrne').click();
  assert.equal(await field(later, 'Name').inputValue(), 'Dave Byrne');
  await button(later, 'Save and tell my circle').waitFor();
  await eventually(async () => assert.equal((await vera.get('/updates')).reminder, null));
});

test('someone new who has a profile is recommended and sent in one go', async () => {
  const [vera, ana] = await viewerWithFriends(server, 'Ana Sousa');
  const { professionalId } = await server.signUpProfessional({ name: 'Zeno Pipes' });
  const asked = await ask(vera);
  const page = await open({ user: ana, route: '/circle' });
  await button(page, 'Answer Vera Viewer').click();
  await field(page, /^A line for Vera/).fill('Mention my name.');
  await button(page, /Someone new/).click();
  await field(page, 'Name').fill('Zeno Pipes');
  await button(page, /Zeno Pipes/).click();
  await field(page, 'How did it go?').fill('Fixed our boiler in an hour.');
  await page.getByRole('checkbox', { name: 'I hired them' }).click();
  await doubleTap(button(page, 'Recommend and answer'));
  await page.getByText('Sent to Vera').waitFor();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  const answers = await answersTo(vera, asked);
  assert.deepEqual(
    answers.map((one) => [one.professionalId, one.text, one.words, one.joined]),
    [[professionalId, 'Mention my name.', 'Fixed our boiler in an hour.', false]],
  );
});

test('news shows for one visit, and an accepted quote leads to a recommendation', async () => {
  const { seeker, pro, conversation } = await startChat(server);
  await seeker.post(`/quotes/${(await sendOffer(pro, conversation)).id}/accept`);
  const friend = await server.signUp({ name: 'Ana Sousa' });
  await server.connect(seeker, friend);
  await share(friend);
  server.clock.advance(7 * DAY);
  const page = await open({ user: seeker, route: `/chat/${conversation.id}` });
  await button(page, `Recommend ${pro.displayName}`).waitFor();

  await visit(page, '/');
  await button(page, /^Show the next update/).click();
  await slot(page).getByText('Ana recommends a plumber').click();
  await button(page, /^Ana Sousa recommends Dave Byrne/).waitFor();
  await visit(page, '/');
  await slot(page).getByText('How did it go?').click();
  await field(page, 'How did it go?').fill('Quick, tidy and as quoted.');
  await doubleTap(button(page, 'Post recommendation'));
  await eventually(async () => {
    assert.equal((await itemsAt(seeker, '/me/recommendations'))[0].state, 'verified');
  });
  assert.equal(await slot(page).count(), 0);
});
