// Work that no category covers, so that its words lead to no trade at all.
export default {
  en: {
    sure: `tune|tuner|tuning|repair|restring piano|guitar|violin, jeweller, jeweler, goldsmith,
      watchmaker, clock|wristwatch|necklace repair|fix, taxi, chauffeur, detective, astrologer,
      travel_agent, watch_repair, watch battery|strap, ring resize|resized, engraving, engrave,
      car_wash, valeting, sharpen knives|knife, picture_framing, pool maintenance|cleaning,
      genealogy, tarot, psychic, personal_shopper, limo, boat repair|engine`,
  },
  de: {
    sure: `klavier|flügel stimmen|verstimmt, klavierstimmer, juwelier, goldschmied, uhrmacher,
      uhr reparieren, taxi, detektiv, reisebüro, uhrenbatterie, ring weiten|verkleinern, gravur,
      gravieren, messer schleifen|schärfen, ahnenforschung, wahrsagerin, kartenlegen, autowäsche`,
  },
};
