import { de, en } from '../choices.js';

export default {
  en: {
    sure: `hem, hemmed, zip, zipper, resole, reheel, sew, sewn, darn, embroidery,
      shoe|boot|sandal|stiletto|heels|brogues repair|mend|fix|sole|stretch|snap|worn|heel|broke|
        hole, handbag|bag strap|repair, taken_in, taken_up,
      let_out dress|trousers|suit|skirt|waist, take_in, inseam, reline, cuffs,
      bridesmaid dress|dresses, made_to_measure suit|shirt|dress, bespoke suit|shirt,
      suit|suits|clothes|trousers|dress hang|weight|fitting|fit,
      heel came|off|broke|snapped|worn shoe|boot, soles, buttonhole sew, name_tapes,
      invisible_mending, costume make|made, sew_on,
      ${en.clothes}|sleeve|waist|lining alter|shorten|lengthen|taken|take_up|long|big|tight|loose|
        baggy|torn|rip|tear|mend|patch|button|made|measure|split|small|short`,
    clear: `alter, seam, sleeve, stitch, ${en.clothes.replace('|coat', '')}, shoe, boots,
      ${en.clothes}|pocket hole|fit`,
    hints: `button, lining, waist, sole, fabric, coat, leather, pocket, collar, thread, frayed,
      size, inch, strap`,
  },
  de: {
    sure: `reißverschluss, besohlen, nähen, umnähen, annähen, abnähen, saum, säumen, maßanzug,
      absätze, stopfen,
      ${de.clothes}|ärmel|bund|futter kürzen|enger|weiter|ändern|lang|weit|eng|groß|loch|gerissen|
        riss|flicken|anpassen|knopf|maß|maßgeschneidert|abstecken,
      schuh|stiefel|pumps|sandalen|wanderschuhe sohle|absatz|reparieren|kaputt|weiten|kleben|
        durchgelaufen, hosenbein, hosenbeine, innenfutter, kunststopfen, maßhemd, maßkleid,
      knopfloch, schuhsohle, enger machen, weiter machen kleid|hose|rock,
      ${de.clothes} passt|sitzt|kurz|zwickt|schlabbert|geplatzt|aufgegangen|auslassen,
      tasche|handtasche henkel|riemen|naht, schneidern, gekürzt`,
    clear: `naht, ärmel, sohle, absatz, schuh, stiefel, ${de.clothes}`,
    hints: `knopf, kürzen, flicken, stoff, änderung, größe, kragen, faden, zentimeter`,
  },
};
