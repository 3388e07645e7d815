import accounting from './trades/accounting.js';
import alternativeHealth from './trades/alternative-health.js';
import applianceRepair from './trades/appliance-repair.js';
import architecture from './trades/architecture.js';
import beauty from './trades/beauty.js';
import bikeRepair from './trades/bike-repair.js';
import building from './trades/building.js';
import carRepair from './trades/car-repair.js';
import carpentry from './trades/carpentry.js';
import catering from './trades/catering.js';
import childcare from './trades/childcare.js';
import chimney from './trades/chimney.js';
import cleaning from './trades/cleaning.js';
import counselling from './trades/counselling.js';
import dentist from './trades/dentist.js';
import design from './trades/design.js';
import doctor from './trades/doctor.js';
import drivingLessons from './trades/driving-lessons.js';
import elderCare from './trades/elder-care.js';
import electrical from './trades/electrical.js';
import estateAgent from './trades/estate-agent.js';
import events from './trades/events.js';
import financialAdvice from './trades/financial-advice.js';
import flooring from './trades/flooring.js';
import florist from './trades/florist.js';
import funeral from './trades/funeral.js';
import gardening from './trades/gardening.js';
import glazing from './trades/glazing.js';
import hairdressing from './trades/hairdressing.js';
import handyman from './trades/handyman.js';
import heating from './trades/heating.js';
import itHelp from './trades/it-help.js';
import languageLessons from './trades/language-lessons.js';
import laundry from './trades/laundry.js';
import legal from './trades/legal.js';
import locksmith from './trades/locksmith.js';
import massage from './trades/massage.js';
import metalwork from './trades/metalwork.js';
import midwife from './trades/midwife.js';
import moving from './trades/moving.js';
import musicLessons from './trades/music-lessons.js';
import nutrition from './trades/nutrition.js';
import optician from './trades/optician.js';
import other from './trades/other.js';
import painting from './trades/painting.js';
import paving from './trades/paving.js';
import personalTraining from './trades/personal-training.js';
import pestControl from './trades/pest-control.js';
import petCare from './trades/pet-care.js';
import photography from './trades/photography.js';
import physiotherapy from './trades/physiotherapy.js';
import plastering from './trades/plastering.js';
import plumbing from './trades/plumbing.js';
import podiatry from './trades/podiatry.js';
import roofing from './trades/roofing.js';
import security from './trades/security.js';
import solar from './trades/solar.js';
import speechTherapy from './trades/speech-therapy.js';
import sportsCoaching from './trades/sports-coaching.js';
import tailoring from './trades/tailoring.js';
import tattoo from './trades/tattoo.js';
import tiling from './trades/tiling.js';
import translation from './trades/translation.js';
import tutoring from './trades/tutoring.js';
import upholstery from './trades/upholstery.js';
import vet from './trades/vet.js';
import wasteRemoval from './trades/waste-removal.js';
import yoga from './trades/yoga.js';

export { specialities } from './specialities.js';

/**
 * The everyday words for each category, in each language, as comma-separated lists:
 *
 * - sure: work and troubles that can hardly be another trade's
 * - clear: things that point to the category, unless something surer points elsewhere
 * - hints: words that only tip the balance
 *
 * Entries are dictionary forms: plurals, tenses, compounds and typos are worked out from them.
 * The words of a phrase match in any order with a few others between, "a|b c" stands for "a c"
 * and "b c", and "a_b" must stand together. What a trade is called is in trade-names.js.
 */
export const vocabulary = {
  accounting,
  'alternative-health': alternativeHealth,
  'appliance-repair': applianceRepair,
  architecture,
  beauty,
  'bike-repair': bikeRepair,
  building,
  'car-repair': carRepair,
  carpentry,
  catering,
  childcare,
  chimney,
  cleaning,
  counselling,
  dentist,
  design,
  doctor,
  'driving-lessons': drivingLessons,
  'elder-care': elderCare,
  electrical,
  'estate-agent': estateAgent,
  events,
  'financial-advice': financialAdvice,
  flooring,
  florist,
  funeral,
  gardening,
  glazing,
  hairdressing,
  handyman,
  heating,
  'it-help': itHelp,
  'language-lessons': languageLessons,
  laundry,
  legal,
  locksmith,
  massage,
  metalwork,
  midwife,
  moving,
  'music-lessons': musicLessons,
  nutrition,
  optician,
  other,
  painting,
  paving,
  'personal-training': personalTraining,
  'pest-control': pestControl,
  'pet-care': petCare,
  photography,
  physiotherapy,
  plastering,
  plumbing,
  podiatry,
  roofing,
  security,
  solar,
  'speech-therapy': speechTherapy,
  'sports-coaching': sportsCoaching,
  tailoring,
  tattoo,
  tiling,
  translation,
  tutoring,
  upholstery,
  vet,
  'waste-removal': wasteRemoval,
  yoga,
};
