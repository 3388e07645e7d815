const personalTraining = {
  en: {
    sure: `fitness, workout, gym, cardio, hiit, bootcamp, weightlifting, bodybuilding, kettlebell, deadlift, crossfit,
      calisthenics, six_pack, tone_up, bulk_up, in_shape, into_shape, out_of_shape, get_fit, getting_fit,
      strength_training, lose|losing|loss|shed|drop|shift weight|pounds|kilos|kg|fat|belly|stone,
      build|gain muscle|strength|stamina, lift weights, train|training|prepare marathon|5k|10k|triathlon`,
    clear: `trainer, exercise, strength, abs, stamina, endurance, marathon, triathlon, 5k, 10k, overweight, unfit,
      squat, slimming, toning, weights, work_out, get|keep|stay fitter|stronger|toned|active, running coach|plan|start`,
    hints: `training, train, coach, weight, muscle, run, jog, core, strong, slim, motivate`,
  },
  de: {
    sure: `fitness, muskelaufbau, krafttraining, kraftsport, trainingsplan, fitnessstudio, bauchfett, sixpack,
      lauftraining, abspecken, bierbauch, muckibude, hantel, liegestütz, in_form,
      gewicht|kilo|pfunde verlieren|runter|reduzieren|loswerden|abnehmen, fit|fitter werden|bleiben|machen,
      muskeln|kraft|kondition aufbauen, sport machen|anfangen|treiben|motivieren|abnehmen, fett verbrennen|verlieren|abbauen,
      marathon|halbmarathon|triathlon trainieren|vorbereiten|vorbereitung`,
    clear: `abnehmen, trainieren, trainer, ausdauer, kondition, übergewicht, halbmarathon, marathon, joggen,
      sportlich, schlank, bauch weg|beine, schweinehund`,
    hints: `gewicht, kraft, figur, bauch, laufen, bewegung, kilo, straffen, training, sport`,
  },
};

const yoga = {
  en: {
    sure: `hatha, vinyasa, ashtanga, iyengar, kundalini, reformer, meditation, meditate, mindfulness, breathwork, asana,
      pranayama, tai_chi, qigong, sun_salutation, downward_dog, yogi, barre,
      yoga|pilates pregnancy|pregnant|prenatal|back|class|beginner|postnatal|stress,
      stretch|flexibility|flexible|breathing class|mat|gentle|improve|more|poses|session`,
    clear: `flexibility, stretching, yin, poses, breathing exercises`,
    hints: `mat, stretch, flexible, breathing, core`,
  },
  de: {
    sure: `meditation, meditieren, achtsamkeit, atemübungen, sonnengruß, qigong, qi_gong, asana, herabschauender_hund,
      yoga|pilates schwanger|schwangere|rücken|kurs|anfänger, dehnen|beweglicher|gelenkiger kurs|matte|atmen|werden|atmung`,
    clear: `dehnen, dehnübungen, dehnung, gelenkig, entspannungskurs`,
    hints: `matte, atmung, atmen, beweglich`,
  },
};

const hairdressing = {
  en: {
    sure: `haircut, hairstyle, hairdo, balayage, lowlights, perm, blowdry, blow_dry, updo, cornrows, dreadlocks, beard,
      keratin, split_ends, skin_fade, buzz_cut, mullet, moustache, short_back_and_sides,
      hair cut|colour|color|trim|extension|wedding|bridal|dye|done|style|bleach|straighten|grey|gray|curly,
      roots done|touch|grey|gray|showing, cut colour|color|dry`,
    clear: `hair, fringe, bangs, highlights, ombre, blowout, braid, shave, blonde, curl, dye, stylist, restyle, wig,
      undercut, brunette, afro, pixie|bob|mens|ladies|kids cut, grey|gray cover`,
    hints: `cut, trim, salon, fade, bleach, roots, frizzy, straighten, style, bob`,
  },
  de: {
    sure: `haarschnitt, frisur, strähne, strähnchen, dauerwelle, blondieren, föhnen, bart, rasur, hochsteckfrisur,
      brautfrisur, spliss, haarverlängerung, herrenschnitt, damenschnitt, haarfarbe, frisieren, hochstecken,
      haare|spitzen|pony|bart schneiden|geschnitten|färben|tönen|stutzen|glätten|ab, ansatz färben|nachfärben|grau|rausgewachsen`,
    clear: `haar, färben, tönung, locken, rasieren, zopf, flechten, kurzhaar, mähne, styling, perücke, blond`,
    hints: `schneiden, schnitt, spitzen, pony, ansatz, glätten`,
  },
};

const skinAndNails = {
  en: {
    sure: `manicure, pedicure, mani, pedi, shellac, acrylics, cuticle, facial, skincare, blackhead, waxing, sugaring,
      eyebrow, brow, eyelash, lash, microblading, microneedling, makeup, botox, dermaplaning, hair_removal, spray_tan,
      bikini_line, chemical_peel, lip_filler, anti-ageing, anti-aging, electrolysis, microdermabrasion,
      nail gel|done|acrylic|polish|art|extension|paint|infill, unwanted|laser|facial|lip|chin hair,
      lash|eyelash extension|lift|tint, legs|bikini|brazilian|back|chest wax, make_up wedding|bridal|done|party`,
    clear: `beauty, nail, fingernail, skin, acne, pimple, wrinkle, pores, wax, threading, cosmetic, tan, complexion,
      breakout, exfoliate, fillers`,
    hints: `face, gel, salon, lip, tint, laser, glow, spots`,
  },
  de: {
    sure: `gelnägel, maniküre, pediküre, gesichtsbehandlung, gesichtsreinigung, hautpflege, mitesser, augenbraue,
      wimper, schminken, enthaarung, enthaaren, haarentfernung, epilieren, peeling, nagellack, brautstyling,
      wimpernverlängerung, wimpernlifting, makeup, acrylnägel, nagelmodellage, haare entfernen|lasern,
      beine wachsen|enthaaren, nägel lackieren|machen|gemacht|auffüllen|modellieren, wimpern|augenbrauen färben|zupfen, unreine haut`,
    clear: `nagel, fingernagel, gesicht, haut, akne, pickel, falten, braue, poren, teint, augenringe, hyaluron`,
    hints: `lippen, zupfen, unrein, schönheit`,
  },
};

const tattoo = {
  en: {
    sure: `pierce, inked, tatt, septum, helix, tragus, fine_line, blackwork, cover-up,
      ear|nose|belly|navel|tongue|lip|eyebrow|nipple|cartilage pierce|stud|ring|hoop,
      ink arm|forearm|sleeve|skin|back|wrist|shoulder|first|new|ankle|leg, tattoo cover|design|name|sleeve|remove`,
    clear: `half_sleeve, full_sleeve, henna`,
    hints: `ink, stud, forearm, earring`,
  },
  de: {
    sure: `tätowieren, piercen, ohrloch, ohrlöcher, nasenring, bauchnabelpiercing, arschgeweih,
      stechen|gestochen motiv|unterarm|ohr|nase|namen|schriftzug|bauchnabel|lassen|oberarm|haut`,
    clear: `motiv unterarm|oberarm|haut|arm|rücken`,
    hints: `motiv, tinte, ohrring, stechen`,
  },
};

export const beauty = {
  'personal-training': personalTraining,
  yoga,
  hairdressing,
  beauty: skinAndNails,
  tattoo,
};
