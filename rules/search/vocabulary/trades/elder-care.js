import { de, en } from '../choices.js';

export default {
  en: {
    sure: `dementia, alzheimer, frail, bedridden, housebound, companionship, palliative, respite,
      live-in, assisted_living, nursing_home, care_home, meals_on_wheels,
      care|look_after|support|company|visit|check|sit|alone|lonely|overnight|companion|
        stay ${en.parent},
      ${en.parent}|elderly manage|cope|fall|fell|bathing|washing|washed|dressing|dressed|
        showering|shopping|meals|forgetful|confused|medication|tablets|pills|wander|own,
      ${en.parent} hospital|discharged|left|bed|toilet|hoist|frail|mobility|needs_help|
        independent|home|errands|appointments|lunch|pop_in|drop_in|chat|memory|forget|eye|safe|
        unsteady|stroke,
      80|82|85|86|87|88|89|90|91|92|93|95|eighties|nineties|80s|90s help|care|alone|shopping|
        meals|company, pop_in, personal_care, sitting_service, end_of_life, hoist, commode,
      zimmer_frame, carers, old_age, older person|people|lady|gentleman|relative|neighbour,
      wife|husband care|caring break|dementia|full-time|bed,
      ${en.parent} getting_up|get_up|dressed|washed|hand morning|mornings|dressed|bed|up,
      ${en.parent} getting_up|getting_dressed|get_dressed`,
    clear: `elderly, elder, senior, parkinson, companion, incontinence, nurse, nursing, pensioner,
      memory_loss, washing|bathing dressing, old|ageing|aging ${en.parent}|relative`,
    hints: `${en.parent}, care, caring, medication, wheelchair, lonely, disabled, ageing, aging,
      forgetful, alone, errands, unsteady, hospital, shopping, meals, independent, widowed,
      bathing, falls`,
  },
  de: {
    sure: `demenz, dement, pflegebedürftig, pflegegrad, pflegestufe, pflegefall, bettlägerig,
      gebrechlich, verhinderungspflege, kurzzeitpflege, tagespflege, grundpflege, krankenpflege,
      pflegeheim, alltagsbegleitung, häusliche|ambulante|24 pflege|betreuung,
      ${de.parent} pflege|pflegen|betreuung|betreuen|kümmern|unterstützung|gesellschaft|allein|
        begleitung|begleiten|einsam|schaut,
      ${de.parent} gestürzt|einkaufen|waschen|anziehen|duschen|vergesslich|verwirrt|zurecht|
        versorgen|tabletten|medikamente|alltag|körperpflege,
      ${de.parent} spazieren|spazierengehen|vorlesen|besuchen|krankenhaus|sturz|toilette|
        aufstehen|kochen|arztbesuche|zuhause|daheim|nachts|vergisst|unterstützen|schafft,
      80|82|85|86|87|88|89|90|91|92|93|95 hilfe|pflege|allein|betreuung|unterstützung, pflegebett,
      pflegekasse, pflegende, kompressionsstrümpfe, essen_auf_rädern, hausnotruf,
      gesellschafterin, seniorin, hochbetagt, mann|frau pflege|pflegen entlastung|zuhause|allein`,
    clear: `senioren, rentner, rollator, ältere menschen|dame|herr,
      ${de.parent} hilfe|betagt|haushalt`,
    hints: `${de.parent}, pflege, pflegen, betreuung, medikament, rollstuhl, einsam, alltag,
      vergesslich, allein, einkaufen, gestürzt, krankenhaus, entlastung, gesellschaft`,
  },
};
