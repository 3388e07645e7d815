import { de, en } from '../choices.js';

const sports = `swim|swimming|tennis|golf|dance|dancing|ballet|salsa|tango|waltz|ballroom|
  football|soccer|rugby|cricket|basketball|badminton|squash|padel|hockey|boxing|kickboxing|karate|
  judo|taekwondo|gymnastics|ski|skiing|snowboard|surf|surfing|sailing|climbing|skating|riding|
  archery|volleyball|athletics|rowing`;

const germanSports = `schwimmen|tennis|golf|tanzen|tanz|ballett|salsa|tango|walzer|discofox|
  fußball|handball|basketball|badminton|tischtennis|boxen|kickboxen|karate|judo|turnen|ski|
  skifahren|snowboard|surfen|segeln|klettern|eislaufen|reiten|kraulen|volleyball`;

export default {
  en: {
    sure: `backhand, forehand, front_crawl, breaststroke, backstroke, first_dance, martial_arts,
      self_defence, self_defense, jiu_jitsu, horse_riding, goalkeeper, choreography,
      ${sports}|fencing ${en.lesson}|coaching|technique|improve|training|trainer,
      golf swing|handicap|putting, tennis serve, ride bike|horse learn|teach, learn_to_swim,
      water_confidence, afraid|scared|fear water swim|pool, armbands,
      stroke technique|improve swim|swimming, freestyle, hip_hop, hip-hop, street_dance,
      tap_dance, breakdance, irish_dancing, line_dancing, jive, foxtrot, bachata, two_left_feet,
      batting, bowling cricket, free_kick, dribbling, penalty kicks, goalkeeping, table_tennis,
      pickleball, muay_thai, kung_fu, krav_maga, mma, skateboard, kayak, scuba, dressage,
      showjumping, slice golf|drive, second_serve, my_serve, trials football|soccer|team, chess,
      scared|afraid|frightened|nervous|confident water learn|son|daughter|child|kid`,
    clear: `${sports.replace('|riding', '').replace('|rowing', '')}`,
    hints: `coach, sport, lesson, instructor, pool, serve, swing, technique, team, match, court,
      pitch, club, racket, stroke, lengths`,
  },
  de: {
    sure: `seepferdchen, schwimmkurs, tanzkurs, hochzeitstanz, eröffnungstanz, rückhand, vorhand,
      kampfsport, selbstverteidigung, reitstunde, reitunterricht, platzreife, torwarttraining,
      brustschwimmen, ${germanSports} ${de.lesson}|technik|verbessern|trainieren,
      schwimmunterricht, schwimmabzeichen, freischwimmer, nichtschwimmer, wassergewöhnung,
      angst wasser, tanzstunde, tanzunterricht, paartanz, standardtanz, foxtrott, hiphop,
      breakdance, linke_füße, golfschwung, handicap, fußballtraining, dribbeln, schusstechnik,
      voltigieren, dressur, reitschule, skikurs, tauchen, skateboard, taekwondo, leichtathletik,
      schach`,
    clear: `${germanSports}, aufschlag, abschlag`,
    hints: `trainer, sport, kurs, verein, mannschaft, platz, schläger, technik`,
  },
};
