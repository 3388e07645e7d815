import { de, en } from './choices.js';

const childcare = {
  en: {
    sure: `babysit, daycare, day_care, creche, playgroup, school_run, date_night, holiday_club, afterschool,
      after_school, night_nurse, minder, look_after|watch|mind|care|sitter|supervise|sit ${en.child},
      pick|collect|pickup|drop ${en.child} school|nursery|preschool|kindergarten, nursery place`,
    clear: `nursery, preschool, montessori, pick|collect ${en.child}`,
    hints: `child, children, kid, baby, toddler, twins, infant, sitter, nappy, bedtime, kindergarten`,
  },
  de: {
    sure: `babysitten, kita, krippe, hort, ferienbetreuung, nachmittagsbetreuung, kitaplatz, kinderhüten,
      kinderaufsicht, ${de.child} aufpassen|passt|betreuen|betreuung|hüten|beaufsichtigen|kümmern,
      kindergarten|schule|kita abholen|holt|betreuung`,
    clear: `${de.child} abholen, kindergarten`,
    hints: `kind, kleinkind, zwillinge, aufpassen, betreuung, betreuen, windel`,
  },
};

const elderCare = {
  en: {
    sure: `dementia, alzheimer, frail, bedridden, housebound, companionship, palliative, respite, live-in,
      assisted_living, nursing_home, care_home, meals_on_wheels,
      care|look_after|support|company|visit|check|sit|alone|lonely|overnight|companion|stay ${en.parent},
      ${en.parent}|elderly manage|cope|fall|fell|bathing|washing|washed|dressing|dressed|showering|shopping|meals|forgetful|confused|medication|tablets|pills|wander|own`,
    clear: `elderly, elder, senior, parkinson, companion, incontinence, nurse, nursing, pensioner, memory_loss,
      old|ageing|aging|help ${en.parent}|relative, washing|bathing dressing`,
    hints: `${en.parent}, care, caring, medication, wheelchair, lonely, disabled, ageing, aging, forgetful`,
  },
  de: {
    sure: `demenz, dement, pflegebedürftig, pflegegrad, pflegestufe, pflegefall, bettlägerig, gebrechlich,
      verhinderungspflege, kurzzeitpflege, tagespflege, grundpflege, krankenpflege, pflegeheim, alltagsbegleitung,
      häusliche|ambulante|24 pflege|betreuung,
      ${de.parent} pflege|pflegen|betreuung|betreuen|kümmern|unterstützung|gesellschaft|allein|begleitung|begleiten|einsam|schaut,
      ${de.parent} gestürzt|einkaufen|waschen|anziehen|duschen|vergesslich|verwirrt|zurecht|versorgen|tabletten|medikamente|alltag|körperpflege`,
    clear: `senioren, rentner, rollator, ältere menschen|dame|herr, ${de.parent} hilfe|betagt|haushalt`,
    hints: `${de.parent}, pflege, pflegen, betreuung, medikament, rollstuhl, einsam, alltag, vergesslich`,
  },
};

const petCare = {
  en: {
    sure: `walkies, obedience, doggy_daycare, pet_sitting, dog_walking,
      ${en.pet}|fish walk|feed|fed|train|look_after|watch|mind|sit|boarding|board|daycare|holiday|vacation|away|stay,
      ${en.pet} haircut|groom|trim|clip|nail|claw|bath|wash|class|matted|bark|pull|lead|leash|recall|behaviour|behavior|jump|aggressive|chew|fur|coat`,
    clear: `${en.pet.replace('|hen|chicken', '').replace('|shepherd', '')}, animal, kennel, leash, bark`,
    hints: `feed, walk, groom, fur, claw, paw, boarding, bird, fish, litter, aquarium`,
  },
  de: {
    sure: `gassi, fellpflege, welpenschule, leinenführigkeit, hundebetreuung, katzenbetreuung, huta,
      ${de.pet}|fische aufpassen|passt|ausführen|betreuung|betreuen|urlaub|füttern|versorgen|kümmern|spazieren|unterbringen|verreist,
      ${de.pet} training|erziehung|erziehen|baden|scheren|geschoren|trimmen|bellt|leine|verfilzt|krallen|hört|stubenrein|haare|fell`,
    clear: `${de.pet}, bellen, leine, füttern`,
    hints: `fell, kralle, pfote, vogel, fische, spazieren`,
  },
};

const vet = {
  en: {
    sure: `neuter, spay, castrate, deworm, worming, microchip, euthanasia, rabies, put_to_sleep, kennel_cough,
      ${en.pet}|animal|bird sick|ill|unwell|vomit|throw_up|threw|limp|lame|diarrhoea|diarrhea|eating|ate|swallow|bleed|blood|lump|injured|injury|wound|hurt|pain|cough|sneeze|lethargic|infection|infected|swollen|seizure|poison,
      ${en.pet}|animal|bird vaccine|vaccination|vaccinate|jab|shots|booster|checkup|surgery|operation|put_down|fleas|tick|worms|itch|scratching|ear|eye|teeth|tooth|dental|colic|breathing|drinking|weight|pee|hit|bitten|stung|rash|xray|doctor|food|arthritis|pregnant`,
  },
  de: {
    sure: `kastrieren, kastration, entwurmen, wurmkur, einschläfern, chippen, tollwut, heimtierausweis,
      ${de.pet}|vogel krank|erbricht|erbrechen|kotzt|übergibt|humpelt|lahmt|hinkt|durchfall|frisst|fressen|gefressen|verschluckt|blutet|blut|knoten|verletzt|wunde|schmerzen|hustet|niest|apathisch|schlapp|entzündet|geschwollen|vergiftet|fieber,
      ${de.pet}|vogel impfen|impfung|untersuchen|untersuchung|op|operation|operieren|flöhe|zecke|würmer|juckt|kratzt|ohr|auge|zahn|zahnstein|kolik|atmet|trinkt|sterilisieren|gebissen|angefahren|arzt|röntgen|trächtig`,
  },
};

export const care = {
  childcare,
  'elder-care': elderCare,
  'pet-care': petCare,
  vet,
};
