import { randomUUID } from 'node:crypto';
import { limits } from '#rules/limits.js';
import { startChat } from './chat.js';
import { apiClient } from './client.js';
import { fileForm, pdf, picture } from './files.js';
import { addFriends, addSaved } from './fill-to-limit.js';
import { plumberProfile } from './people.js';
import { startServerProcess } from './process.js';
import { startTestServer } from './server.js';

export const HEAP_CAP_MB = 160;

const letters = (count) => 'a'.repeat(count);

/**
 * A server process with a capped heap, and a call just past each limit. A case is
 * `[limit, words that the refusal must hold, call]`.
 */
export async function serverWithLimitCases() {
  const setUp = await startTestServer();
  const { seeker, pro, conversation } = await startChat(setUp);
  await addFriends(setUp.context, seeker, limits.connections);
  await addSaved(setUp.context, seeker, limits.saved);
  await setUp.stop();

  const nodeFlags = [`--max-old-space-size=${HEAP_CAP_MB}`];
  const server = await startServerProcess({ env: setUp.env, nodeFlags });
  const { request } = apiClient(server.url, seeker.token);
  const profile = (changes) => () =>
    request('PUT', '/me/professional', { ...plumberProfile, ...changes });
  const upload = (name, bytes) => () => request('POST', '/media', fileForm(name, bytes));
  const photo = await picture().png().toBuffer();
  const vast = await picture(11_000, 11_000).toColourspace('b-w').png().toBuffer();
  const message = { id: randomUUID(), text: letters(4001) };

  const cases = [
    ['JSON body', /1 MB/, () => request('PATCH', '/me', { displayName: letters(2 ** 20) })],
    ['display name', /80/, () => request('PATCH', '/me', { displayName: letters(81) })],
    [
      'display name of 1 MB',
      /80/,
      () => request('PATCH', '/me', { displayName: '😀'.repeat(250_000) }),
    ],
    ['search text', /200/, () => request('GET', `/feed?mode=local&q=${letters(201)}`)],
    [
      'message',
      /4,000/,
      () => request('POST', `/conversations/${conversation.id}/messages`, message),
    ],
    ['services', /50/, profile({ services: Array(51).fill(plumberProfile.services[0]) })],
    ['300,000 empty services', /services/, profile({ services: Array(300_000).fill({}) })],
    ['smallest radius', /\b1\b/, profile({ radiusKm: 0.5 })],
    ['largest radius', /100/, profile({ radiusKm: 101 })],
    [
      'contacts',
      /5,000/,
      () => request('POST', '/contacts/match', { hashes: Array(5001).fill(letters(64)) }),
    ],
    [
      '500,000 wrong contacts',
      /hashes/,
      () => request('POST', '/contacts/match', { hashes: Array(500_000).fill(0) }),
    ],
    ['connections', /5,000/, () => request('POST', '/connections', { userId: pro.id })],
    ['saved professionals', /5,000/, () => request('PUT', `/saved/${pro.professionalId}`, {})],
    ['page size', /100/, () => request('GET', '/feed?mode=local&limit=101')],
    ['image pixels', /120 megapixels/, upload('vast.png', vast)],
    ['image bytes', /10 MB/, upload('large.png', Buffer.concat([photo], limits.imageBytes + 1))],
    ['document bytes', /20 MB/, upload('large.pdf', pdf(limits.documentBytes + 1))],
  ];
  return { server, seeker, cases, close: () => server.stop().then(setUp.close) };
}
