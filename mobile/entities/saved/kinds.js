const referralFields = [
  'name',
  'category',
  'phone',
  'website',
  'note',
  'savedAt',
  'copyOf',
  'shared',
  'text',
  'hired',
];

/**
 * What Saved can hold. A row is flat, with a `kind`, an `id` and a `savedAt`. Under `path` the
 * server lists a kind, and for each id offers GET, PUT with `onlyIfNew`, and PATCH and DELETE with
 * `was`. `texts` are the fields that the user enters, which are shown if they lose to another edit.
 */
export const savedKinds = {
  professional: {
    path: '/saved',
    texts: ['note'],
    toRow: (item) => ({ ...item, kind: 'professional', id: item.professionalId }),
    toBody: ({ note, savedAt, professional }) => ({
      note,
      savedAt,
      knownAs: professional?.displayName,
    }),
    nameOf: (row) => row.professional?.displayName,
  },
  referral: {
    path: '/referrals',
    texts: ['name', 'category', 'phone', 'website', 'note', 'text'],
    toRow: (item) => ({ ...item, kind: 'referral' }),
    toBody: (row) => pick(row, referralFields),
    nameOf: (row) => row.name,
  },
  list: {
    path: '/lists',
    texts: ['name'],
    toRow: ({ createdAt, ...item }) => ({ ...item, kind: 'list', savedAt: createdAt }),
    toBody: ({ name, itemIds, savedAt }) => ({ name, itemIds, createdAt: savedAt }),
    nameOf: (row) => row.name,
  },
};

/** A list names other rows, and is no entry itself. */
export const isList = (row) => row.kind === 'list';

export const nameOf = (row) => savedKinds[row.kind].nameOf(row);

export const pick = (row, fields) => Object.fromEntries(fields.map((name) => [name, row[name]]));
