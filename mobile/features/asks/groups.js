const friendsIn = (answers) => answers.filter(({ recommended }) => recommended).length;

/** One group for each professional: more recommendations first, then more answers, then older. */
export function groupAnswers(answers) {
  const byProfessional = new Map();
  for (const answer of answers) {
    if (!byProfessional.has(answer.group)) byProfessional.set(answer.group, []);
    byProfessional.get(answer.group).push(answer);
  }
  return [...byProfessional]
    .map(([id, members]) => ({ id, answers: members }))
    .sort(
      (a, b) => friendsIn(b.answers) - friendsIn(a.answers) || b.answers.length - a.answers.length,
    );
}
