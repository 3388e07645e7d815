// Choices of words that the phrases of several trades share.

const oneOf = (text) => text.trim().split(/\s+/).join('|');

export const en = {
  child: oneOf(`kid child children baby babies son daughter twins toddler newborn infant boy girl
    little_one year_old month_old grandchildren grandson granddaughter kiddo`),
  parent: oneOf(`mum mom mam mammy mother dad father parent grandma grandpa grandmother grandfather
    granny gran nan nana grandad granddad grandparent aunt uncle`),
  pet: oneOf(`dog cat puppy puppies pup kitten kitty pet rabbit bunny hamster guinea_pig parrot budgie
    horse pony tortoise ferret gerbil labrador poodle spaniel terrier retriever collie husky bulldog
    beagle dachshund cockapoo labradoodle pug greyhound lurcher shepherd pooch doggy hen chicken`),
  car: oneOf('car van vehicle truck motorbike motorcycle suv campervan jeep'),
  bike: oneOf('bike bicycle ebike pushbike cycle mtb brompton'),
  appliance: oneOf(`washing_machine washer dishwasher dryer drier tumble fridge freezer refrigerator
    oven cooker hob microwave appliance`),
  furniture:
    oneOf(`furniture sofa couch settee armchair chair table bed wardrobe dresser cabinet desk
    sideboard drawers bookcase stool mattress`),
  clothes: oneOf(`dress suit trousers pants jeans jacket coat skirt shirt blouse gown clothes blazer
    tuxedo jumper sweater uniform costume waistcoat outfit garment sari`),
  room: oneOf(
    'room bedroom lounge hallway hall landing nursery kitchen bathroom house flat apartment',
  ),
  limb: oneOf(`my_back his_back her_back lower_back upper_back neck shoulder knee hip ankle elbow wrist joint leg arm spine hamstring calf groin
    thigh muscle`),
  hurts: oneOf('pain painful hurt ache achy sore killing agony throbbing'),
  occasion:
    oneOf(`wedding party birthday anniversary christening communion reception celebration event
    funeral wake engagement graduation 18th 21st 30th 40th 50th 60th 70th 80th hen_do stag_do gala`),
  lesson: oneOf('lesson class course teacher teach learn instructor coach tuition tutor beginner'),
  language: oneOf(`spanish french german italian portuguese polish russian ukrainian arabic chinese
    mandarin cantonese japanese korean dutch swedish norwegian danish greek turkish hindi urdu irish
    welsh romanian czech hungarian hebrew farsi persian vietnamese croatian`),
  paper:
    oneOf(`certificate document contract diploma transcript paperwork letter manual papers report
    records website cv degree`),
};

export const de = {
  child: oneOf(`kind kinder baby sohn söhne tochter töchter zwillinge kleine kids kleinkind säugling
    junge mädchen enkel jährige zweijährige dreijährige vierjährige fünfjährige sechsjährige nachwuchs`),
  parent:
    oneOf(`mutter vater eltern oma opa großmutter großvater großeltern mama papa omi mutti tante
    onkel schwiegermutter schwiegervater angehörige`),
  pet: oneOf(`hund hündin katze kater kätzchen welpe haustier tier kaninchen hase hamster meerschweinchen
    wellensittich papagei pferd stute schildkröte dackel pudel labrador schäferhund mops terrier
    retriever vierbeiner mieze hühner`),
  car: oneOf('auto wagen pkw fahrzeug karre motorrad wohnmobil'),
  bike: oneOf('fahrrad rad ebike pedelec rennrad mountainbike lastenrad velo drahtesel bike'),
  appliance: oneOf(`waschmaschine spülmaschine geschirrspüler trockner kühlschrank gefrierschrank
    gefriertruhe backofen herd kochfeld mikrowelle`),
  furniture: oneOf(`möbel sofa couch sessel stuhl tisch bett schrank kommode regal kleiderschrank
    schreibtisch esstisch matratze schrankwand eckbank`),
  clothes: oneOf(`kleid anzug hose jeans jacke mantel rock hemd bluse sakko kleidung brautkleid
    abendkleid hochzeitskleid pullover kostüm dirndl lederjacke smoking klamotten`),
  room: oneOf('zimmer wohnzimmer schlafzimmer kinderzimmer flur küche bad wohnung haus raum'),
  limb: oneOf(`rücken nacken schulter knie hüfte knöchel ellbogen ellenbogen handgelenk gelenk bein arm
    kreuz wade oberschenkel leiste muskel`),
  hurts: oneOf('schmerz schmerzen weh wehtun zwickt sticht pocht'),
  occasion: oneOf(`hochzeit party geburtstag feier fest taufe kommunion konfirmation jubiläum event
    firmenfeier weihnachtsfeier sommerfest trauung empfang veranstaltung einschulung`),
  lesson: oneOf('unterricht stunde kurs lehrer lernen beibringen trainer training anfänger schule'),
  language:
    oneOf(`spanisch französisch italienisch portugiesisch polnisch russisch ukrainisch arabisch
    chinesisch japanisch koreanisch niederländisch schwedisch norwegisch dänisch griechisch türkisch
    rumänisch tschechisch ungarisch kroatisch persisch hebräisch vietnamesisch`),
  paper:
    oneOf(`urkunde geburtsurkunde heiratsurkunde zeugnis dokument vertrag unterlagen papiere brief
    text diplom anleitung führerschein webseite`),
};
