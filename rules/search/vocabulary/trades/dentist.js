import { de, en } from '../choices.js';

export default {
  en: {
    sure: `tooth, teeth, toothache, molar, gums, gum, braces, invisalign, denture, root_canal,
      orthodontic, overbite, underbite, tartar, veneers, aligners, gingivitis, scale_and_polish,
      bad_breath,
      teeth|tooth clean|whiten|straighten|grind|chip|crack|broke|crooked|pull|${en.hurts}|wisdom|
        checkup, filling|crown fell|fallen|lost|came|loose|out, wisdom_tooth, wisdom_teeth,
      false_teeth, milk_tooth, incisor, canine tooth, mouthguard, night_guard, extraction,
      bruxism, sensitive|pain|hurt|twinge cold|hot|sweet drink|eat|bite|chew|ice,
      pain|hurt chew|chewing|biting, molar|tooth|gum pain|sharp|ache|back,
      whiter|straighter|nicer smile, cap came|fell|off tooth, check-up polish, floss,
      swollen cheek|face jaw, a_filling, fillings, filling tooth|white|replace`,
    clear: `cavity, cavities, implant, crown, plaque, abscess, whitening, retainer, enamel, jaw`,
    hints: `mouth, smile, bite, chew, bridge, filling`,
  },
  de: {
    sure: `zahn, zahnschmerzen, zahnweh, zahnfleisch, karies, plombe, zahnspange, weisheitszahn,
      backenzahn, schneidezahn, wurzelbehandlung, zahnreinigung, zahnstein, zahnersatz, gebiss,
      parodontose, parodontitis, bleaching, mundgeruch, überbiss, knirschschiene, zähneknirschen,
      inlay, zahn ${de.hurts}|abgebrochen|loch|ziehen|reinigen|aufhellen|schief|putzen|wackelt,
      füllung|krone rausgefallen|herausgefallen|locker|verloren|raus, zähne, zahnlücke, zahnkrone,
      zahnprothese, zahnimplantat, zahnbrücke, milchzahn, eckzahn, zahnwurzel, wurzelkanal,
      zahnfüllung, zahnbelag, zahnkontrolle, kieferorthopädie, fehlbiss, aufbissschiene, amalgam,
      die_dritten, kauen|beißen ${de.hurts}, kaltem|süßem|heißem zieht|schmerzt|empfindlich,
      bonusheft, lächeln weißer|schöner`,
    clear: `füllung, krone, implantat, spange, prophylaxe, prothese, knirschen, kiefer,
      dicke backe`,
    hints: `mund, kauen, brücke, backe`,
  },
};
