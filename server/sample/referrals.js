import { randomUUID } from 'node:crypto';
import { referralChanges } from '#rules/input/referral.js';
import { saveReferral } from '#server/features/referrals/writing.js';

// Made-up people. Ireland's 020 91 numbers and example.com are set aside for fiction.
const dentist = { category: 'dentist', phone: '+353209110101' };

/** Each is `[who, days ago, fields]`. Those with `text` are shared. */
const referrals = [
  [
    'closeFriend',
    9,
    {
      ...dentist,
      name: 'Dr Orla Keane',
      text: 'The first dentist I have not dreaded. Explains everything before she starts.',
    },
  ],
  [
    'colleague',
    4,
    {
      ...dentist,
      name: 'Orla Keane',
      text: 'Fitted my son in the morning he chipped a tooth, and he left smiling.',
    },
  ],
  [
    'neighbour',
    2,
    {
      name: 'Mick Dunne',
      category: 'car-repair',
      phone: '+353209110102',
      text: 'Told me the clutch had another year in it, when he could have sold me one.',
    },
  ],
  [
    'farFriend',
    16,
    {
      name: 'Boyne Valley Slating',
      category: 'roofing',
      website: 'boyneslating.example.com',
      text: 'Had the slates back on two days after the storm.',
    },
  ],
  [
    'seeker',
    6,
    {
      name: 'Bernie Hughes',
      category: 'cleaning',
      phone: '+353209110103',
      note: 'Every second Friday. Has a key.',
      text: 'Five years with us, and has never missed a Friday.',
    },
  ],
  [
    'seeker',
    30,
    { name: 'Paddy Roche', category: 'gardening', phone: '+353209110104', note: 'Hedge in August' },
  ],
];

export async function passNamesOn({ daysAgo, users }, { cast }) {
  for (const [role, days, fields] of referrals) {
    const shared = Boolean(fields.text);
    const changes = referralChanges.parse({ ...fields, shared, hired: shared });
    await saveReferral(daysAgo(days), users.get(cast[role]), randomUUID(), changes);
  }
}
