import { randomUUID } from 'node:crypto';
import { referralChanges } from '#rules/input/referral.js';
import { sendAnswer } from '#server/features/asks/answering.js';
import { choicesFor } from '#server/features/asks/answers.js';
import { sendAsk } from '#server/features/asks/asking.js';
import { saveReferral } from '#server/features/referrals/writing.js';

async function answerWithOwn(then, user, ask, text) {
  const [choice] = await choicesFor(then, user, ask);
  await sendAnswer(then, user, ask.id, { ...choice, text });
}

/** The seeker has an ask with answers, and one from a friend that she can answer. */
export async function askAround({ daysAgo, users }, { cast }) {
  const [seeker, closeFriend, neighbour, farFriend] = [
    cast.seeker,
    cast.closeFriend,
    cast.neighbour,
    cast.farFriend,
  ].map((person) => users.get(person));

  const roof = await sendAsk(daysAgo(2), seeker, {
    text: 'Two slates came off in the wind. Who would you trust on your roof?',
    category: 'roofing',
  });
  await answerWithOwn(daysAgo(1.8), farFriend, roof, 'They do come down to Dublin. Ask for Colm.');
  const roofer = await saveReferral(
    daysAgo(1),
    neighbour,
    randomUUID(),
    referralChanges.parse({ name: 'Noel Farrelly', category: 'roofing', phone: '+353209110105' }),
  );
  await sendAnswer(daysAgo(1), neighbour, roof.id, {
    referralId: roofer.id,
    text: 'I have not used him myself, but he did my sister’s gutters.',
  });

  await sendAsk(daysAgo(0.1), closeFriend, {
    text: 'The hall light keeps tripping the fuse. Does anyone have an electrician?',
    category: 'electrical',
  });
}
