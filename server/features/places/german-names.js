// GeoNames does not say which language a place's other names are in, so these are listed here.
// Both tables go from the main name, within a country, to the German one.
export const germanTowns = {
  AT: { Vienna: 'Wien' },
  BE: { Brussels: 'Brüssel' },
  CH: { Genève: 'Genf' },
  CZ: { Prague: 'Prag' },
  DE: { Munich: 'München' },
  DK: { Copenhagen: 'Kopenhagen' },
  GR: { Athens: 'Athen' },
  IT: { Rome: 'Rom', Milan: 'Mailand', Naples: 'Neapel', Florence: 'Florenz', Venice: 'Venedig' },
  NL: { 'The Hague': 'Den Haag' },
  PL: { Warsaw: 'Warschau' },
  PT: { Lisbon: 'Lissabon' },
};

export const germanRegions = {
  AT: {
    Carinthia: 'Kärnten',
    'Lower Austria': 'Niederösterreich',
    Styria: 'Steiermark',
    Tyrol: 'Tirol',
    'Upper Austria': 'Oberösterreich',
    Vienna: 'Wien',
  },
  CH: {
    'Basel-City': 'Basel-Stadt',
    Geneva: 'Genf',
    Grisons: 'Graubünden',
    Lucerne: 'Luzern',
    'Saint Gallen': 'Sankt Gallen',
    Ticino: 'Tessin',
    Valais: 'Wallis',
    Vaud: 'Waadt',
    Zurich: 'Zürich',
  },
  DE: {
    'Baden-Wurttemberg': 'Baden-Württemberg',
    Bavaria: 'Bayern',
    Hesse: 'Hessen',
    'Lower Saxony': 'Niedersachsen',
    'North Rhine-Westphalia': 'Nordrhein-Westfalen',
    Saxony: 'Sachsen',
    'Saxony-Anhalt': 'Sachsen-Anhalt',
    Thuringia: 'Thüringen',
  },
  PT: { Lisbon: 'Lissabon' },
};
