import { de, en } from '../choices.js';

export default {
  en: {
    sure: `deep_tissue, hot_stone, trigger_point, shiatsu, reflexology, aromatherapy, back_rub,
      foot_rub, knead, rubdown, knot|tight|tense|tension muscle|shoulder|back|neck,
      relax|relaxing|unwind|pamper treatment|hour|body|spa|oil|treat,
      massage ${en.limb}|pregnancy|pregnant|sports|feet|foot, hot_oil, hot_oils, massages,
      lymphatic, indian_head, knots,
      shoulders|neck|muscles rock|solid|concrete|wound|stiff desk|stress|work, spa_day, pampering,
      full_body, work|worked|ease|release|loosen tension|knots|muscles,
      rub my_back|shoulders|feet|neck`,
    clear: `tension, tense, knot, relax, relaxation, unwind, spa, pamper, bad_back, destress,
      sore|aching|tired|stiff muscle|shoulders|legs, loosen up|muscle`,
    hints: `stress, sore, tight, stiff, neck, shoulder, muscle, thai, wellness, ache, rub,
      my_back, oils, voucher, treat, soothing`,
  },
  de: {
    sure: `massieren, verspannung, verspannt, durchkneten, kneten, triggerpunkt, faszien,
      reflexzonen, hot_stone, verspannt|verspannung|verhärtet nacken|rücken|schulter,
      muskeln lockern, massage ${de.limb}|schwanger, thaimassage, wellnessbehandlung, ölmassage,
      verwöhnprogramm, lomi, steinhart nacken|schultern|rücken, hart nacken|schultern,
      lockern nacken|schultern|rücken, myogelosen`,
    clear: `entspannung, entspannen, muskelkater, verhärtung, verwöhnen, wellness`,
    hints: `nacken, schulter, rücken, muskel, verhärtet, wohlfühlen, erholung, abschalten,
      gestresst, gutschein, öl, wohltuend, auszeit`,
  },
};
