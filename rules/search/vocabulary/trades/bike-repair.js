import { de, en } from '../choices.js';

export default {
  en: {
    sure: `${en.bike.replace('|cycle', '')}, derailleur, inner_tube, handlebar, bottom_bracket,
      groupset, spokes,
      ${en.bike} puncture|tyre|tire|brake|gear|chain|wheel|service|battery|motor|pedal|fix|repair|
        flat|fork|light|frame, chain slip|off|snap|skip|gear|rusty, buckled|true wheel,
      cycle work|commute wheel|puncture|brakes|gears, back_wheel, rear_wheel,
      front_wheel wobble|buckled|bent, headset bike, mudguard, freewheel, chainring,
      disc_brakes bike, road_bike, mountain_bike, stabilisers, tubeless, tune-up bike, big_ring,
      gears shift|index|indexing|skip|skipping|jump ring|chain|pedal|hybrid|cog, cog`,
    clear: `pedal, saddle, shimano, puncture, crank, cycling, scooter, cassette`,
    hints: `chain, gear, wheel, cycle`,
  },
  de: {
    sure: `${de.bike.replace('|rad|', '|')}, gangschaltung, kettenschaltung, nabenschaltung,
      speiche, tretlager, fahrradkette, fahrradreifen, schaltwerk, kinderrad, hollandrad,
      gravelbike, dynamo,
      ${de.bike} platten|platt|reifen|bremse|kette|schaltung|inspektion|akku|schlauch|licht|acht|
        reparieren|motor|wartung, kette springt|gerissen|rutscht|abgesprungen,
      acht|achter|eiert hinterrad|vorderrad|felge, fahrradinspektion, fahrradbremse,
      fahrradschlauch, fahrradlicht, felgenbremse, rücktritt, federgabel, schutzblech,
      gepäckträger, kettenblatt, umwerfer, bowdenzug, einspeichen, zentrieren, damenrad,
      herrenrad, trekkingrad, klapprad, faltrad,
      rad fit|frühling|check|flott|überholen|fahrtüchtig`,
    clear: `rad, schaltung, lenker, sattel, pedal, hinterrad, vorderrad, e-scooter, plattfuß`,
    hints: `kette, platten, schlauch, ritzel, radeln, treten, schalten, radtour`,
  },
};
