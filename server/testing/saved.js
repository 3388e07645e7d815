/** Ana has saved Pat, with a note. Her friend Bea recommends Pat and Eli, who is not saved. */
export async function anaWithSaved(server) {
  const [ana, bea, pat, eli] = await Promise.all([
    server.signUp({ name: 'Ana' }),
    server.signUp({ name: 'Bea' }),
    server.signUpProfessional({
      name: 'Pat Plumber',
      bio: 'Thirty years under sinks.',
      socialLinks: [{ kind: 'phone', url: '+351 912 345 678' }],
    }),
    server.signUpProfessional({ name: 'Eli Sparks', category: 'electrical', lat: 38.8 }),
  ]);
  await server.connect(ana, bea);
  await server.recommend(bea, pat);
  await server.recommend(bea, eli, { text: 'Found the fault in minutes.' });
  await ana.put(`/saved/${pat.professionalId}`, { note: 'Knows our boiler' });
  return { ana, bea, pat, eli };
}

/** What the server holds, as `{ name: note }`. */
export async function notesOnServer(user) {
  const { items } = await user.get('/saved');
  return Object.fromEntries(
    items.map(({ professional, note }) => [professional.displayName, note]),
  );
}
