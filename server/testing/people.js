import { randomInt, randomUUID } from 'node:crypto';
import { LOOPBACK_CODE } from '#server/settings.js';
import { apiClient } from './client.js';

export const LISBON = { lat: 38.72, lng: -9.14 };

export const newPhone = () => `+4915${randomInt(1, 3)}${randomInt(10_000_000, 99_999_999)}`;
export const newEmail = () => `${randomUUID()}@example.com`;

export const plumberProfile = {
  category: 'plumbing',
  bio: 'Repairs and installations.',
  services: [{ name: 'Leak repair', price: 60, currency: 'EUR', unit: 'hour' }],
  socialLinks: [],
  ...LISBON,
  areaLabel: 'Lisbon, Portugal',
  radiusKm: 25,
  published: true,
};

/**
 * Makes people on a test server, through its API alone. Each is an API client with the fields of
 * their user. `renew` gives a valid access token in place of one that a moved clock has expired.
 */
export function peopleOn(url, renew = (token) => token) {
  const visitor = apiClient(url);

  /** By phone, and so verified, unless `identifier` is an e-mail. `name: null` skips onboarding. */
  async function signUp({ name = 'Sam Sample', identifier = newPhone(), home = LISBON } = {}) {
    await visitor.post('/auth/request-code', { identifier });
    const session = await visitor.post('/auth/verify', { identifier, code: LOOPBACK_CODE });
    const token = () => renew(session.accessToken);
    const client = apiClient(url, token);
    const onboarding = {
      displayName: name,
      homeLat: home.lat,
      homeLng: home.lng,
      homeLabel: home.label ?? 'Lisbon, Portugal',
    };
    const user = name ? await client.patch('/me', onboarding) : session.user;
    return { ...user, ...client, identifier, session: { ...session, user }, token };
  }

  async function signUpProfessional({
    name = 'Pat Plumber',
    identifier,
    home,
    ...profileFields
  } = {}) {
    const owner = await signUp({ name, identifier, home });
    const profile = await owner.put('/me/professional', { ...plumberProfile, ...profileFields });
    return { ...owner, profile, professionalId: profile.id };
  }

  async function connect(asker, friend) {
    const { id } = await asker.post('/connections', { userId: friend.id });
    return friend.post(`/connections/${id}/accept`);
  }

  const recommend = (author, { profile }, fields) =>
    author.post('/recommendations', {
      professionalId: profile.id,
      serviceName: profile.services[0].name,
      text: 'Quick and tidy.',
      hired: true,
      ...fields,
    });

  return { visitor, signUp, signUpProfessional, connect, recommend };
}
