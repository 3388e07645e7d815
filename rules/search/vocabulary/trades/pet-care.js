import { de, en } from '../choices.js';

export default {
  en: {
    sure: `walkies, obedience, doggy_daycare, pet_sitting, dog_walking,
      ${en.pet}|fish walk|feed|fed|train|look_after|watch|mind|sit|boarding|board|daycare|holiday|
        vacation|away|stay,
      ${en.pet} haircut|groom|trim|clip|nail|claw|bath|wash|class|matted|bark|pull|lead|leash|
        recall|behaviour|behavior|jump|aggressive|chew|fur|coat, house_sit, housesitter,
      dog_grooming, doggy_day, puppy_class,
      ${en.pet} lunchtime|midday|exercise|alone|company|lonely|overnight|weekend|fortnight|pop_in|
        work|shed|moult|shampoo|smell|scruffy|shave|wee|toilet|housetrain|listen|bite|growl|nip|
        socialise|anxious|destroy|manners|commands|sit, litter_tray, mucking_out, hooves`,
    clear: `${en.pet.replace('|hen|chicken', '').replace('|shepherd', '')}, animal, kennel, leash,
      bark`,
    hints: `feed, walk, groom, fur, claw, paw, boarding, bird, fish, litter, aquarium`,
  },
  de: {
    sure: `gassi, fellpflege, welpenschule, leinenführigkeit, hundebetreuung, katzenbetreuung,
      huta,
      ${de.pet}|fische aufpassen|passt|ausführen|betreuung|betreuen|urlaub|füttern|versorgen|
        kümmern|spazieren|unterbringen|verreist,
      ${de.pet} training|erziehung|erziehen|baden|scheren|geschoren|trimmen|bellt|leine|verfilzt|
        krallen|hört|stubenrein|haare|fell, gassigehen, gassigeher, hundetagesstätte,
      hundeerziehung, hundetraining, urlaubsbetreuung ${de.pet},
      ${de.pet} mittags|tagsüber|allein|auslauf|wochenende|nimmt|nehmen|hüten|pension|rausgehen|
        runde|bürsten|waschen|springt|knurrt|beißt|gehorcht|kommandos|abrufen|ängstlich,
      katzenklo, hufe, ausmisten stall|pferd`,
    clear: `${de.pet}, bellen, leine, füttern`,
    hints: `fell, kralle, pfote, vogel, fische`,
  },
};
