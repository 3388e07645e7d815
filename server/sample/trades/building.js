import { service } from './service.js';

export const building = {
  plumbing: {
    bios: [
      'Plumber for sixteen years, eleven of them in Dublin’s old redbricks. I find the cause of a leak before I open a wall, and I leave the place as clean as I found it.',
      'Second-generation plumber. Small jobs are as welcome as big ones, and I keep two slots a day free for emergencies.',
      'I fit bathrooms from start to finish, tiling included, so you deal with one person.',
      'Drains, pumps and low water pressure are my speciality. I carry a drain camera in the van.',
      'Apartment plumbing for owners and landlords, with photos and a written report after each visit.',
    ],
    services: [
      service(
        'Leak repair',
        85,
        'from',
        'Water coming through the kitchen ceiling on a Sunday night. @ was here in forty minutes and had it stopped in ten.',
        'Two others wanted to take up the whole bathroom floor. @ traced the leak to one cracked fitting behind the bath panel.',
        'A pipe burst in the attic during the cold snap. @ talked me through finding the stopcock while driving over.',
        'Our kitchen tap had dripped for a year. @ fixed it with a new cartridge instead of selling us a tap.',
      ),
      service(
        'Blocked drain or toilet',
        95,
        'fixed',
        'Blocked toilet the morning of a christening, with thirty people on the way. @ saved the day.',
        '@ put a camera down the drain, showed me the tree roots and cleared them there and then.',
        'The shower had been draining slowly for months. Sorted in half an hour, and @ showed me how to keep it that way.',
      ),
      service(
        'Bathroom fitting',
        2400,
        'from',
        '@ turned our avocado-green bathroom into a walk-in shower in eight days, and we were never a night without a toilet.',
        'Squeezed a loo and basin under our stairs when everyone else said it would not fit. The tiling is perfect.',
        '@ fitted a level shower and grab rails for my dad, and was so patient with him throughout.',
      ),
      service(
        'General plumbing',
        65,
        'hour',
        'Plumbed in the dishwasher, moved the washing machine and added an outside tap, all in one visit.',
        'We finally have decent water pressure upstairs. @ replaced the pump and it is whisper quiet.',
      ),
    ],
  },
  electrical: {
    bios: [
      'Registered electrician for homes and small shops. Every job is tested and certified.',
      'I specialise in rewiring older houses while you still live in them, one room at a time.',
      'Car chargers, garden lighting and smart controls, installed neatly and explained properly.',
      'Fault finding is the part I enjoy. If it trips, flickers or hums, I will work out why.',
    ],
    services: [
      service(
        'Fault finding',
        70,
        'hour',
        'The trip switch went every time it rained. @ found water in an outside light within twenty minutes.',
        'Lost power to half the house on Christmas Eve and @ still came out. Turkey saved.',
        '@ spotted a scorched wire behind the cooker that two other people had missed.',
      ),
      service(
        'Sockets and lighting',
        60,
        'from',
        'Six new sockets and three pendant lights, and you would never know the walls had been touched.',
        '@ talked us out of twelve spotlights and into five. The kitchen looks far better for it.',
      ),
      service(
        'Fuse board upgrade',
        520,
        'fixed',
        'Replaced our ancient fuse board in a morning and labelled every circuit. Certificate arrived the next day.',
        'We bought a 1930s house with frightening wiring. @ made it safe in stages we could afford.',
      ),
      service(
        'Car charger installation',
        850,
        'from',
        '@ fitted our car charger, hid the cable run completely and helped with the grant form.',
      ),
    ],
  },
  heating: {
    bios: [
      'Registered gas installer. I service and repair every common boiler and carry most parts with me.',
      'Heat pumps and heating controls. I measure the house before I recommend anything.',
      'Oil and gas heating engineer for twenty years. No heat and small children? You go to the top of the list.',
    ],
    services: [
      service(
        'Boiler service',
        95,
        'fixed',
        '@ has serviced our boiler for five years and reminds us when it is due.',
        'A proper service that took the full hour. @ also replaced our out-of-date carbon monoxide alarm.',
      ),
      service(
        'Boiler repair',
        110,
        'from',
        'No heat, a newborn and frost on the windows. @ came that evening with the right part in the van.',
        'We were told we needed a new boiler. @ changed one valve and it has run perfectly for two winters.',
        'The boiler kept losing pressure and nobody knew why. @ found it in a single visit.',
      ),
      service(
        'Radiators and controls',
        70,
        'hour',
        'The back bedroom is warm for the first time since we moved in. @ flushed and balanced every radiator.',
        'Put in zoned controls and our gas bill dropped by about a fifth.',
      ),
    ],
  },
  carpentry: {
    bios: [
      'I design and build alcove units, wardrobes and window seats in my own workshop.',
      'Joiner with a soft spot for sash windows and old pine doors. I repair before I replace.',
      'Kitchens, floors and stairs. You get a drawing and a fixed price first.',
    ],
    services: [
      service(
        'Fitted shelves and wardrobes',
        480,
        'from',
        'There is not one straight wall in our cottage, yet the shelves @ built look as if they grew there.',
        '@ turned the dead space under our stairs into drawers for shoes, coats and the hoover.',
        'Wardrobes into a sloping attic ceiling, for less than the showroom wanted for flat-pack.',
      ),
      service(
        'Doors and windows',
        55,
        'hour',
        'Our sash windows open for the first time in decades, and the draught is gone.',
        'Hung seven doors in two days. Every one shuts with a soft click.',
      ),
      service(
        'Kitchen fitting',
        1400,
        'from',
        '@ fitted our kitchen and cut the oak worktop around a chimney breast beautifully.',
        'Kept our old cabinets and made new doors for them. Visitors think it is a new kitchen.',
      ),
    ],
  },
  painting: {
    bios: [
      'Painter and decorator. Most of a good finish is preparation, so that is where my time goes.',
      'Interiors and wallpaper, with low-odour paints and honest colour advice.',
      'Front doors, railings and house fronts, painted to stand up to sea air.',
    ],
    services: [
      service(
        'Room painting',
        280,
        'from',
        'Hall, stairs and landing in four days, with the sharpest edges I have ever seen.',
        '@ painted the nursery the week before the baby came, and put all the furniture back afterwards.',
        'Treated the damp stain on the ceiling properly instead of painting over it. A year on it has not come back.',
      ),
      service(
        'Wallpapering',
        45,
        'hour',
        'Very dear wallpaper with a very awkward pattern, and I cannot find a single join.',
        '@ stripped four layers of woodchip without a word of complaint. The walls are like glass now.',
      ),
      service(
        'Exterior painting',
        950,
        'from',
        'People stop to take photos of our yellow front door now. The colour was @’s idea.',
        'Did the whole front of the house between showers, and covered every plant first.',
      ),
    ],
  },
  roofing: {
    bios: [
      'Slate and tile roofer. I photograph everything up there so you can see what you are paying for.',
      'Flat roofs, skylights and chimneys, with a written guarantee.',
      'Family roofing firm. After a storm we make things safe first and talk about money second.',
    ],
    services: [
      service(
        'Roof repair',
        180,
        'from',
        'The storm took a dozen slates. @ had a cover on by lunchtime and matching slates up two days later.',
        'A cold caller told my mother she needed a new roof. @ went up, took photos and replaced three tiles.',
        'Three people failed to stop the leak by our chimney. @ redid the flashing and it has been dry since.',
      ),
      service(
        'Gutter cleaning',
        90,
        'fixed',
        'Cleared the gutters front and back and fixed a loose bracket for nothing.',
        'There was a small tree growing in our gutter. @ sent before and after pictures while I was at work.',
      ),
      service(
        'Flat roof replacement',
        1900,
        'from',
        'New flat roof on the kitchen extension in three days, and the room is noticeably warmer.',
        '@ replaced the roof and put in a skylight. Not a nail left in the garden.',
      ),
    ],
  },
  locksmith: {
    bios: [
      'Licensed locksmith, on call day and night. I open nine doors in ten without drilling.',
      'Locks, hinges and handles for every kind of door and window. The price on the phone is the price you pay.',
      'I help people make a new home secure, and I will tell you when what you have is good enough.',
    ],
    services: [
      service(
        'Lockout',
        90,
        'fixed',
        'Locked out in my slippers with the dinner in the oven. @ had me back inside before it burned.',
        'Key snapped in the lock at midnight. @ got it out without damaging the door.',
        'My toddler bolted the bathroom door from inside. @ kept both of us calm and had it open in a minute.',
      ),
      service(
        'Lock replacement',
        75,
        'from',
        'Changed every lock the day we got our keys, and now one key opens them all.',
        '@ came the morning after our break-in and was kind as well as quick.',
      ),
      service(
        'Door and window repairs',
        60,
        'visit',
        'The patio door had not locked properly in years. One small part, and it is like new.',
        'Fitted safety catches to all the upstairs windows in under an hour.',
      ),
    ],
  },
  'car-repair': {
    bios: [
      'Independent garage for all makes. I ring before doing anything that was not agreed.',
      'Mobile mechanic. I service your car on your own driveway or in the car park at work.',
      'Trained on hybrids and electric cars, at well under main dealer prices.',
    ],
    services: [
      service(
        'Full service',
        190,
        'fixed',
        '@ has kept our fifteen-year-old Corolla on the road long past what it deserves.',
        'Collected the car from my office and had it back, serviced and washed, by five.',
      ),
      service(
        'Brakes and clutch',
        140,
        'from',
        'The dealer quoted for discs and pads all round. @ showed me that only the front pads were worn.',
        'Clutch went two days before our holiday. @ stayed late so that we made the ferry.',
      ),
      service(
        'Diagnostics and test preparation',
        60,
        'fixed',
        'Failed the car test on four things. @ fixed them in a day and it sailed through.',
        'Tracked down a rattle that had been driving me mad for a year. It was a loose heat shield.',
        'Engine light on and I feared the worst. @ replaced a sensor while I had a coffee.',
      ),
    ],
  },
};
