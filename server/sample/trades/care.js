import { service } from './service.js';

export const care = {
  childcare: {
    bios: [
      'Registered childminder with a garden, a dress-up box and a first aid certificate.',
      'Montessori teacher by day, babysitter in the evenings and at weekends. Garda vetted.',
      'After-school care with collection, homework and a hot dinner.',
    ],
    services: [
      service(
        'Babysitting',
        15,
        'hour',
        'Our two now ask when we are going out so that @ can come over.',
        'First night out since the baby. @ sent one photo of her asleep and let us enjoy dinner.',
        '@ is completely unfazed by our son’s nut allergy and knew how to use his pen.',
      ),
      service(
        'Childminding day',
        65,
        'visit',
        '@ minded both our girls from ten months until school. Part of the family at this point.',
        'They are outdoors every day whatever the weather, and he comes home filthy and delighted.',
      ),
      service(
        'After-school care',
        30,
        'visit',
        'Homework done and dinner eaten by the time I collect. Our evenings are transformed.',
        'My shy six-year-old has come right out of her shell with @.',
      ),
    ],
  },
  'elder-care': {
    bios: [
      'Former nurse helping older people stay in their own homes, on their own terms.',
      'Company, errands and lifts to appointments. I make a decent scone too.',
      'Qualified carer with dementia training. Families get a short note after every visit.',
    ],
    services: [
      service(
        'Home care visit',
        28,
        'hour',
        'Dad swore he would not have a carer in the house. He now puts on a tie when @ is due.',
        '@ noticed Mam was a little confused and got her to the doctor. It was an infection, caught early.',
        'Helped my husband get back on his feet after his hip operation, always with dignity.',
      ),
      service(
        'Companionship and errands',
        22,
        'hour',
        'I live abroad, and the note @ sends after each visit lets me sleep at night.',
        'Takes my aunt to the library and for a walk on the pier every week. She lives for it.',
      ),
      service(
        'Overnight care',
        160,
        'visit',
        '@ gave me my first full night’s sleep in months of caring for my mother.',
        'Calm and reassuring when Dad wakes and does not know where he is.',
      ),
    ],
  },
  'pet-care': {
    bios: [
      'Small-group dog walks on the beach and in the park, never more than four at a time.',
      'Veterinary nurse offering pet sitting, including animals that need tablets or injections.',
      'Gentle one-to-one dog grooming, with no cages and no rush.',
    ],
    services: [
      service(
        'Dog walking',
        16,
        'visit',
        'Our rescue lurcher trusts about three people in the world, and @ is one of them.',
        'Biscuit sits at the window from eleven waiting for @, and comes home towelled and exhausted.',
        'Has not missed a walk in two years, sideways rain included.',
      ),
      service(
        'Pet sitting',
        35,
        'visit',
        '@ looked after our diabetic cat for a fortnight, injections and all, with a photo every day.',
        'Came home to a happy dog, watered plants and milk in the fridge.',
      ),
      service(
        'Dog grooming',
        50,
        'from',
        'Our cockapoo went in a matted doormat and came out a teddy bear.',
        'The only groomer who has ever managed to clip his nails without a drama.',
      ),
    ],
  },
};
