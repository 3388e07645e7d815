import { building } from './building.js';
import { care } from './care.js';
import { errands } from './errands.js';
import { expertise } from './expertise.js';
import { health } from './health.js';
import { household } from './household.js';
import { renovation } from './renovation.js';
import { wellbeing } from './wellbeing.js';

/** By category: one professional for each bio, their services, and what the first `also` does. */
export const commonTrades = { ...building, ...household, ...care, ...wellbeing, ...expertise };

/** Trades with only one or two people in town. */
export const rarerTrades = { ...renovation, ...errands, ...health };

export const trades = { ...commonTrades, ...rarerTrades };

// Praise that fits any trade, for professionals with more clients than there are stories.
export const generalPraise = [
  'My sister put me on to @ three years ago and I have not gone to anyone else since.',
  '@ answers the phone, turns up when promised and charges what was agreed. Rarer than it should be.',
  'Told me honestly that I did not need the dearer option. That is why I keep going back to @.',
  'Half our road uses @ at this stage, and I have yet to hear a bad word.',
  'I asked an awful lot of questions and @ answered every one without making me feel silly.',
  'Had to move the appointment twice because of a sick child and @ could not have been nicer about it.',
  'We were new to the area and knew nobody. @ was the first name we were given, and a good one.',
  'Not the cheapest quote we got, but the only one that spelled everything out. No regrets about choosing @.',
  '@ checked in a week later to ask if all was still well. Who does that any more?',
  'Booked @ for my mother, who is hard to impress. She has since told the whole bridge club.',
];

export const afterthoughts = [
  'Would book again in the morning.',
  'The bill matched the quote to the euro.',
  'Lovely to deal with.',
  'Book ahead, the diary fills up.',
  'Replies to messages the same day.',
  'I have already passed the name to two neighbours.',
  'Worth every cent.',
  'Bang on time, too.',
  'Only gripe is the wait for a slot, which tells you something.',
  'No fuss and no upselling.',
  'Tell them I sent you.',
  'Very fair on price.',
  'Could not recommend more highly.',
  'A real find 🙌',
];

export const workingHabits = [
  'Message me here and I will usually reply the same day.',
  'You get a clear price before anything starts.',
  'Evening and Saturday appointments are no problem.',
  'Most of my work comes from people telling their friends.',
  'Fully insured, and happy to give references.',
  'Not sure what you need? Ask, advice is free.',
];
