import { de, en } from './choices.js';

const security = {
  en: {
    sure: `alarm, surveillance, intruder, burglar_alarm, security_camera, video_doorbell, ring_doorbell,
      motion_sensor, motion_detector, access_control, panic_button, burglar, security_light,
      camera install|fit|door|driveway|outside|house|shop|monitor|watch|garden|gate|drive|property|doorbell,
      secure|protect|safer house|home|property|shop|premises`,
    clear: `security, burglary, burgled, break-in, broken_into, sensor, siren, thieves, theft`,
    hints: `camera, secure, monitor, keypad, stolen`,
  },
  de: {
    sure: `alarm, überwachungskamera, einbruchschutz, einbruchmeldeanlage, einbruchsicher, einbrecher,
      überwachung, zutrittskontrolle, videoklingel, videotürklingel, sicherheitssystem,
      kamera installieren|eingang|haustür|einfahrt|hof|grundstück|anbringen|haus|garten|montieren|laden,
      haus|wohnung|laden sichern|absichern|schützen|überwachen|sicherer, einbruch schutz|schützen|sichern|angst`,
    clear: `einbruch, eingebrochen, überwachen, sirene, diebe, diebstahl, sensor`,
    hints: `kamera, sicherheit, melder`,
  },
};

const laundry = {
  en: {
    sure: `ironing, ironed, dryclean, wash_and_fold, starch, launder,
      ${en.clothes}|duvet|linen|sheets|tablecloth|bedding|quilt|silk|towels|curtains clean|wash|stain|press|iron|spill|spilt|crease,
      pile|basket|load washing`,
    clear: `duvet, linen, bedding, tablecloth, pressed, creased`,
    hints: `iron, shirt, stain, fold, silk, cashmere, wash`,
  },
  de: {
    sure: `bügeln, bügelwäsche, mangeln, wäscheberg, hemdenservice,
      ${de.clothes}|bettdecke|daunendecke|daunenjacke|tischdecke|bettwäsche|seide|wäsche|gardinen reinigen|reinigung|waschen|gewaschen|fleck|bügeln`,
    clear: `wäsche, bettwäsche, daunendecke, bettdecke, tischdecke, zerknittert`,
    hints: `hemd, fleck, waschen, seide, daunen`,
  },
};

const tailoring = {
  en: {
    sure: `hem, hemmed, zip, zipper, resole, reheel, sew, sewn, darn, embroidery,
      ${en.clothes}|sleeve|waist|lining alter|shorten|lengthen|taken|take_in|take_up|let_out|long|big|tight|loose|baggy|torn|rip|tear|hole|mend|patch|button|fit|made|bespoke|measure|split,
      shoe|boot|sandal|stiletto|heels|brogues repair|mend|fix|sole|stretch|snap|worn|heel|broke|hole,
      handbag|bag strap|repair`,
    clear: `alter, seam, sleeve, stitch, ${en.clothes.replace('|coat', '')}, shoe, boots`,
    hints: `button, lining, waist, sole, fabric, coat, leather`,
  },
  de: {
    sure: `reißverschluss, besohlen, nähen, umnähen, annähen, abnähen, saum, säumen, maßanzug, absätze, stopfen,
      ${de.clothes}|ärmel|bund|futter kürzen|enger|weiter|ändern|lang|weit|eng|groß|loch|gerissen|riss|flicken|anpassen|knopf|maß|maßgeschneidert|abstecken,
      schuh|stiefel|pumps|sandalen|wanderschuhe sohle|absatz|reparieren|kaputt|weiten|kleben|durchgelaufen`,
    clear: `naht, ärmel, sohle, absatz, schuh, stiefel, ${de.clothes}`,
    hints: `knopf, kürzen, flicken, stoff, änderung`,
  },
};

export const homeServices = { security, laundry, tailoring };
