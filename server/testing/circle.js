export const signUpAll = (people, ...names) =>
  Promise.all(names.map((name) => people.signUp({ name })));

/** What a person's Circle tab lists: names, or for a look-up what was typed. */
export async function circleOf(person) {
  const listed = async (path) =>
    (await person.get(path)).items.map((item) => item.person?.displayName ?? item.typed);
  return {
    friends: await listed('/connections'),
    incoming: await listed('/connections/incoming'),
    sent: await listed('/connections/sent'),
  };
}
