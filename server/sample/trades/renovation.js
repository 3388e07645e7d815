import { service } from './service.js';

export const renovation = {
  building: {
    bios: [
      'Extensions and knock-throughs, with one foreman on site from the first day to the last.',
      'Brick and stone, old and new. Lime pointing for redbrick terraces.',
    ],
    services: [
      service(
        'Site visit and estimate',
        60,
        'visit',
        '@ talked us out of a bigger extension than we needed, and finished a week early.',
        'We lived in the house throughout and @ left it fit to cook in every evening.',
      ),
      service('Repointing', 900, 'from', 'The front of the house looks as it must have in 1905.'),
    ],
  },
  plastering: {
    also: ['painting'],
    bios: ['Skimming, ceilings and cornice repairs. Floors are covered before a bag is opened.'],
    services: [
      service(
        'Skim a room',
        450,
        'from',
        'Walls like glass. Our painter asked for @’s number.',
        '@ got rid of the swirls on three ceilings in two days.',
      ),
      service(
        'Patch repair',
        120,
        'from',
        'You cannot find where the hole was, and I have looked.',
      ),
    ],
  },
  tiling: {
    also: ['flooring'],
    bios: [
      'Bathrooms, kitchens and Victorian hall floors, set out properly before anything is stuck down.',
    ],
    services: [
      service(
        'Wall and floor tiling',
        45,
        'hour',
        'Not one straight wall in our bathroom, and @ made every line meet.',
        '@ matched sixty-year-old hall tiles from a salvage yard.',
      ),
      service(
        'Regrouting',
        180,
        'from',
        'The shower looks new, for a tenth of the price of a new one.',
      ),
    ],
  },
  flooring: {
    bios: ['Sanding, parquet and carpet. Dust-free machines, and I move the furniture myself.'],
    services: [
      service(
        'Floor sanding',
        500,
        'from',
        'There were lovely boards under that carpet, and @ found them.',
        'Hardly a speck of dust in the rest of the house.',
      ),
      service(
        'Carpet fitting',
        150,
        'from',
        '@ did the stairs and landing in a morning, with the stripes dead straight.',
      ),
    ],
  },
  glazing: {
    bios: ['Broken panes made safe the same day. Sash windows draught-proofed and double glazed.'],
    services: [
      service(
        'Replace a pane',
        110,
        'from',
        'Football through the kitchen window at five, and @ had it boarded by seven.',
        '@ changed the misted glass and kept our frames.',
      ),
      service(
        'Sash window repair',
        260,
        'from',
        'The bedroom window opens for the first time since we moved in.',
      ),
    ],
  },
  paving: {
    also: ['gardening'],
    bios: ['Patios, driveways and fences that are still level in ten years.'],
    services: [
      service(
        'Patio laying',
        1800,
        'from',
        'No more puddle at the back door. @ got the fall just right.',
        '@ reused our old granite setts as an edging.',
      ),
      service(
        'Fence panel replacement',
        90,
        'from',
        'Ours was the only fence on the road still standing after the storm.',
      ),
    ],
  },
  solar: {
    also: ['electrical'],
    bios: ['Solar panels and batteries, sized from your own bills. I do the grant paperwork.'],
    services: [
      service(
        'Solar survey',
        80,
        'visit',
        '@’s estimate of what we would generate was out by two per cent.',
        'Told us that a battery would not pay for itself, which cost @ a sale.',
      ),
      service(
        'Inverter repair',
        150,
        'from',
        'Our installer had gone bust, and @ took the system on.',
      ),
    ],
  },
  chimney: {
    bios: ['Third-generation sweep. Brushes, a camera and not a smut on the carpet.'],
    services: [
      service(
        'Chimney sweeping',
        70,
        'fixed',
        '@ took two bags of jackdaw nest out of the flue.',
        'White carpet, and you would not know that anyone had been.',
      ),
      service('Stove fitting', 950, 'from', 'The front room is warm at last, on half the logs.'),
    ],
  },
  architecture: {
    bios: ['Architect for small houses with big ideas: light, storage and planning permission.'],
    services: [
      service(
        'Design consultation',
        220,
        'visit',
        'In an hour @ found us a utility room that we did not know we had.',
        'Worth it for the one sketch on the back of an envelope.',
      ),
      service(
        'Planning application',
        1900,
        'from',
        'Granted first time, on a street where nothing is.',
      ),
    ],
  },
};
