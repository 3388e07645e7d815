import { service } from './service.js';

export const wellbeing = {
  'personal-training': {
    bios: [
      'Strength coach for people who do not like gyms. Private studio, no mirrors, no shouting.',
      'Running coach and trainer, from a first 5k to the marathon.',
      'I train women through pregnancy, after it and through menopause. Babies are welcome.',
      'Outdoor sessions in the park, built around balance and strength for the over-fifties.',
    ],
    services: [
      service(
        'One-to-one session',
        55,
        'hour',
        'I am fifty-eight and just did my first pull-up. @ believed it long before I did.',
        'The first trainer who asked about my bad knee and then actually planned around it.',
        '@ got me moving again after my second baby, with no talk of bouncing back.',
        'A year in and my back pain is gone. I even look forward to Monday mornings.',
      ),
      service(
        'Small group class',
        15,
        'visit',
        'Six of us in the park at seven in the morning, and somehow it is great fun.',
        '@ remembers everyone’s level, so nobody is left behind or bored.',
      ),
      service(
        'Twelve-week programme',
        420,
        'fixed',
        'From the couch to a half marathon without a single injury.',
        'The plan fitted around my shift work, which is why it is the first one I ever finished.',
      ),
    ],
  },
  massage: {
    bios: [
      'Deep tissue and sports massage for runners, swimmers and people who sit too much.',
      'A quiet room, warm towels and a full hour on the table. Trained in pregnancy massage.',
      'I bring the table, oils and music to your home.',
      'Remedial massage for neck, jaw and shoulder tension.',
    ],
    services: [
      service(
        'Deep tissue massage',
        75,
        'hour',
        'I walked in unable to turn my head and reversed the car out afterwards without thinking.',
        '@ found the knot behind my shoulder blade that was causing my headaches.',
        'Firm without being brutal, and always checks that the pressure is right.',
      ),
      service(
        'Sports massage',
        70,
        'visit',
        '@ kept my calves going through sixteen weeks of marathon training.',
        'Sorted a tight hamstring in two sessions and gave me stretches that actually help.',
      ),
      service(
        'Relaxation or pregnancy massage',
        65,
        'visit',
        'At thirty-six weeks pregnant, it was the only comfortable hour I had all month.',
        'No small talk unless you want it. I fell asleep within ten minutes.',
      ),
    ],
  },
  physiotherapy: {
    bios: [
      'Chartered physiotherapist for backs, necks and sports injuries. My aim is that you stop needing me.',
      'Home physiotherapy after surgery, a stroke or a fall.',
      'Pelvic health physiotherapist and Pilates teacher.',
    ],
    services: [
      service(
        'First assessment',
        70,
        'fixed',
        'After a year of knee pain, @ worked out in one visit that the problem was my hip.',
        'Explained my scan in plain English and took the fear out of it.',
      ),
      service(
        'Follow-up treatment',
        60,
        'visit',
        'Three exercises, not thirty, so I actually did them. Sciatica gone in six weeks.',
        '@ got me back playing five-a-side after a torn ankle ligament.',
        'My frozen shoulder moves again. @ discharged me the moment I could manage alone.',
      ),
      service(
        'Home visit',
        90,
        'visit',
        'Had my mother climbing her own stairs a month after her hip replacement.',
        '@ gave Dad the confidence to walk to the shop again after his fall.',
      ),
    ],
  },
  hairdressing: {
    bios: [
      'One chair, one client at a time. I cut curly hair dry, curl by curl.',
      'Colour specialist: soft balayage, corrections and growing out grey gracefully.',
      'Mobile hairdresser and barber for the whole family, at your kitchen table.',
    ],
    services: [
      service(
        'Cut and finish',
        55,
        'from',
        'Thirty years of fighting my curls, and @ is the first person who knew how to cut them.',
        'I asked for two centimetres off and got two centimetres off.',
        '@ cuts my autistic son’s hair at his pace, with breaks. No tears for the first time ever.',
      ),
      service(
        'Colour',
        95,
        'from',
        'Rescued me from a box dye disaster three days before a job interview.',
        '@ blended my grey so well that I only need to go twice a year.',
      ),
      service(
        'Wedding hair',
        140,
        'from',
        'Did five of us before ten in the morning, and mine survived a gale and a céilí.',
        'I still looked like myself, only much better. Exactly what I wanted.',
      ),
    ],
  },
  beauty: {
    bios: [
      'Skin therapist with a calm home studio. I will not sell you a ten-step routine.',
      'Nail technician who cares about the nail underneath. Tools are sterilised for every client.',
      'Brows, lashes and natural make-up for weddings and big days.',
    ],
    services: [
      service(
        'Facial',
        70,
        'visit',
        '@ cut my routine down to three products and my rosacea has never been calmer.',
        'So kind to my teenager about her acne, and the advice worked.',
      ),
      service(
        'Gel manicure',
        38,
        'fixed',
        'Three weeks of gardening and washing up without one chip.',
        'I bit my nails for twenty years. Four visits to @ and I have hands I am proud of.',
        'Spotless studio and tiny, perfect hand-painted daisies.',
      ),
      service(
        'Brows and lashes',
        30,
        'from',
        '@ patiently grew back the eyebrows I plucked away in the nineties.',
        'Insisted on a patch test first, which I appreciated. The lash lift lasted two months.',
      ),
    ],
  },
};
