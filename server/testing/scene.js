import { answer, ask, codeOf } from './asks.js';
import { say, sendOffer } from './chat.js';
import { makeList, sendList } from './lists.js';
import { refer, share } from './referrals.js';
import { anaWithSaved } from './saved.js';

/** People with something to show on every screen, and the routes of those screens. */
export async function everyScreen(server) {
  const { ana, bea, pat, eli } = await anaWithSaved(server);
  const stranger = await server.signUp({ name: 'Sol Stranger' });
  await stranger.post('/connections', { userId: ana.id });
  await server.recommend(ana, eli, { text: 'Rewired the whole kitchen.' });
  const conversation = await ana.post('/conversations', { professionalId: pat.professionalId });
  await say(ana, conversation, 'Can you come on Monday?');
  await say(pat, conversation, 'Yes, at nine.');
  await sendOffer(pat, conversation);
  const referral = await share(bea, { name: 'Dora Drill', category: 'dentist' });
  await refer(ana, { name: 'Gus Green', category: 'gardening', note: 'Hedge in August' });
  const list = await makeList(ana, 'Kitchen', [pat.professionalId]);
  await bea.put(`/saved/${eli.professionalId}`, { note: 'Ring early' });
  const beasList = await makeList(bea, 'Regulars', [eli.professionalId, referral.id]);
  const received = await sendList(bea, beasList, ana, { withNotes: true });
  const [own, friends] = [await ask(ana), await ask(bea)];
  await answer(bea, own, { referralId: referral.id, text: 'Say hello from me.' });
  const strangers = codeOf(await ask(pat));
  const { code } = await stranger.get('/me/invite');

  const settings = ['', '/blocked', '/credits', '/data', '/delete', '/notifications'];
  const seekerRoutes = [
    ...['/', '/chats', '/saved', '/circle', '/find', '/my-recommendations', '/nowhere'],
    ...settings.map((page) => `/settings${page}`),
    `/pro/${pat.professionalId}`,
    `/pro/${pat.professionalId}?recommend=1`,
    `/saved?list=${list.id}`,
    `/received/${received.id}`,
    `/person/${bea.id}`,
    `/chat/${conversation.id}`,
    `/invite/${code}`,
    `/claim/${referral.claimCode}`,
    ...['/asks', `/asks/${own.id}`, `/asks/${friends.id}`, `/ask/${strangers}`],
  ];
  return {
    pages: [
      `/p/${pat.profile.slug}`,
      `/recommend/${pat.profile.slug}`,
      `/invite/${code}`,
      `/claim/${referral.claimCode}`,
      `/ask/${strangers}`,
    ],
    visits: [
      { routes: ['/welcome'] },
      { user: await server.signUp({ name: null }), routes: ['/onboarding'] },
      { user: ana, routes: seekerRoutes },
      { user: pat, routes: ['/my-profile', '/plans', `/chat/${conversation.id}`] },
    ],
  };
}
