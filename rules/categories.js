const category = (id, group, icon, en, de) => ({ id, group, icon, name: { en, de } });

export const categoryGroups = [
  { id: 'trades', name: { en: 'Trades', de: 'Handwerk' } },
  { id: 'home', name: { en: 'Home', de: 'Haus und Hof' } },
  { id: 'care', name: { en: 'Care', de: 'Betreuung' } },
  { id: 'health', name: { en: 'Health', de: 'Gesundheit' } },
  { id: 'beauty', name: { en: 'Beauty', de: 'Schönheit' } },
  { id: 'lessons', name: { en: 'Lessons', de: 'Unterricht' } },
  { id: 'professional', name: { en: 'Professional services', de: 'Beratung und Service' } },
];

// Icons are Ionicons names, each with an "-outline" twin.
export const categories = [
  category('plumbing', 'trades', 'water', 'Plumbing', 'Sanitär'),
  category('electrical', 'trades', 'flash', 'Electrical', 'Elektrik'),
  category('heating', 'trades', 'flame', 'Heating', 'Heizung'),
  category('carpentry', 'trades', 'hammer', 'Carpentry', 'Tischlerei'),
  category('painting', 'trades', 'color-fill', 'Painting', 'Malerarbeiten'),
  category('roofing', 'trades', 'home', 'Roofing', 'Dacharbeiten'),
  category('locksmith', 'trades', 'key', 'Locksmith', 'Schlüsseldienst'),
  category('car-repair', 'trades', 'car', 'Car repair', 'Autowerkstatt'),
  category('handyman', 'home', 'construct', 'Odd jobs and repairs', 'Kleinreparaturen'),
  category('cleaning', 'home', 'sparkles', 'Cleaning', 'Reinigung'),
  category('gardening', 'home', 'leaf', 'Gardening', 'Gartenpflege'),
  category('moving', 'home', 'cube', 'Moving', 'Umzüge'),
  category('childcare', 'care', 'happy', 'Childcare', 'Kinderbetreuung'),
  category('elder-care', 'care', 'heart', 'Elder care', 'Seniorenbetreuung'),
  category('pet-care', 'care', 'paw', 'Pet care', 'Tierbetreuung'),
  category('personal-training', 'health', 'barbell', 'Personal training', 'Personal Training'),
  category('massage', 'health', 'hand-left', 'Massage', 'Massage'),
  category('physiotherapy', 'health', 'body', 'Physiotherapy', 'Physiotherapie'),
  category('hairdressing', 'beauty', 'cut', 'Hairdressing', 'Friseur'),
  category('beauty', 'beauty', 'rose', 'Skin and nails', 'Kosmetik und Nägel'),
  category('tutoring', 'lessons', 'school', 'Tutoring', 'Nachhilfe'),
  category('music-lessons', 'lessons', 'musical-notes', 'Music lessons', 'Musikunterricht'),
  category(
    'accounting',
    'professional',
    'calculator',
    'Tax and accounting',
    'Steuern und Buchhaltung',
  ),
  category('legal', 'professional', 'briefcase', 'Legal advice', 'Rechtsberatung'),
  category('it-help', 'professional', 'laptop', 'Computer help', 'Computerhilfe'),
  category('photography', 'professional', 'camera', 'Photography', 'Fotografie'),
];

export const categoryIds = categories.map(({ id }) => id);

export const categoryById = Object.fromEntries(categories.map((entry) => [entry.id, entry]));

export const categoriesIn = ({ id }) => categories.filter(({ group }) => group === id);
