import { legalPages } from '#rules/legal.js';
import { answer, ask, codeOf } from './asks.js';
import { say, sendOffer } from './chat.js';
import { fillGallery } from './gallery.js';
import { makeList, sendList } from './lists.js';
import { refer, share } from './referrals.js';
import { anaWithSaved } from './saved.js';

/**
 * People with something to show on every screen, and the routes of those screens. `sheets` gives,
 * by route, the labels of the buttons that open its sheets, each in a row being on the sheet before.
 */
export async function everyScreen(server) {
  const { ana, bea, pat, eli } = await anaWithSaved(server);
  await fillGallery(pat, 1);
  const services = ['Tiling', 'Grouting'].map((name) => ({
    name,
    price: 40,
    currency: 'EUR',
    unit: 'hour',
  }));
  const tia = await server.signUpProfessional({ name: 'Tia Tiles', services });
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

  const settings = ['', '/blocked', '/credits', '/delete', '/notifications'];
  const seekerRoutes = [
    ...['/', '/chats', '/saved', '/circle', '/find', '/my-recommendations', '/nowhere'],
    ...settings.map((page) => `/settings${page}`),
    `/pro/${pat.professionalId}`,
    `/pro/${tia.professionalId}`,
    `/pro/${pat.professionalId}?recommend=1`,
    `/saved?list=${list.id}`,
    `/received/${received.id}`,
    `/person/${bea.id}`,
    `/chat/${conversation.id}`,
    `/invite/${code}`,
    `/claim/${referral.claimCode}`,
    ...['/asks', `/asks/${own.id}`, `/asks/${friends.id}`, `/ask/${strangers}`],
  ];
  const seekerSheets = {
    '/': [
      ['referrals:menu.title', 'referrals:add', 'referrals:sheet.trade'],
      ['referrals:menu.title', 'asks:offer'],
      ['places:near.change'],
      ['home:categories.title'],
      ['profile:rank.open'],
    ],
    [`/person/${bea.id}`]: [['referrals:card.trustedBy'], ['referrals:card.report']],
    '/saved': [['lists:new'], ['lists:changeFor'], ['Gus Green']],
    [`/saved?list=${list.id}`]: [['lists:menu', 'lists:rename'], ['lists:send.openList']],
    '/circle': [['circle:add.title'], ['circle:invite.title']],
    '/settings': [['Ana, '], ['settings:phone.title'], ['settings:language.title']],
    '/settings/notifications': [['settings:mail.title']],
    [`/pro/${pat.professionalId}`]: [['profile:gallery.position']],
    [`/pro/${tia.professionalId}`]: [['profile:quoteRequest.action']],
    [`/chat/${conversation.id}`]: [['media:attach'], ['chat:options'], ['chat:messageOptions']],
    [`/asks/${own.id}`]: [['asks:link.action'], ['asks:close.action']],
    [`/asks/${friends.id}`]: [['asks:answer.action', 'asks:answer.someoneNew']],
  };
  const professionalSheets = {
    '/my-profile': [
      ['editor:about.category'],
      ['editor:services.add', 'money:currency'],
      ['editor:gallery.image'],
      ['editor:links.add'],
      ['editor:area.address'],
    ],
    [`/pro/${pat.professionalId}`]: [['profile:askClients']],
    [`/chat/${conversation.id}`]: [['chat:quote.send']],
  };
  return {
    pages: [
      ...legalPages.map((name) => `/${name}`),
      `/p/${pat.profile.slug}`,
      `/recommend/${pat.profile.slug}`,
      `/invite/${code}`,
      `/claim/${referral.claimCode}`,
      `/ask/${strangers}`,
    ],
    visits: [
      { routes: ['/welcome'] },
      { user: await server.signUp({ name: null }), routes: ['/onboarding'] },
      { user: ana, routes: seekerRoutes, sheets: seekerSheets },
      {
        user: pat,
        routes: ['/plans', ...Object.keys(professionalSheets)],
        sheets: professionalSheets,
      },
    ],
  };
}
