/** Whom the demo's Welcome screen offers to sign in as. */
export const sampleTown = {
  town: 'Dublin',
  accounts: [
    { role: 'seeker', displayName: 'Niamh Byrne', identifier: 'niamh@example.com' },
    { role: 'professional', displayName: 'Tomasz Nowak', identifier: 'tomasz@example.com' },
    { role: 'newcomer', displayName: 'Sam Okafor', identifier: 'sam@example.com' },
  ],
};
