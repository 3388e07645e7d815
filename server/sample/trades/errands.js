import { service } from './service.js';

export const errands = {
  'appliance-repair': {
    bios: [
      'Washing machines, ovens and fridges. The common parts are in the van.',
      'Twenty years with the big brands. If it is not worth mending, I will say so.',
    ],
    services: [
      service(
        'Washing machine repair',
        75,
        'from',
        'It was a baby sock in the pump. @ charged only the call-out.',
        '@ got another five years out of a machine that the shop had written off.',
      ),
      service(
        'Oven repair',
        85,
        'from',
        'New element on the 23rd of December. @ saved the dinner.',
      ),
    ],
  },
  'pest-control': {
    bios: ['Mice, wasps and moths dealt with discreetly, in an unmarked van.'],
    services: [
      service(
        'Mice and rats',
        140,
        'from',
        '@ found the gap behind the boiler pipe, and we have not heard a scratch since.',
        'Careful to keep everything out of the dog’s reach.',
      ),
      service(
        'Wasp nest removal',
        80,
        'fixed',
        'Came within two hours, on the day of a children’s party.',
      ),
    ],
  },
  'waste-removal': {
    also: ['moving'],
    bios: ['Licensed clearances. What can be used again goes to charity, and you get the dockets.'],
    services: [
      service(
        'Van load taken away',
        160,
        'from',
        'Thirty years of shed, gone in an hour and swept after.',
      ),
      service(
        'House clearance',
        650,
        'from',
        '@ cleared my late aunt’s house and set aside every photograph for us.',
        'Kind, quick and never once made us feel rushed.',
      ),
    ],
  },
  tailoring: {
    bios: ['Alterations and repairs, from school trousers to wedding dresses.'],
    services: [
      service(
        'Hems and zips',
        18,
        'from',
        '@ put a new zip in a coat that I have loved for fifteen years.',
        'Three pairs of trousers, back the next day.',
      ),
      service(
        'Wedding dress alterations',
        220,
        'from',
        '@ made my mother’s dress fit me as if it had been cut for me.',
      ),
    ],
  },
  'bike-repair': {
    bios: ['Mobile bike mechanic. I come to your door or your office, cargo bikes included.'],
    services: [
      service(
        'Bike service',
        65,
        'fixed',
        'The gears are silent for the first time since I bought it.',
        '@ did all four family bikes on the drive in one morning.',
      ),
      service('Puncture repair', 15, 'fixed', 'Fixed outside the office while I was in a meeting.'),
    ],
  },
  'driving-lessons': {
    bios: [
      'Patient instructor, manual or automatic. Nervous drivers are my favourite kind.',
      'I know every test route on the south side, and every awkward junction on them.',
    ],
    services: [
      service(
        'Driving lesson',
        50,
        'hour',
        'Passed at forty-one, first time, and @ never once raised a voice.',
        '@ taught both our sons, and I sleep well when they have the car.',
      ),
      service('Mock test', 80, 'fixed', 'Harder than the real thing, which was the idea.'),
    ],
  },
  'language-lessons': {
    also: ['translation'],
    bios: ['Spanish and Portuguese for grown-ups. You will be talking in the first ten minutes.'],
    services: [
      service(
        'Spanish lesson',
        38,
        'hour',
        'Six months with @ and I argued with a Madrid taxi driver, and won.',
        '@ builds every lesson around what I did that week.',
      ),
      service(
        'Certified translation',
        45,
        'from',
        'The consulate took our papers without a single query.',
      ),
    ],
  },
  catering: {
    bios: ['Generous food for ten to a hundred, and cakes that taste as good as they look.'],
    services: [
      service(
        'Party buffet',
        400,
        'from',
        'Sixty guests, four allergies, and @ had them all covered.',
        'People are still asking about the lamb.',
      ),
      service(
        'Celebration cake',
        85,
        'from',
        '@ made a lighthouse cake for Dad’s eightieth, with a working light.',
      ),
    ],
  },
  florist: {
    bios: ['Seasonal flowers from Irish growers, for weddings, farewells and Tuesdays.'],
    services: [
      service(
        'Bouquet, delivered',
        50,
        'from',
        'Still going strong on the kitchen table two weeks later.',
      ),
      service(
        'Wedding flowers',
        600,
        'from',
        'I gave @ three photos and a small budget, and cried when I saw the church.',
        'It looked as if it had all been picked from a hedgerow that morning.',
      ),
    ],
  },
};
