import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '#rules/time.js';
import { openConversation } from '#server/features/chat/conversations.js';
import { markRead, sendMessage } from '#server/features/chat/messages.js';
import { requestConnection } from '#server/features/circle/connections.js';
import { decideQuote, sendQuote } from '#server/features/quotes/quotes.js';
import { recommend } from '#server/features/recommendations/writing.js';
import { saveProfessional } from '#server/features/saved/saved.js';
import { drawScene } from './pictures/scenes.js';

// What the demo's own accounts have been up to, so that no tab opens empty.

const REPLY_GAP = (11 * MINUTE) / DAY;

const savedNotes = {
  electrical: 'Did the kitchen lights. Ask about a socket for the shed.',
  hairdressing: 'Book three weeks ahead. Thursdays are quietest.',
  'pet-care': 'For the week we are in Kerry',
  accounting: 'Tax return: get in touch by September',
  massage: '',
};

export function favouriteIn({ professionals, recommendations, circle }, category) {
  const friendsOf = (pro) =>
    recommendations.filter((given) => given.pro === pro && circle.includes(given.author)).length;
  return professionals
    .filter(({ profile }) => profile.category === category)
    .sort((a, b) => friendsOf(b) - friendsOf(a))[0];
}

/** Lines are `[side, what]`: text, `{ picture }`, `{ quote }` or `{ decision }`. */
export async function converse(builder, { client, pro, startedDaysAgo, lines }) {
  const sides = { client: builder.users.get(client), pro: builder.users.get(pro.person) };
  const start = builder.daysAgo(startedDaysAgo);
  const conversationId = await openConversation(start, sides.client, builder.profiles.get(pro).id);
  let quote;
  for (const [index, [side, what]] of lines.entries()) {
    const then = builder.daysAgo(startedDaysAgo - index * REPLY_GAP);
    const sender = sides[side];
    const send = (content) =>
      sendMessage(then, sender.id, { conversationId, id: randomUUID(), ...content });
    await markRead(then, sender.id, { conversationId, seq: index });
    if (what.quote)
      quote = await sendQuote(then, sender.id, conversationId, {
        currency: 'EUR',
        validDays: 14,
        ...what.quote,
      });
    else if (what.decision) await decideQuote(then, sender.id, quote.id, what.decision);
    else if (what.picture)
      await send({
        text: '',
        mediaId: (await builder.upload(then, sender, 'photo', what.picture)).id,
      });
    else await send({ text: what });
  }
}

function chats({ chance, cast, professionals: [plumber] }, electrician) {
  return [
    {
      client: cast.seeker,
      pro: electrician,
      startedDaysAgo: 19,
      lines: [
        [
          'client',
          'Hello, could you put up two pendant lights over our kitchen counter? There is one old fitting there now.',
        ],
        ['pro', 'No problem. I can use the existing feed, so the ceiling stays as it is.'],
        ['pro', { quote: { description: 'Fit two pendant lights and a dimmer', amount: 145 } }],
        ['client', { decision: 'accepted' }],
        ['client', 'Perfect, see you on Tuesday.'],
      ],
    },
    {
      client: cast.seeker,
      pro: plumber,
      startedDaysAgo: (3 * HOUR) / DAY,
      lines: [
        [
          'client',
          'Hi Tomasz, Ana Ferreira gave me your name. The cupboard under our bathroom basin is damp every morning.',
        ],
        ['pro', 'Hi Niamh, say hello to Ana for me! Could you send a picture of the basin?'],
        ['client', { picture: drawScene(chance, 'washroom') }],
        [
          'pro',
          'Thanks. On those it is nearly always the trap seal. I could come on Thursday at nine.',
        ],
        [
          'pro',
          { quote: { description: 'Replace basin trap and seals, parts included', amount: 120 } },
        ],
      ],
    },
    {
      client: cast.client,
      pro: plumber,
      startedDaysAgo: HOUR / DAY,
      lines: [
        [
          'client',
          'Good morning. What would it cost to take out our bath and fit a walk-in shower? The room is about two metres by three.',
        ],
      ],
    },
  ];
}

export async function tellStories(builder, town) {
  const { daysAgo, users, profiles } = builder;
  const seeker = users.get(town.cast.seeker);
  const electrician = favouriteIn(town, 'electrical');

  for (const chat of chats(town, electrician)) await converse(builder, chat);
  await recommend(daysAgo(12), seeker, {
    professionalId: profiles.get(electrician).id,
    serviceName: 'Sockets and lighting',
    text: `${electrician.person.firstName} hung our kitchen pendants dead straight and hoovered up afterwards. Exactly the price quoted.`,
    hired: true,
  });
  for (const [index, [category, note]] of Object.entries(savedNotes).entries()) {
    const { id } = profiles.get(favouriteIn(town, category));
    await saveProfessional(daysAgo(12 + index * 9), seeker, id, { note });
  }
  await requestConnection(daysAgo(1), users.get(town.cast.asker), seeker.id);
}
