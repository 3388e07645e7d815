import { service } from './service.js';

export const household = {
  handyman: {
    also: ['gardening'],
    bios: [
      'Send me your list. Shelves, blinds, sticking doors and everything else too small for a builder.',
      'Retired from the building sites but not from fixing things. Tools and fixings included.',
      'Flat-pack, picture hanging and repairs for renters who want their deposit back.',
    ],
    services: [
      service(
        'Small repairs',
        40,
        'hour',
        'I handed @ a list of eleven things I had been ignoring since we moved in. All done by three o’clock.',
        'Rehung the side gate, cut back the hedge and fixed the attic ladder in one morning.',
        '@ patched and painted our rented flat so well that we got the full deposit back.',
      ),
      service(
        'Furniture assembly',
        45,
        'from',
        'Built two wardrobes and a bunk bed, and quite possibly saved our marriage.',
        '@ assembled the nursery furniture and fixed it all to the wall without being asked.',
      ),
      service(
        'Shelves, blinds and TV mounting',
        55,
        'from',
        'TV on the wall, dead level, not a cable in sight.',
        'Hung a huge mirror on a crumbly old wall that I would not have dared to drill.',
      ),
    ],
  },
  cleaning: {
    bios: [
      'Weekly and fortnightly house cleaning. It is always me who comes, never a stand-in.',
      'Deep cleans and end-of-tenancy cleans, worked from the letting agent’s own checklist.',
      'I clean with unscented, plant-based products, which suits homes with babies, pets or asthma.',
      'Small family team for homes and offices. We bring everything we need.',
    ],
    services: [
      service(
        'Regular house cleaning',
        20,
        'hour',
        '@ has had a key to our house for four years. Thursday is the best day of the week.',
        'Two dogs, three children, and somehow @ leaves it looking like a show house.',
        '@ notices things, like the fridge seal and the tops of the doors, without ever being asked.',
      ),
      service(
        'Deep clean',
        160,
        'from',
        'The builders left dust in places I did not know we had. @ got every speck.',
        'I thought the oven door was tinted glass. It turns out it is clear.',
        'Did a deep clean before my mother came home from hospital, at two days’ notice.',
      ),
      service(
        'End of tenancy clean',
        220,
        'from',
        'The letting agent said it was the cleanest handover she had seen all year.',
        'Four students, two years, one flat. @ did not flinch, and we got the deposit back.',
      ),
    ],
  },
  gardening: {
    bios: [
      'Trained horticulturist. I plant small city gardens for colour all year and for the bees.',
      'Lawns, hedges and clear-outs, with all green waste taken away and composted.',
      'Patios, raised beds and fences, designed and built by the same pair of hands.',
    ],
    services: [
      service(
        'Garden maintenance',
        35,
        'hour',
        '@ comes once a month and actually knows a weed from a seedling.',
        'We had a wall of brambles. Two days later we had a garden, and a shed we had forgotten about.',
        'Brought our mossy lawn back from the dead in one season.',
      ),
      service(
        'Hedge and tree pruning',
        120,
        'from',
        '@ pruned our old apple tree and we had the best crop in years.',
        'Would not cut the hedge until the blackbirds had finished nesting, then did a beautiful job.',
      ),
      service(
        'Planting design',
        350,
        'from',
        'Our dark little yard is now the nicest room in the house. Something is in flower every month.',
        '@ built raised beds so that my father can garden from his chair.',
      ),
    ],
  },
  moving: {
    bios: [
      'House and apartment moves with a crew of three, blankets, crates and plenty of patience.',
      'One van, fair hourly rates, and no job too small. Single items collected the same day.',
      'We pack, move and unpack, and we are used to pianos and narrow stairs.',
    ],
    services: [
      service(
        'House move',
        450,
        'from',
        'Three-bed house moved by two in the afternoon, and not so much as a chipped mug.',
        'Our keys were delayed by five hours. @ waited, cheerfully, and did not charge extra.',
        'Got a piano down three flights of Georgian stairs. I could not watch, but there is not a mark on it.',
      ),
      service(
        'Van and driver',
        55,
        'hour',
        'Collected a second-hand sofa across town and got it up to the fourth floor with no lift.',
        '@ moved my daughter into her college flat and even put the bed together.',
      ),
      service(
        'Packing',
        180,
        'from',
        'Packed up my late aunt’s house with real gentleness. Every box was labelled.',
        'They packed the kettle last and unpacked it first. That tells you all you need to know.',
      ),
    ],
  },
};
