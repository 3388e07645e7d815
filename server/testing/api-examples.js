import { randomUUID } from 'node:crypto';
import { offer } from './chat.js';
import { fileForm, pdf } from './files.js';
import { LISBON, newEmail, newPhone, plumberProfile } from './people.js';
import { referralFields, share, sharing } from './referrals.js';

const code = '000000';
const bounds = '-10,38,-8,39';
const filters = { mode: 'local', category: 'plumbing', q: 'leak', radiusKm: 25, ...LISBON };

async function withCode(person, path, field) {
  const body = { [field]: newPhone(), region: 'DE' };
  await person.post(path, body);
  return { body: { ...body, code } };
}

const session = ({ owner }) => ({ body: { refreshToken: owner.session.refreshToken } });
const byId =
  (record, as = 'owner') =>
  (world) => ({ as, params: { id: world[record].id } });
const profile = ({ pro }) => ({ params: { id: pro.professionalId } });
const invite = async ({ asker }) => ({ params: { code: (await asker.get('/me/invite')).code } });
const claimLink = ({ claimCode }) => ({ params: { code: claimCode } });
const withReferral = (body) => (world) => ({ ...byId('referral')(world), body });
const askCode = ({ ask }) => ask.url.split('/').pop();
const withList = (body) => (world) => ({ ...byId('list')(world), body });
const listItem = ({ list, referral }) => ({ params: { id: list.id, itemId: referral.id } });
const asPro = () => ({ as: 'pro' });

/**
 * A call that succeeds in a `livedInWorld`, for each operation that takes input: its `params`,
 * `query` and `body`, and whom it is made `as` if not the owner.
 */
const examples = {
  'POST /auth/request-code': () => ({ body: { identifier: newPhone(), region: 'DE' } }),
  'POST /auth/verify': ({ owner }) => withCode(owner, '/auth/request-code', 'identifier'),
  'POST /auth/refresh': session,
  'POST /auth/sign-out': session,
  'PATCH /me': ({ looseUpload }) => ({
    as: 'pro',
    body: {
      displayName: 'Pat',
      photoId: looseUpload.id,
      homeLat: 38.7,
      homeLng: -9.1,
      homeLabel: 'Lisbon',
      notifications: { messages: false },
    },
  }),
  'POST /me/phone/request-code': () => ({ body: { phone: newPhone(), region: 'DE' } }),
  'POST /me/phone/verify': ({ owner }) => withCode(owner, '/me/phone/request-code', 'phone'),
  'POST /me/notices/request-code': () => ({ body: { email: newEmail() } }),
  'POST /me/notices/verify': async ({ owner }) => {
    const body = { email: newEmail() };
    await owner.request('POST', '/me/notices/request-code', body);
    return { body: { ...body, code } };
  },
  'POST /me/devices': () => ({ body: { token: 'device' } }),

  'GET /connections': () => ({ query: { q: 'sam' } }),
  'POST /connections': ({ pro }) => ({ body: { userId: pro.id } }),
  'POST /connections/look-up': () => ({ body: { identifier: newPhone(), region: 'DE' } }),
  'POST /connections/{id}/accept': byId('request'),
  'POST /connections/{id}/decline': byId('request'),
  'DELETE /connections/{id}': byId('connection'),
  'GET /invites/{code}': invite,
  'POST /invites/{code}/accept': invite,
  'POST /contacts/match': () => ({ body: { hashes: ['a'.repeat(64)] } }),
  'POST /blocks': ({ asker }) => ({ body: { userId: asker.id } }),
  'DELETE /blocks/{userId}': ({ blocked }) => ({ params: { userId: blocked.id } }),
  'POST /reports': ({ message }) => ({
    body: { kind: 'message', targetId: message.id, reason: 'spam', details: 'Unasked for' },
  }),

  'GET /feed': () => ({ query: filters }),
  'GET /feed/pins': () => ({ query: { ...filters, bounds } }),
  'GET /feed/overview': () => ({ query: filters }),
  'GET /places': () => ({ query: { q: 'lis', ...LISBON } }),
  'GET /places/nearest': () => ({ query: LISBON }),
  'GET /map': () => ({ query: { bounds } }),
  'GET /professionals': () => ({ query: { name: 'pat', ...LISBON } }),
  'GET /professionals/{id}': (world) => ({ ...profile(world), query: LISBON }),
  'GET /professionals/{id}/recommendations': profile,
  'GET /people/{id}/trusted': byId('friend'),
  'GET /p/{*}': ({ pro }) => ({ params: { '*': pro.profile.slug } }),
  'POST /recommendations/check': ({ pro }) => ({
    body: { professionalId: pro.professionalId, text: 'Came the same day.' },
  }),
  'POST /auth/deletion-status': async ({ blocked }) => {
    await blocked.delete('/me');
    return { body: { accessToken: blocked.session.accessToken } };
  },
  'POST /recommendations': ({ pro }) => ({
    body: {
      professionalId: pro.professionalId,
      serviceName: 'Leak repair',
      text: 'Came the same day.',
      hired: true,
    },
  }),
  'DELETE /recommendations/{id}': byId('recommendation'),
  'PUT /saved/{professionalId}': ({ pro }) => ({
    params: { professionalId: pro.professionalId },
    body: { note: 'Boiler', savedAt: new Date().toISOString() },
  }),
  'GET /saved/{professionalId}': ({ pro }) => ({ params: { professionalId: pro.professionalId } }),
  'PATCH /saved/{professionalId}': ({ pro }) => ({
    params: { professionalId: pro.professionalId },
    body: { note: 'Boiler', was: {} },
  }),
  'DELETE /saved/{professionalId}': ({ pro }) => ({
    params: { professionalId: pro.professionalId },
    body: { was: {} },
  }),

  'GET /lists/{id}': byId('list'),
  'PUT /lists/{id}': withList({
    name: 'Kitchen',
    itemIds: [randomUUID()],
    createdAt: new Date().toISOString(),
  }),
  'PATCH /lists/{id}': withList({ name: 'Kitchen', was: {} }),
  'DELETE /lists/{id}': withList({ was: {} }),
  'PUT /lists/{id}/items/{itemId}': listItem,
  'DELETE /lists/{id}/items/{itemId}': listItem,
  'POST /lists/{id}/send': (world) =>
    withList({ id: randomUUID(), to: world.friend.id, withNotes: true })(world),
  'GET /received-lists/{id}': byId('receivedList'),
  'GET /received-lists/{id}/entries': byId('receivedList'),
  'POST /received-lists/{id}/keep': byId('receivedList'),
  'DELETE /received-lists/{id}': byId('receivedList'),

  'GET /referrals/{id}': byId('referral'),
  'PUT /referrals/{id}': withReferral({ note: 'Cash only', shared: false }),
  'PATCH /referrals/{id}': withReferral(
    referralFields({
      ...sharing,
      website: 'dave.example',
      region: 'DE',
      note: '',
      savedAt: new Date().toISOString(),
      copyOf: randomUUID(),
    }),
  ),
  'DELETE /referrals/{id}': byId('referral'),
  'POST /referrals/{id}/confirm': withReferral({
    serviceName: 'Leak repair',
    text: 'Quick and tidy.',
  }),
  'POST /referrals/{id}/swap': withReferral({}),
  'DELETE /referrals/{id}/claimants/{professionalId}': ({ referral, pro }) => ({
    params: { id: referral.id, professionalId: pro.professionalId },
  }),
  'GET /feed/referrals': () => ({ query: { category: 'plumbing', q: 'leak' } }),
  'GET /claims/{code}': claimLink,
  'POST /claims/{code}': (world) => ({ as: 'pro', ...claimLink(world) }),
  'POST /claims/{code}/remove': async ({ asker }) => claimLink(await share(asker)),
  'POST /me/professional/referrals': () => ({ as: 'pro', body: { tell: true } }),
  'GET /claim/{*}': ({ claimCode }) => ({ params: { '*': claimCode } }),
  'GET /invite/{*}': async (world) => ({ params: { '*': (await invite(world)).params.code } }),
  'GET /recommend/{*}': ({ pro }) => ({ params: { '*': pro.profile.slug } }),
  'GET /links/claim/{code}': claimLink,
  'GET /links/invite/{code}': invite,
  'GET /links/recommend/{code}': ({ pro }) => ({ params: { code: pro.profile.slug } }),

  'POST /asks': ({ friend }) => ({
    body: { id: randomUUID(), text: 'Who knows a roofer?', category: 'roofing', to: [friend.id] },
  }),
  'GET /asks/{id}': byId('ask'),
  'DELETE /asks/{id}': byId('ask'),
  'POST /asks/{id}/close': byId('ask'),
  'POST /asks/{id}/seen': (world) => ({
    ...byId('ask')(world),
    body: { hidden: false, answerIds: [world.answer.id] },
  }),
  'GET /asks/{id}/choices': byId('friendsAsk'),
  'POST /asks/{id}/answers': (world) => ({
    ...byId('friendsAsk')(world),
    body: { recommendationId: world.recommendation.id, text: 'Say hello from me.' },
  }),
  'DELETE /answers/{id}': byId('answer', 'friend'),
  'POST /answers/{id}/thank': byId('answer'),
  'POST /answers/{id}/contacted': (world) => ({ ...byId('answer')(world), body: { by: 'call' } }),
  'DELETE /reminders/{id}': () => ({ params: { id: randomUUID() } }),
  'GET /ask/{*}': (world) => ({ params: { '*': askCode(world) } }),
  'GET /links/ask/{code}': (world) => ({ params: { code: askCode(world) } }),
  'GET /ask-links/{code}/choices': (world) => ({ params: { code: askCode(world) } }),
  'GET /ask-links/{code}': (world) => ({ params: { code: askCode(world) } }),

  'GET /me/professional': asPro,
  'PATCH /me/professional': () => ({ as: 'pro', body: { radiusKm: 30, was: {} } }),
  'PUT /me/professional': () => ({
    as: 'pro',
    body: { ...plumberProfile, socialLinks: [{ kind: 'website', url: 'https://pat.example' }] },
  }),
  'POST /me/professional/gallery': ({ looseUpload }) => ({
    as: 'pro',
    body: { mediaId: looseUpload.id },
  }),
  'PATCH /me/professional/gallery/{id}': (world) => ({
    ...byId('galleryImage', 'pro')(world),
    body: { position: 0 },
  }),
  'DELETE /me/professional/gallery/{id}': byId('galleryImage', 'pro'),
  'POST /entitlements/verify': () => ({
    as: 'pro',
    body: { receipt: `test-${randomUUID()}`, platform: 'ios' },
  }),

  'POST /media': () => ({ query: { name: 'a.pdf' }, body: fileForm('a.pdf', pdf()) }),
  'GET /media/{id}': byId('document'),
  'GET /media/{id}/thumbnail': byId('looseUpload', 'pro'),
  'POST /conversations': ({ pro }) => ({ body: { professionalId: pro.professionalId } }),
  'GET /conversations/{id}': byId('conversation'),
  'GET /conversations/{id}/messages': byId('conversation'),
  'POST /conversations/{id}/messages': (world) => ({
    ...byId('conversation', 'pro')(world),
    body: { id: randomUUID(), text: 'Hello', mediaId: world.looseUpload.id },
  }),
  'POST /conversations/{id}/quotes': (world) => ({
    ...byId('conversation', 'pro')(world),
    body: { id: randomUUID(), ...offer },
  }),
  'GET /quotes/{id}': byId('quote'),
  'POST /quotes/{id}/accept': byId('quote'),
  'POST /quotes/{id}/decline': byId('quote'),
  'POST /quotes/{id}/withdraw': ({ quote }) => ({ as: 'pro', params: { id: quote.id } }),
};

/** The operations of the server's own OpenAPI document, each with `send(person, call)`. */
export async function operationsOf({ visitor }) {
  const { paths } = await visitor.get('/openapi.json');
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([verb, { security, parameters = [] }]) => {
      const method = verb.toUpperCase();
      const name = `${method} ${path}`;
      const segment = (value) => encodeURIComponent(String(value).toWellFormed());
      const fill = (params) => path.replace(/{(.+?)}/g, (_, key) => segment(params[key]));
      return {
        name,
        method,
        isPublic: security.length === 0,
        queryNames: parameters.filter((one) => one.in === 'query').map((one) => one.name),
        example: async (world) => ({ as: 'owner', ...(await examples[name]?.(world)) }),
        send: (person, { params, query, body }, headers) =>
          person.request(method, `${fill(params)}?${new URLSearchParams(query)}`, body, headers),
      };
    }),
  );
}
