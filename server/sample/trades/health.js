import { service } from './service.js';

export const health = {
  dentist: {
    bios: [
      'Family dentist with time for nervous patients. Prices are on the wall.',
      'Gentle general dentistry, with an emergency slot kept free every morning.',
    ],
    services: [
      service(
        'Check-up and clean',
        85,
        'visit',
        'I had not been in nine years, and @ did not lecture me once.',
        'The children actually ask when they are going back.',
      ),
      service('Filling', 120, 'from', 'Broke a tooth on a Friday and @ saw me before lunch.'),
    ],
  },
  counselling: {
    bios: ['Accredited counsellor for adults and couples, in person or online.'],
    services: [
      service(
        'Counselling session',
        70,
        'hour',
        '@ listens properly, and asks the one question that matters.',
        'I was wary of the whole idea. I am glad that I went.',
      ),
      service('Couples session', 100, 'hour', 'Fair to both of us, every time.'),
    ],
  },
  vet: {
    bios: ['Small-animal vet who does house calls, so that the cat need never see the carrier.'],
    services: [
      service(
        'Consultation',
        60,
        'visit',
        '@ spotted our terrier’s heart murmur early, and she is still chasing pigeons.',
        'Came to the house for our old dog’s last day. We will not forget it.',
      ),
      service('Vaccinations', 55, 'fixed', 'The puppy did not even notice.'),
    ],
  },
  yoga: {
    also: ['personal-training'],
    bios: ['Yoga and Pilates for people who say that they are not flexible enough for either.'],
    services: [
      service(
        'Private yoga class',
        55,
        'hour',
        'I can put on my socks standing up again, thanks to @.',
        'No chanting, no showing off, just a very good hour.',
      ),
      service('Pilates for beginners', 16, 'visit', '@ remembers everyone’s bad knee.'),
    ],
  },
  'financial-advice': {
    bios: ['Independent advice on mortgages and pensions, for a flat fee and in plain words.'],
    services: [
      service(
        'Mortgage review',
        150,
        'fixed',
        'One meeting with @ took two hundred a month off our repayments.',
        '@ got us approved after our own bank had said no.',
      ),
      service(
        'Pension review',
        250,
        'fixed',
        'Tracked down three old pensions that I had forgotten about.',
      ),
    ],
  },
};
