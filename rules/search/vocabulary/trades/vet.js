import { de, en } from '../choices.js';

export default {
  en: {
    sure: `neuter, spay, castrate, deworm, worming, microchip, euthanasia, rabies, put_to_sleep,
      kennel_cough,
      ${en.pet}|animal|bird sick|ill|unwell|vomit|throw_up|threw|limp|lame|diarrhoea|diarrhea|
        eating|ate|swallow|bleed|blood|lump|injured|injury|wound|hurt|pain|cough|sneeze|lethargic|
        infection|infected|swollen|seizure|poison,
      ${en.pet}|animal|bird vaccine|vaccination|vaccinate|jab|shots|booster|checkup|surgery|
        operation|put_down|fleas|tick|worms|itch|scratching|ear|eye|teeth|tooth|dental|colic|
        breathing|drinking|weight|pee|hit|bitten|stung|rash|xray|doctor|food|arthritis|pregnant,
      ${en.pet}|animal|bird chocolate|grapes|toxic|suffering|dying|collapsed|fit|shaking|
        trembling|panting|wheezing|drooling|paw|leg|tail|skin|bald|sore|abscess|bloated|stomach|
        tummy|constipated|urinate|weeing|thirsty|hiding|listless|poorly|fight|run_over|stitches|
        medication|tablets|chipped|snip|spayed|scan|cancer|tumour|diabetes|kidney|blind|deaf|
        breath|weepy|runny|mites|allergy|heat|passport|check-up|cut|thorn,
      ${en.pet} off_food|off_his|off_her, not_himself, not_herself,
      ${en.pet}|bird strange|odd|weird|wrong|funny|floppy|weak|fluffed|whimper|yelp|crying|lump|
        gunky|discharge`,
  },
  de: {
    sure: `kastrieren, kastration, entwurmen, wurmkur, einschläfern, chippen, tollwut,
      heimtierausweis,
      ${de.pet}|vogel krank|erbricht|erbrechen|kotzt|übergibt|humpelt|lahmt|hinkt|durchfall|
        frisst|fressen|gefressen|verschluckt|blutet|blut|knoten|verletzt|wunde|schmerzen|hustet|
        niest|apathisch|schlapp|entzündet|geschwollen|vergiftet|fieber,
      ${de.pet}|vogel impfen|impfung|untersuchen|untersuchung|op|operation|operieren|flöhe|zecke|
        würmer|juckt|kratzt|ohr|auge|zahn|zahnstein|kolik|atmet|trinkt|sterilisieren|gebissen|
        angefahren|arzt|röntgen|trächtig,
      ${de.pet}|vogel schokolade|gift|giftköder|leidet|erlösen|zittert|hechelt|krampft|speichelt|
        pfote|bein|schwanz|haut|kahl|beule|geschwulst|tumor|bauch|verstopfung|pinkelt|urin|
        abgenommen|dünn|versteckt|tränt|tränende|milben|allergie|läufig|mundgeruch|tabletten|
        spritze|niere|husten|schnupfen|würgt|bewegt|kastriert,
      ${de.pet}|vogel aufgeplustert|teilnahmslos|komisch|schlecht|zusammengebrochen|matt`,
  },
};
