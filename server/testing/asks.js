import { refer } from './referrals.js';

export const ask = (author, fields) =>
  author.post('/asks', { text: 'Who knows a good plumber?', category: 'plumbing', ...fields });

export const codeOf = ({ url }) => url.split('/').pop();

/** Answers with a new private referral, unless `fields` name something else. */
export async function answer(author, { id }, fields = {}) {
  const isNamed = fields.recommendationId ?? fields.referralId;
  const named = isNamed ? {} : { referralId: (await refer(author)).id };
  return author.post(`/asks/${id}/answers`, { ...named, ...fields });
}

export const answersTo = async (viewer, { id }) => (await viewer.get(`/asks/${id}`)).answers;
