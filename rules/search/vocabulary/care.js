const childcare = {
  en: {
    trade: `childcare, babysitter, babysitting, babysit, nanny, childminder, childminding, au pair,
      child care|minder, baby sitter`,
    clear: `daycare, creche, toddler, nursery, playgroup,
      look|watch|mind|care|sitter|supervise kid|child|children|baby|son|daughter|twins|toddler|newborn,
      school run|pickup|pick|collect, after school, date night,
      pick kid|child|children|son|daughter, day care, holiday club, little ones, year|month old,
      watch|look|mind|sitter boy|girl|newborn|infant, night nurse`,
    hints: `child, children, kid, baby, son, daughter, twins, infant, newborn, sitter, evening,
      nappy, diaper, bedtime, preschool, kindergarten`,
  },
  de: {
    trade: `kinderbetreuung, tagesmutter, tagesvater, kindermädchen, kinderfrau, babysitten,
      kindertagespflege, leihoma, erzieher, kinderhüten`,
    clear: `kita, krippe, kleinkind, hort, ferienbetreuung, nachmittagsbetreuung,
      kind|baby|sohn|tochter|zwillinge|kleine|kids aufpassen|passt|betreuen|betreuung|hüten|abholen,
      kindergarten|schule abholen|betreuung, kinderaufsicht, kitaplatz,
      jährige|jährigen aufpassen|betreuen|betreuung|passt`,
    hints: `kind, sohn, tochter, zwillinge, säugling, aufpassen, betreuung, betreuen, abends,
      windel`,
  },
};

const elderCare = {
  en: {
    trade: `caregiver, eldercare, elder|elderly|senior|home|respite|live-in|aged care,
      care worker|assistant`,
    clear: `carer, elderly, elder, senior, dementia, alzheimer, parkinson, frail, bedridden,
      housebound, companionship, companion, palliative, incontinence, respite, nurse, nursing,
      pensioner,
      care|look|help|support|company|visit|check|sit|alone mum|mom|mother|dad|father|parent|grandma|grandpa|grandmother|grandfather|granny|gran|nan|grandad,
      old|ageing|aging mum|mom|mother|dad|father|parent|people|person|relative,
      washing|bathing dressing, assisted living,
      mum|mom|mother|dad|father|parent|grandma|grandpa|gran manage|cope|fall|fell|bathing|dressing|shopping|meals|forgetful|confused,
      memory loss, daily visit`,
    hints: `mum, mom, mother, dad, father, parent, grandma, grandpa, grandmother, grandfather,
      granny, grandad, grandparent, care, caring, medication, wheelchair, lonely, disabled, ageing,
      aging, gran, forgetful`,
  },
  de: {
    trade: `seniorenbetreuung, altenpflege, altenpfleger, pflegedienst, pflegekraft, pfleger,
      pflegehilfe, alltagsbegleiter, alltagsbegleitung, alltagshilfe, seniorenhilfe`,
    clear: `senioren, demenz, dement, pflegebedürftig, pflegegrad, pflegestufe, pflegefall,
      bettlägerig, gebrechlich, verhinderungspflege, kurzzeitpflege, tagespflege, grundpflege,
      rentner, rollator, krankenpflege, häusliche|ambulante|stunden pflege|betreuung,
      mutter|vater|eltern|oma|opa|großmutter|großvater|mama|papa|angehörige pflege|pflegen|betreuung|betreuen|hilfe|kümmern|unterstützung|gesellschaft|allein|begleitung|alte,
      ältere menschen|dame|herr,
      mutter|vater|eltern|oma|opa gestürzt|einkaufen|waschen|anziehen|vergesslich|verwirrt|zurecht|versorgen|haushalt,
      pflegeheim`,
    hints: `mutter, vater, eltern, oma, opa, großmutter, großvater, großeltern, pflege, pflegen,
      betreuung, medikament, rollstuhl, einsam, angehörige, alltag, begleitung, vergesslich,
      betagt`,
  },
};

const petCare = {
  en: {
    trade: `petcare, petsitter, dogsitter, catsitter, dogwalker, groomer, pet care,
      dog|cat|pet sitter|sitting|walker|walking|trainer|groomer|grooming`,
    clear: `pet, dog, cat, puppy, pup, kitten, rabbit, hamster, parrot, horse, animal, kennel,
      cattery, doggy, labrador, poodle, spaniel, terrier, retriever, leash, bark, vet, aquarium,
      guinea pig,
      dog|cat|puppy|pet|rabbit walk|feed|train|training|look|watch|boarding|daycare|holiday|vacation,
      dog|cat|puppy|poodle haircut|hair|trim|nail|claw|bath|wash|class, walkies, bunny, budgie,
      tortoise, kitty, pooch, dachshund, collie, husky, bulldog, beagle`,
    hints: `feed, walk, groom, fur, claw, paw, boarding, bird, fish, litter, obedience, holiday`,
  },
  de: {
    trade: `tierbetreuung, tiersitter, hundesitter, katzensitter, hundetrainer, hundefriseur,
      hundeschule, hundesalon, tierpension, hundepension, katzenpension, gassiservice, tierpfleger`,
    clear: `hund, hündin, katze, kater, welpe, haustier, tier, gassi, kaninchen, meerschweinchen,
      wellensittich, papagei, pferd, fellpflege, bellen, leine, dackel, pudel, füttern,
      hund|katze|welpe|kater aufpassen|passt|ausführen|betreuung|urlaub|training|erziehung|baden|scheren,
      krallen|fell schneiden, vierbeiner, schäferhund, mieze, schildkröte, hund|katze haare`,
    hints: `fell, kralle, pfote, vogel, fische, hase, urlaub, spazieren`,
  },
};

export const care = { childcare, 'elder-care': elderCare, 'pet-care': petCare };
