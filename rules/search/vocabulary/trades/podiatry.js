import { de, en } from '../choices.js';

export default {
  en: {
    sure: `ingrown, ingrowing, verruca, verrucae, bunion, callus, calluses, corns, orthotics,
      insole, athletes_foot, hammer_toe, flat_feet, fallen_arches, cracked_heels, hard_skin,
      fungal|fungus|thick|yellow|infected nail|toenail,
      foot|feet|toe|heel|sole|arch ${en.hurts}|wart|corn|diabetic|diabetes|blister|fungus|skin,
      toenail cut|trim|${en.hurts}, toenails, toe_nail, big_toe, little_toe, plantar_fasciitis,
      heel_pain, heel_spur, gait, chilblain, metatarsal, arch_support, ball foot,
      heels cracked|dry|split, feet smell|smelly|sweaty|itchy|dry|burning|checked|look|numb,
      reach feet|toenails, nail growing|digging skin|toe|into, shoes rub|rubbing|pinch`,
    clear: `toenail, toe, feet, foot, plantar, fasciitis, corn, wart`,
    hints: `heel, arch, blister`,
  },
  de: {
    sure: `hühnerauge, hornhaut, nagelpilz, fußpilz, eingewachsen, dornwarze, hallux, schrunden,
      nagelspange, fußnagel|zehennagel|nagel eingewachsen|verdickt|pilz|entzündet,
      fußnagel|zehennagel schneiden,
      fuß|zeh|ferse|fußsohle ${de.hurts}|warze|diabetes|diabetiker|diabetisch|rissig|druckstelle,
      fußnägel, zehennägel, hammerzeh, ballenzeh, senkfuß, spreizfuß, knickfuß, fußschmerzen,
      fersenschmerzen, schweißfüße, hornhautentfernung, medizinische_fußpflege,
      füße diabetes|diabetiker|pflegen|rissig|brennen, nagel wächst fleisch|ein,
      fersen rissig|trocken|eingerissen`,
    clear: `fußnagel, zehennagel, zeh, fuß, einlagen, warze, fersensporn, plattfüße, fußsohle`,
    hints: `ferse, blase`,
  },
};
