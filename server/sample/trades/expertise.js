import { service } from './service.js';

export const expertise = {
  tutoring: {
    bios: [
      'Maths and physics teacher. I go back to wherever it stopped making sense and start there.',
      'Language tutor for school orals and for adults who want to get talking.',
      'Learning support teacher, experienced with dyslexia and exam nerves.',
    ],
    services: [
      service(
        'Maths and science',
        45,
        'hour',
        'Our son was about to drop to ordinary level maths. With @ he stayed, and got his college place.',
        '@ is the first person to make algebra make sense to my daughter. She now explains it to me.',
        'Got me through a statistics module at forty-four, with no sighing.',
      ),
      service(
        'Languages',
        40,
        'hour',
        'Eight weeks of conversation with @ and she came out of her oral exam smiling.',
        'I can finally talk to my in-laws without my wife translating.',
      ),
      service(
        'Reading and study skills',
        40,
        'visit',
        'Found our dyslexic nine-year-old reading under the covers last week. That is down to @.',
        '@ made a study plan that a sixteen-year-old boy actually follows.',
      ),
    ],
  },
  'music-lessons': {
    bios: [
      'Piano teacher for ages six to eighty-six. Exams if you want them, film tunes if you do not.',
      'Working musician teaching guitar and voice. You will play a song in your first lesson.',
      'Classically trained and raised on trad. I teach by ear and from the page.',
    ],
    services: [
      service(
        'Piano lesson',
        30,
        'visit',
        'My daughter practises without being asked. I do not know what magic @ uses.',
        'Went back to the piano after thirty-five years, and @ never once made me feel foolish.',
        'Distinction in grade five, and more importantly he still loves playing.',
      ),
      service(
        'Guitar lesson',
        28,
        'visit',
        '@ teaches the songs my teenager likes and sneaks the theory in underneath.',
        'Six months from nothing to playing at my brother’s wedding.',
      ),
      service(
        'Singing lesson',
        45,
        'hour',
        'I was told at school to mime. After a year with @ I have joined a choir.',
        'Taught me to breathe properly, and I no longer lose my voice after gigs.',
      ),
    ],
  },
  accounting: {
    bios: [
      'Chartered accountant for sole traders and freelancers. Fixed fees and no jargon.',
      'Tax adviser for employees and small landlords. Most new clients turn out to be owed money.',
      'Bookkeeping and payroll for cafés, shops and tradespeople.',
    ],
    services: [
      service(
        'Tax return',
        250,
        'from',
        'I arrived with three years of receipts in a shoebox. @ sorted it all without a lecture.',
        '@ found reliefs I had never claimed, and the refund paid the fee five times over.',
        'Filed in August instead of my usual panic at the deadline.',
      ),
      service(
        'Bookkeeping and payroll',
        45,
        'hour',
        '@ does the books for our café and I have my Sundays back.',
        'Spotted that a supplier had been billing us twice for months.',
      ),
      service(
        'Start-up consultation',
        90,
        'fixed',
        'One hour with @ before going freelance answered what weeks of searching had not.',
        'Told me I did not need a limited company yet, though it would have meant more fees.',
      ),
    ],
  },
  legal: {
    bios: [
      'Solicitor for buying and selling homes. You get an update every Friday, news or not.',
      'Wills, probate and powers of attorney, with home visits for those who need them.',
      'Employment and tenancy solicitor. I will tell you plainly whether you have a case.',
    ],
    services: [
      service(
        'First consultation',
        120,
        'fixed',
        'One letter from @ and the landlord returned our deposit within the week.',
        '@ read my redundancy offer, told me what to ask for, and I got it.',
        'Advised me not to go to court and explained why. It saved me thousands.',
      ),
      service(
        'Wills and probate',
        200,
        'from',
        'We put off making wills for ten years. @ made it painless in two short meetings.',
        'Handled my father’s estate with great kindness, and kept four siblings on speaking terms.',
      ),
      service(
        'Buying or selling a home',
        1450,
        'from',
        '@ caught a boundary problem before we signed, and still closed on time.',
        'First-time buyers with endless questions. We never once had to chase.',
      ),
    ],
  },
  'it-help': {
    bios: [
      'I fix laptops, printers and home networks, at your house or on my bench.',
      'Patient, unhurried help with phones and computers, especially for older people.',
      'Data recovery, backups and everyday support for people who work from home.',
    ],
    services: [
      service(
        'Computer repair',
        60,
        'from',
        'Laptop died a week before my thesis was due. @ recovered every file by the next morning.',
        'I was about to buy a new computer. @ put in a new drive and it is faster than the day I got it.',
        'Rescued ten years of family photos and set up a backup so it cannot happen again.',
      ),
      service(
        'Wi-Fi and home office setup',
        85,
        'fixed',
        'We have wifi in the attic and the garden room at last. No more frozen video calls.',
        '@ made the printer work. From every device. I nearly cried.',
      ),
      service(
        'One-to-one lesson',
        40,
        'hour',
        'Taught my mother to video call her grandchildren, and wrote the steps out in big print.',
        'After a scam scare, @ secured all my accounts and showed me what to watch for.',
      ),
    ],
  },
  photography: {
    bios: [
      'Relaxed family photography, outdoors and in natural light. Nobody has to say cheese.',
      'Documentary wedding photographer. Group photos take fifteen minutes, I promise.',
      'Headshots and product photographs for small businesses.',
    ],
    services: [
      service(
        'Family session',
        190,
        'fixed',
        'Three children and a dog on a windy beach, and @ got all of them looking happy at once.',
        '@ photographed four generations of us on Granny’s ninetieth. Those pictures are priceless now.',
        'Endlessly patient with our ten-day-old, and with us.',
      ),
      service(
        'Wedding',
        1500,
        'from',
        'We barely noticed @ all day, yet every moment that mattered is there.',
        'It poured from start to finish and the photos are glorious.',
      ),
      service(
        'Headshots',
        110,
        'fixed',
        'I hate being photographed and now have a headshot I actually like.',
        'Shot our whole team in an hour and sent the edits the next day.',
      ),
    ],
  },
};
