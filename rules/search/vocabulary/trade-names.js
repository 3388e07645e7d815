const list = (text) => text.split(',').map((name) => name.trim());
const names = (en, de) => ({ en: list(en), de: list(de) });

/** What each trade, and one who does it, is called. Pickers and search both go by these. */
// prettier-ignore
export const tradeNames = {
  plumbing: names(
    'plumber, plumbing, pipefitter, drainage engineer, drain cleaner, drain cleaning, bathroom fitter, bathroom installer',
    'Klempner, Klempnerei, Sanitär, Installateur, Sanitärinstallateur, Flaschner, Rohrreinigung, Rohrreiniger, Kanalreinigung, Anlagenmechaniker, Badbauer'),
  electrical: names(
    'electrician, electrical, electrics, sparky, sparkie',
    'Elektriker, Elektrik, Elektroinstallateur, Elektroinstallation, Elektroniker, Elektrotechnik, Elektromeister, Elektrofirma, Elektrobetrieb'),
  heating: names(
    'heating engineer, heating, HVAC, gas engineer, gas fitter, gas man, boiler engineer, boiler technician, air conditioning',
    'Heizungsbauer, Heizung, Heizungsbau, Heizungsmonteur, Heizungsinstallateur, Heizungstechniker, Klimatechniker, Kältetechniker, Gasinstallateur'),
  carpentry: names(
    'carpenter, carpentry, joiner, joinery, cabinetmaker, cabinet maker, woodworker, chippy, chippie, kitchen fitter, kitchen installer, furniture maker',
    'Tischler, Tischlerei, Schreiner, Schreinerei, Zimmerer, Zimmermann, Zimmerei, Möbelbauer, Küchenbauer, Küchenmonteur, Treppenbauer'),
  painting: names(
    'painter, decorator, painting, decorating, paperhanger',
    'Maler, Malerarbeiten, Malermeister, Malerbetrieb, Malerfirma, Anstreicher, Lackierer, Tapezierer'),
  roofing: names(
    'roofer, roofing, thatcher, slater',
    'Dachdecker, Dachdeckerei, Dacharbeiten, Bedachung, Spengler, Dachklempner'),
  locksmith: names(
    'locksmith, key cutting',
    'Schlüsseldienst, Schlüsselnotdienst, Aufsperrdienst, Schlüsselservice'),
  solar: names(
    'solar installer, solar, solar power, solar panels, photovoltaics',
    'Solarteur, Solaranlage, Photovoltaik, Fotovoltaik, Solartechnik, Solarfirma'),
  chimney: names(
    'chimney sweep, stove fitter, stove installer',
    'Schornsteinfeger, Kaminkehrer, Kaminfeger, Rauchfangkehrer, Ofenbauer, Ofensetzer, Kaminbauer, Schlotfeger'),
  building: names(
    'builder, building work, building contractor, general contractor, construction company, bricklayer, bricklaying, brickie, stonemason, mason, scaffolder, scaffolding, groundworker',
    'Baufirma, Bauarbeiten, Bauunternehmen, Bauunternehmer, Maurer, Maurerarbeiten, Betonbauer, Steinmetz, Gerüstbau, Gerüstbauer, Tiefbau, Generalunternehmer'),
  plastering: names(
    'plasterer, plastering, renderer, drywaller, dryliner, drylining',
    'Verputzer, Stuckateur, Stukkateur, Gipser, Trockenbau, Trockenbauer, Putzarbeiten'),
  tiling: names('tiler, tiling, tile setter', 'Fliesenleger, Fliesenarbeiten, Plattenleger, Mosaikleger'),
  flooring: names(
    'floor fitter, flooring, floor layer, floor sander, carpet fitter, carpet layer',
    'Bodenleger, Bodenbeläge, Parkettleger, Teppichleger, Estrichleger, Fußbodenleger'),
  glazing: names(
    'glazier, glazing, window fitter, window installer, window company',
    'Glaser, Glaserei, Fensterbauer, Fensterbau, Fenstermonteur, Rollladenbauer'),
  metalwork: names(
    'metalworker, metalwork, welder, welding, blacksmith, fabricator, ironwork',
    'Metallbauer, Metallbau, Schlosser, Schlosserei, Schweißer, Schmied, Kunstschmied, Stahlbau'),
  paving: names(
    'paving, paver, fencing, fencer, fencing contractor, driveway company',
    'Pflasterer, Pflasterarbeiten, Pflasterbau, Steinsetzer, Zaunbauer, Zaunbau, Wegebau, Terrassenbau'),
  architecture: names(
    'architect, architecture, structural engineer, surveyor, interior designer, interior design, draughtsman, energy assessor',
    'Architekt, Architektur, Architekturbüro, Statiker, Statik, Bauingenieur, Baugutachter, Bausachverständiger, Vermesser, Innenarchitekt, Bauzeichner, Energieberater, Einrichtungsberater'),
  handyman: names(
    'handyman, handywoman, handyperson, handy man, odd jobs, caretaker, furniture assembly',
    'Handwerker, Hausmeister, Hausmeisterservice, Allrounder, Heimwerker, Kleinreparaturen, Montageservice, Möbelmontage'),
  cleaning: names(
    'cleaner, cleaning, cleaning lady, housekeeper, housekeeping, maid, window cleaner, carpet cleaner',
    'Reinigungskraft, Reinigung, Putzfrau, Putzhilfe, Putzkraft, Putzfee, Putzfirma, Haushaltshilfe, Haushälterin, Gebäudereiniger, Fensterputzer, Raumpflege, Reinigungsfirma'),
  gardening: names(
    'gardener, gardening, landscaper, landscaping, arborist, tree surgeon, tree surgery, garden designer',
    'Gärtner, Gärtnerei, Gartenpflege, Gartenbau, Gartenbauer, Galabau, Landschaftsgärtner, Baumpflege, Baumpfleger, Gartenarbeit, Gartenhilfe'),
  moving: names(
    'mover, removals, removalist, removal firm, removal company, removal men, moving company, man with a van, man and van',
    'Umzugsfirma, Umzugsunternehmen, Umzugshelfer, Umzugsservice, Möbelpacker, Spedition, Möbeltaxi'),
  'appliance-repair': names(
    'appliance repair, appliance repairer, appliance engineer, appliance technician, white goods',
    'Hausgerätetechniker, Hausgerätereparatur, Gerätereparatur, Hausgeräteservice, Weiße Ware'),
  'pest-control': names(
    'pest control, pest controller, exterminator, fumigation, rat catcher, mole catcher',
    'Kammerjäger, Schädlingsbekämpfer, Schädlingsbekämpfung'),
  'waste-removal': names(
    'waste removal, rubbish removal, junk removal, house clearance, clearance, skip hire',
    'Entrümpler, Entrümpelung, Haushaltsauflösung, Wohnungsauflösung, Containerdienst, Entsorgung, Schrotthändler'),
  security: names(
    'alarm installer, alarm engineer, alarm company, security systems, home security, CCTV',
    'Sicherheitstechniker, Sicherheitstechnik, Alarmanlage, Videoüberwachung, Sicherheitsdienst, Wachdienst'),
  upholstery: names(
    'upholsterer, upholstery, reupholstery, furniture restorer, furniture restoration, furniture repair, curtain maker, French polisher',
    'Polsterer, Polsterei, Raumausstatter, Sattler, Möbelrestaurator, Restaurator'),
  laundry: names(
    'laundry, launderette, laundrette, laundromat, dry cleaner, dry cleaning, ironing service',
    'Wäscherei, Textilreinigung, chemische Reinigung, Bügelservice, Bügelhilfe, Waschsalon, Heißmangel, Wäscheservice'),
  tailoring: names(
    'tailor, tailoring, seamstress, dressmaker, dressmaking, alterations, cobbler, shoemaker, shoe repair',
    'Schneider, Schneiderei, Änderungsschneiderei, Maßschneider, Näherin, Schuster, Schuhmacher, Schuhreparatur'),
  'car-repair': names(
    'mechanic, car repair, auto repair, car mechanic, body shop, bodyshop, panel beater, auto electrician, tyre fitter',
    'Autowerkstatt, Kfz-Werkstatt, Mechaniker, Automechaniker, Mechatroniker, Autoreparatur, Autolackierer, Reifendienst, Autoschrauber'),
  'bike-repair': names(
    'bike mechanic, bicycle mechanic, cycle mechanic, bike repair, bicycle repair, bike shop',
    'Fahrradwerkstatt, Fahrradmechaniker, Fahrradreparatur, Fahrradladen, Zweiradmechaniker, Radladen, Velomechaniker'),
  childcare: names(
    'childminder, childminding, childcare, child care, babysitter, babysitting, baby sitter, nanny, au pair',
    'Kinderbetreuung, Tagesmutter, Tagesvater, Babysitter, Kindermädchen, Kinderfrau, Kindertagespflege, Leihoma, Erzieher'),
  'elder-care': names(
    'carer, caregiver, elder care, eldercare, elderly care, senior care, home care, home help, care worker, care assistant, respite care',
    'Pflegekraft, Seniorenbetreuung, Altenpflege, Altenpfleger, Pflegedienst, Pfleger, Pflegehilfe, Alltagsbegleiter, Alltagshilfe, Seniorenhilfe, Betreuungskraft'),
  'pet-care': names(
    'pet sitter, pet care, petsitter, dog walker, dogwalker, dog sitter, dogsitter, cat sitter, catsitter, dog trainer, groomer, kennels, cattery, farrier',
    'Tiersitter, Tierbetreuung, Hundesitter, Katzensitter, Hundetrainer, Hundefriseur, Hundeschule, Hundesalon, Tierpension, Hundepension, Katzenpension, Gassiservice, Hufschmied'),
  vet: names(
    'vet, veterinarian, veterinary, animal hospital, animal doctor',
    'Tierarzt, Tierärztin, Tierarztpraxis, Tierklinik, Veterinär, Kleintierpraxis'),
  doctor: names(
    'doctor, GP, physician, general practitioner, paediatrician, pediatrician, dermatologist, gynaecologist, gynecologist, cardiologist, urologist, neurologist, ophthalmologist',
    'Arzt, Ärztin, Hausarzt, Kinderarzt, Hautarzt, Frauenarzt, Augenarzt, Facharzt, Arztpraxis, Allgemeinmediziner, Internist, Orthopäde, Gynäkologe, Kardiologe, Urologe, Neurologe, Dermatologe, HNO'),
  dentist: names(
    'dentist, dentistry, dental, orthodontist, hygienist, oral surgeon',
    'Zahnarzt, Zahnärztin, Zahnarztpraxis, Kieferorthopäde, Kieferchirurg, Zahnklinik'),
  physiotherapy: names(
    'physiotherapist, physiotherapy, physio, physical therapist, physical therapy, osteopath, osteopathy, chiropractor',
    'Physiotherapeut, Physiotherapie, Krankengymnastik, Krankengymnast, Osteopathie, Chiropraktiker, manuelle Therapie'),
  counselling: names(
    'counsellor, counselor, counselling, counseling, psychotherapist, psychotherapy, psychologist, psychiatrist, life coach',
    'Psychotherapeut, Psychotherapie, Psychologe, Psychologin, Psychiater, Paartherapie, Paartherapeut, Paarberatung, Eheberatung, Lebensberatung, Familientherapie'),
  midwife: names(
    'midwife, midwives, midwifery, doula, lactation consultant',
    'Hebamme, Doula, Stillberatung, Stillberaterin, Geburtshaus, Geburtsbegleitung, Mütterpflegerin'),
  optician: names(
    'optician, optometrist, audiologist, hearing aids',
    'Optiker, Augenoptiker, Optik, Hörakustiker, Hörakustik, Akustiker, Hörgeräte'),
  podiatry: names(
    'podiatrist, podiatry, chiropodist, chiropody, foot care, foot doctor, foot specialist',
    'Podologe, Podologin, Podologie, Fußpflege, Fußpfleger'),
  'speech-therapy': names(
    'speech therapist, speech therapy, speech and language therapist, speech pathologist, occupational therapist, occupational therapy',
    'Logopäde, Logopädin, Logopädie, Sprachtherapie, Sprachtherapeut, Ergotherapie, Ergotherapeut'),
  nutrition: names(
    'dietitian, dietician, nutritionist, nutrition, nutritional therapist',
    'Ernährungsberater, Ernährungsberatung, Ernährungscoach, Ernährungstherapie, Diätassistent, Ökotrophologe'),
  'alternative-health': names(
    'acupuncturist, acupuncture, naturopath, naturopathy, homeopath, homeopathy, herbalist, hypnotherapist, alternative medicine, alternative therapist',
    'Heilpraktiker, Naturheilkunde, Akupunktur, Homöopathie, Homöopath, Alternativmedizin, TCM'),
  'personal-training': names(
    'personal trainer, personal training, fitness coach, fitness instructor, fitness trainer, strength coach, PT',
    'Personal Trainer, Personaltrainer, Personaltraining, Fitnesstrainer, Fitnesscoach'),
  yoga: names(
    'yoga, Pilates, yoga teacher, yoga instructor, Pilates instructor',
    'Yoga, Pilates, Yogalehrer, Yogastudio, Yogakurs'),
  massage: names(
    'massage, masseur, masseuse, massage therapist',
    'Massage, Masseur, Massagepraxis, Massagestudio'),
  hairdressing: names(
    'hairdresser, hairdressing, hairstylist, hair stylist, hair salon, barber, barbershop, colourist, colorist',
    'Friseur, Frisör, Friseuse, Friseursalon, Coiffeur, Barbier'),
  beauty: names(
    'beautician, beauty salon, beauty therapist, esthetician, aesthetician, manicurist, nail salon, nail technician, nail tech, nail bar, make-up artist, lash tech',
    'Kosmetikstudio, Kosmetik, Kosmetikerin, Nagelstudio, Nageldesign, Visagist, Wimpernstudio, Schönheitssalon'),
  tattoo: names(
    'tattoo artist, tattoo, tattooist, piercer, piercing',
    'Tätowierer, Tattoo, Tattoostudio, Tätowierung, Piercer, Piercing'),
  tutoring: names(
    'tutor, tutoring, grinds',
    'Nachhilfe, Nachhilfelehrer, Lernhilfe, Förderunterricht, Hausaufgabenhilfe, Lerntherapie'),
  'music-lessons': names(
    'music teacher, music lessons, music tutor, music school, vocal coach, voice coach',
    'Musiklehrer, Musikunterricht, Musikschule, Musikstunde'),
  'language-lessons': names(
    'language teacher, language lessons, language tutor, language school, language course',
    'Sprachlehrer, Sprachunterricht, Sprachkurs, Sprachschule, Sprachtrainer'),
  'driving-lessons': names(
    'driving instructor, driving lessons, driving school, driving teacher',
    'Fahrschule, Fahrlehrer, Fahrstunden, Fahrunterricht'),
  'sports-coaching': names(
    'sports coach, sports coaching, swimming teacher, swimming instructor, tennis coach, dance teacher, dance school',
    'Sporttrainer, Schwimmlehrer, Schwimmschule, Tennistrainer, Tennislehrer, Tanzlehrer, Tanzschule, Reitlehrer, Skilehrer'),
  catering: names(
    'caterer, catering, private chef, personal chef, cake maker, baker, bakery',
    'Partyservice, Catering, Caterer, Konditor, Konditorei, Mietkoch, Privatkoch, Bäcker, Bäckerei'),
  events: names(
    'event planner, wedding planner, party planner, entertainer, DJ, magician, wedding band, celebrant',
    'Eventplaner, Eventagentur, Hochzeitsplaner, DJ, Alleinunterhalter, Zauberer, Hochzeitsband, Trauredner, Veranstaltungstechnik'),
  photography: names(
    'photographer, photography, videographer',
    'Fotograf, Fotografie, Photograph, Fotostudio, Videograf'),
  florist: names('florist, floristry, flower shop', 'Florist, Floristik, Blumenladen, Blumengeschäft, Blumenhändler'),
  funeral: names(
    'funeral director, undertaker, funeral home, mortician',
    'Bestatter, Bestattung, Bestattungsinstitut, Bestattungsunternehmen, Beerdigungsinstitut, Trauerredner'),
  accounting: names(
    'accountant, accounting, accountancy, bookkeeper, bookkeeping, tax adviser, tax advisor, tax consultant, CPA',
    'Steuerberater, Steuerberatung, Buchhalter, Buchhaltung, Buchführung, Steuerbüro, Steuerkanzlei, Lohnsteuerhilfe, Wirtschaftsprüfer'),
  legal: names(
    'lawyer, solicitor, attorney, barrister, notary, conveyancer, legal advice, law firm',
    'Anwalt, Anwältin, Rechtsanwalt, Rechtsberatung, Fachanwalt, Notar, Jurist, Anwaltskanzlei, Strafverteidiger, Rechtsbeistand'),
  'financial-advice': names(
    'financial adviser, financial advisor, financial advice, financial planner, mortgage broker, mortgage adviser, insurance broker, IFA',
    'Finanzberater, Finanzberatung, Vermögensberater, Anlageberater, Honorarberater, Versicherungsmakler, Versicherungsberater, Rentenberater, Schuldnerberatung'),
  'estate-agent': names(
    'estate agent, letting agent, realtor, real estate, property manager, property management, auctioneer',
    'Makler, Immobilienmakler, Hausverwaltung, Hausverwalter, Mietverwaltung, Immobilienbüro'),
  'it-help': names(
    'computer technician, computer help, computer repair, tech support, phone repair, techie',
    'Computertechniker, Computerhilfe, EDV, Informatiker, IT-Hilfe, IT-Service, Systemadministrator, Handyreparatur'),
  design: names(
    'graphic designer, graphic design, web designer, web design, web developer, illustrator, signwriter, sign maker',
    'Grafiker, Grafikdesigner, Grafikdesign, Webdesigner, Webdesign, Mediengestalter, Werbeagentur, Werbetechnik, Schildermacher'),
  translation: names(
    'translator, translation, interpreter, interpreting',
    'Übersetzer, Übersetzung, Übersetzungsbüro, Dolmetscher'),
};
