const articles = {
  m: ['ein', 'einen', 'einem'],
  f: ['eine', 'eine', 'einer'],
  n: ['ein', 'ein', 'einem'],
};

// "m Fotograf|en" is masculine, and takes that ending in every case but the nominative.
function inCases(english, german) {
  const [, gender, noun, ending = ''] = german.match(/^(.) ([^|]+)\|?(.+)?$/);
  const [subject, object, indirect] = articles[gender];
  return {
    en: { nominative: english, accusative: english, dative: english },
    de: {
      nominative: `${subject} ${noun}`,
      accusative: `${object} ${noun}${ending}`,
      dative: `${indirect} ${noun}${ending}`,
    },
  };
}

// A row: id, Ionicons name, the category in English and German, then one who does it in both.
// prettier-ignore
const groups = [
  ['trades', 'Trades', 'Handwerk', [
    ['plumbing', 'water', 'Plumbing', 'Sanitär', 'a plumber', 'm Klempner'],
    ['electrical', 'flash', 'Electrical', 'Elektrik', 'an electrician', 'm Elektriker'],
    ['heating', 'flame', 'Heating', 'Heizung', 'a heating engineer', 'm Heizungsbauer'],
    ['carpentry', 'hammer', 'Carpentry', 'Tischlerei', 'a carpenter', 'm Tischler'],
    ['painting', 'color-fill', 'Painting', 'Malerarbeiten', 'a painter', 'm Maler'],
    ['roofing', 'home', 'Roofing', 'Dacharbeiten', 'a roofer', 'm Dachdecker'],
    ['locksmith', 'key', 'Locksmith', 'Schlüsseldienst', 'a locksmith', 'm Schlüsseldienst'],
    ['solar', 'sunny', 'Solar power', 'Solaranlagen', 'a solar installer', 'm Solarteur'],
    ['chimney', 'bonfire', 'Chimneys and stoves', 'Kamin und Ofen', 'a chimney sweep', 'm Schornsteinfeger'],
  ]],
  ['construction', 'Building and renovating', 'Bauen und Renovieren', [
    ['building', 'business', 'Building work', 'Bauarbeiten', 'a builder', 'f Baufirma'],
    ['plastering', 'layers', 'Plastering', 'Putz und Trockenbau', 'a plasterer', 'm Verputzer'],
    ['tiling', 'grid', 'Tiling', 'Fliesenarbeiten', 'a tiler', 'm Fliesenleger'],
    ['flooring', 'reorder-four', 'Flooring', 'Bodenbeläge', 'a floor fitter', 'm Bodenleger'],
    ['glazing', 'browsers', 'Windows and glass', 'Fenster und Glas', 'a glazier', 'm Glaser'],
    ['metalwork', 'magnet', 'Metalwork', 'Metallbau', 'a metalworker', 'm Metallbauer'],
    ['paving', 'trail-sign', 'Paving and fencing', 'Pflaster und Zäune', 'a paving or fencing firm', 'm Pflaster- oder Zaunbauer'],
    ['architecture', 'compass', 'Architects and surveyors', 'Architektur und Statik', 'an architect', 'm Architekt|en'],
  ]],
  ['home', 'Home', 'Haus und Hof', [
    ['handyman', 'construct', 'Odd jobs and repairs', 'Kleinreparaturen', 'a handyman', 'm Handwerker'],
    ['cleaning', 'sparkles', 'Cleaning', 'Reinigung', 'a cleaner', 'f Reinigungskraft'],
    ['gardening', 'leaf', 'Gardening', 'Gartenpflege', 'a gardener', 'm Gärtner'],
    ['moving', 'cube', 'Moving', 'Umzüge', 'a removal firm', 'f Umzugsfirma'],
    ['appliance-repair', 'build', 'Appliance repair', 'Hausgerätereparatur', 'an appliance repairer', 'm Hausgerätetechniker'],
    ['pest-control', 'bug', 'Pest control', 'Schädlingsbekämpfung', 'a pest controller', 'm Kammerjäger'],
    ['waste-removal', 'trash', 'Waste and clearance', 'Entrümpelung', 'a clearance firm', 'm Entrümpler'],
    ['security', 'shield-checkmark', 'Alarms and security', 'Sicherheitstechnik', 'an alarm installer', 'm Sicherheitstechniker'],
    ['upholstery', 'bed', 'Upholstery and curtains', 'Polsterei und Gardinen', 'an upholsterer', 'm Polsterer'],
    ['laundry', 'basket', 'Laundry and ironing', 'Wäscherei', 'a laundry', 'f Wäscherei'],
    ['tailoring', 'shirt', 'Tailoring and shoe repair', 'Schneider und Schuster', 'a tailor', 'm Schneider'],
  ]],
  ['vehicles', 'Cars and bikes', 'Auto und Fahrrad', [
    ['car-repair', 'car', 'Car repair', 'Autowerkstatt', 'a mechanic', 'f Autowerkstatt'],
    ['bike-repair', 'bicycle', 'Bike repair', 'Fahrradwerkstatt', 'a bike mechanic', 'f Fahrradwerkstatt'],
  ]],
  ['care', 'Family and pets', 'Familie und Tiere', [
    ['childcare', 'happy', 'Childcare', 'Kinderbetreuung', 'a childminder', 'f Kinderbetreuung'],
    ['elder-care', 'heart', 'Elder care', 'Seniorenbetreuung', 'a carer', 'f Pflegekraft'],
    ['pet-care', 'paw', 'Pet care', 'Tierbetreuung', 'a pet sitter', 'm Tiersitter'],
    ['vet', 'bandage', 'Vet', 'Tierarzt', 'a vet', 'm Tierarzt'],
  ]],
  ['health', 'Health', 'Gesundheit', [
    ['doctor', 'medkit', 'Doctor', 'Arzt', 'a doctor', 'm Arzt'],
    ['dentist', 'medical', 'Dentist', 'Zahnarzt', 'a dentist', 'm Zahnarzt'],
    ['physiotherapy', 'body', 'Physiotherapy', 'Physiotherapie', 'a physiotherapist', 'm Physiotherapeut|en'],
    ['counselling', 'chatbubbles', 'Counselling', 'Psychotherapie', 'a counsellor', 'm Psychotherapeut|en'],
    ['midwife', 'woman', 'Midwife', 'Hebamme', 'a midwife', 'f Hebamme'],
    ['optician', 'glasses', 'Sight and hearing', 'Optik und Hörakustik', 'an optician', 'm Optiker'],
    ['podiatry', 'footsteps', 'Foot care', 'Podologie', 'a podiatrist', 'm Podologe|n'],
    ['speech-therapy', 'chatbox-ellipses', 'Speech and occupational therapy', 'Logopädie und Ergotherapie', 'a speech therapist', 'm Logopäde|n'],
    ['nutrition', 'nutrition', 'Nutrition', 'Ernährungsberatung', 'a dietitian', 'm Ernährungsberater'],
    ['alternative-health', 'flask', 'Alternative medicine', 'Naturheilkunde', 'an alternative therapist', 'm Heilpraktiker'],
  ]],
  ['beauty', 'Fitness and beauty', 'Fitness und Schönheit', [
    ['personal-training', 'barbell', 'Personal training', 'Personal Training', 'a personal trainer', 'm Personal Trainer'],
    ['yoga', 'accessibility', 'Yoga and Pilates', 'Yoga und Pilates', 'a yoga teacher', 'm Yogalehrer'],
    ['massage', 'hand-left', 'Massage', 'Massage', 'a massage therapist', 'm Masseur'],
    ['hairdressing', 'cut', 'Hairdressing', 'Friseur', 'a hairdresser', 'm Friseur'],
    ['beauty', 'rose', 'Skin and nails', 'Kosmetik und Nägel', 'a beautician', 'n Kosmetikstudio'],
    ['tattoo', 'brush', 'Tattoos and piercing', 'Tattoo und Piercing', 'a tattoo artist', 'm Tätowierer'],
  ]],
  ['lessons', 'Lessons', 'Unterricht', [
    ['tutoring', 'school', 'Tutoring', 'Nachhilfe', 'a tutor', 'm Nachhilfelehrer'],
    ['music-lessons', 'musical-notes', 'Music lessons', 'Musikunterricht', 'a music teacher', 'm Musiklehrer'],
    ['language-lessons', 'language', 'Language lessons', 'Sprachunterricht', 'a language teacher', 'm Sprachlehrer'],
    ['driving-lessons', 'speedometer', 'Driving lessons', 'Fahrschule', 'a driving instructor', 'f Fahrschule'],
    ['sports-coaching', 'tennisball', 'Sport and dance lessons', 'Sport- und Tanzkurse', 'a sports coach', 'm Sporttrainer'],
  ]],
  ['occasions', 'Occasions', 'Feste und Anlässe', [
    ['catering', 'restaurant', 'Catering and cakes', 'Catering und Torten', 'a caterer', 'm Partyservice'],
    ['events', 'balloon', 'Events and entertainment', 'Events und Unterhaltung', 'an event planner or entertainer', 'm Eventprofi'],
    ['photography', 'camera', 'Photography', 'Fotografie', 'a photographer', 'm Fotograf|en'],
    ['florist', 'flower', 'Florist', 'Floristik', 'a florist', 'm Florist|en'],
    ['funeral', 'moon', 'Funerals', 'Bestattung', 'a funeral director', 'm Bestatter'],
  ]],
  ['professional', 'Professional services', 'Beratung und Service', [
    ['accounting', 'calculator', 'Tax and accounting', 'Steuern und Buchhaltung', 'an accountant', 'm Steuerberater'],
    ['legal', 'briefcase', 'Legal advice', 'Rechtsberatung', 'a lawyer', 'm Anwalt'],
    ['financial-advice', 'wallet', 'Financial advice', 'Finanzberatung', 'a financial adviser', 'm Finanzberater'],
    ['estate-agent', 'storefront', 'Estate agent', 'Immobilienmakler', 'an estate agent', 'm Makler'],
    ['it-help', 'laptop', 'Computer help', 'Computerhilfe', 'a computer technician', 'm Computertechniker'],
    ['design', 'color-palette', 'Graphic and web design', 'Grafik und Webdesign', 'a designer', 'm Designer'],
    ['translation', 'globe', 'Translation', 'Übersetzung', 'a translator', 'm Übersetzer'],
    ['other', 'ellipsis-horizontal-circle', 'Other services', 'Sonstiges', 'a professional', 'm Profi'],
  ]],
];

// That someone has used one of these says something private about them.
const isSensitive = (id, group) => group === 'health' || ['legal', 'financial-advice'].includes(id);

export const categoryGroups = groups.map(([id, en, de]) => ({ id, name: { en, de } }));

/** `one` is one such professional, with its article, by language and grammatical case. */
export const categories = groups.flatMap(([group, , , rows]) =>
  rows.map(([id, icon, en, de, ...one]) => ({
    id,
    group,
    icon,
    name: { en, de },
    one: inCases(...one),
    sensitive: isSensitive(id, group),
  })),
);

export const categoryIds = categories.map(({ id }) => id);

/** An installed app adds those that its server has gained since, so that its forms take them. */
export const knownCategoryIds = new Set(categoryIds);

export const categoryById = Object.fromEntries(categories.map((entry) => [entry.id, entry]));
