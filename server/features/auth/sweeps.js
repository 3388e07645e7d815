export default async function authSweeps(app) {
  app.sweeps.add('expired codes, quotas and sessions', async ({ db, clock }) => {
    for (const table of ['oneTimeCodes', 'quotaUses', 'sessions']) {
      await db.deleteFrom(table).where('expiresAt', '<=', clock.now()).execute();
    }
  });
}
