// Weighs the readings of one address against each other.
import { overlap } from './name-spans.js';
import { builtUpKm, isWithin } from './place.js';

// "Springfield, IL" narrows: a namesake that explains this much less is no longer offered.
const NARROWING_POINTS = 3.5;

const leavesOut = (reading, { start }) => !reading.explained.includes(start);

// With a comma between them, the town follows its district: "Oakland, Pittsburgh".
function orderPoints(words, span, other) {
  const between = words.slice(Math.min(span.end, other.end) - 1, Math.max(span.start, other.start));
  return other.name && between.some(({ endsPart }) => endsPart)
    ? Math.sign(span.start - other.start)
    : 0;
}

// Of "Frankfurt-Sachsenhausen", a village that happens to be near the user must not win.
export function withRivals(readings, words, ranking) {
  const standingOf = ({ place, points: gained }) =>
    place.weight + gained + ranking.countryPoints(place.region);
  const leaders = new Map();
  for (const reading of readings) {
    const leader = leaders.get(reading.span);
    if (!leader || standingOf(reading) > standingOf(leader)) leaders.set(reading.span, reading);
  }
  const rivals = [...leaders.values()].filter(({ span }) => span.doubts === 0 && !span.isFiller);
  return readings
    .filter((reading) => reading.points > leaders.get(reading.span).points - NARROWING_POINTS)
    .map((reading) => {
      const ignored = rivals.filter(
        ({ span, place }) =>
          !overlap(span, reading.span) &&
          leavesOut(reading, span) &&
          !isWithin(place, reading.place, builtUpKm(place.weight)),
      );
      const lead =
        Math.max(
          -Infinity,
          ...ignored.map(
            (rival) => standingOf(rival) + orderPoints(words, rival.span, reading.span),
          ),
        ) - standingOf(reading);
      return {
        ...reading,
        standing: standingOf(reading),
        isContested: lead > -1,
        points: reading.points - Math.max(0, lead),
      };
    });
}

// What the best reading took for a county, or left aside as a street, is no town of its own.
export function worthOffering(readings) {
  const best = readings.reduce((a, b) => (b.standing > a.standing ? b : a), readings[0]);
  return readings.filter(({ span, place, standing }) => {
    if (standing > best.standing - NARROWING_POINTS || span === best.span) return true;
    if (best.town && place.id === best.town.id) return true;
    const isAside = span.isFiller || span.isStreet || span.isMistyped || !span.name;
    return (
      !isAside &&
      (leavesOut(best, span) || (overlap(span, best.span) && span.name[0].namesLargeTown))
    );
  });
}

export const isGuess = ({ span, town }) =>
  Boolean(span.isMistyped || span.isStreet || (span.isFiller && !town));

// "Smallville, Texas", where the only Smallville is in Kansas.
export function isContradicted({ span, place, explained, isContested }, words, postcodes) {
  const namesOtherRegion = ({ word, closes, isFiller, inStreet }, at) =>
    at >= span.end &&
    closes &&
    !isFiller &&
    !inStreet &&
    !explained.includes(at) &&
    place.region.country.regionKeys.has(word);
  return isContested || postcodes.some(({ isFull }) => isFull) || words.some(namesOtherRegion);
}
