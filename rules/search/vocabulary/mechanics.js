import { de, en } from './choices.js';

const carRepair = {
  en: {
    sure: `clutch, gearbox, exhaust, muffler, mot, nct, alternator, windscreen, windshield, bumper, cambelt,
      coolant, catalytic, bodywork, handbrake, misfire, carburettor, dpf, oil_change, timing_belt, spark_plug,
      head_gasket, shock_absorber, jump_start, wheel_alignment, wheel_bearing, starter_motor, engine_light,
      power_steering, wing_mirror, warning|dashboard|brake|oil|airbag light, smoke bonnet|hood|engine,
      ${en.car} start|battery|noise|service|overheat|scratch|paint|heater|ac|aircon|air_conditioning|radiator|door|leak|broke|repair|fix|rattle|stall|dent|brake|tyre|tire|oil|rust|window|pull|shake`,
    clear: `mechanic, ${en.car.replace('|van', '')}, auto, engine, brake, tyre, tire, transmission, suspension,
      steering, wiper, dent, headlight, dashboard, ignition, diesel, turbo, bonnet, alloy, radiator_grille,
      flat_battery, broke_down, broken_down, noise|squeal|grind driving|braking|accelerate|slow_down, bmw, audi, vw, toyota,
      volkswagen, nissan, skoda, hyundai, renault, peugeot, volvo, honda, vauxhall, fiesta, corolla`,
    hints: `wheel, battery, oil, gear, motor, van, stall, rattle, grind, squeal, overheat, breakdown, fuel,
      petrol, ford, garage, puncture, motorway, mercedes`,
  },
  de: {
    sure: `kfz, bremsscheibe, reifenwechsel, radwechsel, kupplung, getriebe, auspuff, tüv, hauptuntersuchung,
      ölwechsel, zahnriemen, keilriemen, lichtmaschine, anlasser, zündkerze, stoßdämpfer, stoßstange,
      windschutzscheibe, frontscheibe, steinschlag, scheibenwischer, karosserie, kühlwasser, starthilfe,
      motorkontrollleuchte, blechschaden, katalysator, motorhaube, handbremse, radlager, servolenkung,
      winterreifen, sommerreifen, kotflügel, autobatterie, außenspiegel, turbolader, lenkrad,
      ${de.car} springt|anspringen|batterie|klimaanlage|kratzer|lack|lackieren|geräusch|heizung|licht|öl|inspektion|delle|beule|ruckelt|klappert|bremse|reifen|scheibe|rost|kaputt`,
    clear: `mechaniker, werkstatt, ${de.car}, motor, bremse, bremsbelag, reifen, inspektion, lenkung,
      scheinwerfer, delle, panne, kontrollleuchte, warnleuchte, achse, plakette, öl verliert|wechseln,
      springt nicht an, opel, passat, diesel`,
    hints: `batterie, öl, felge, gang, ruckeln, klappern, quietschen, kratzer, beule, unfall, kühler, autobahn`,
  },
};

const bikeRepair = {
  en: {
    sure: `${en.bike.replace('|cycle', '')}, derailleur, inner_tube, handlebar, bottom_bracket, groupset, spokes,
      ${en.bike} puncture|tyre|tire|brake|gear|chain|wheel|service|battery|motor|pedal|fix|repair|flat|fork|light|frame,
      chain slip|off|snap|skip|gear|rusty, buckled|true wheel`,
    clear: `pedal, saddle, shimano, puncture, crank, cycling, scooter, cassette`,
    hints: `chain, gear, wheel, cycle`,
  },
  de: {
    sure: `${de.bike.replace('|rad|', '|')}, gangschaltung, kettenschaltung, nabenschaltung, speiche, tretlager,
      fahrradkette, fahrradreifen, schaltwerk, kinderrad, hollandrad, gravelbike, dynamo,
      ${de.bike} platten|platt|reifen|bremse|kette|schaltung|inspektion|akku|schlauch|licht|acht|reparieren|motor|wartung,
      kette springt|gerissen|rutscht|abgesprungen, acht|achter|eiert hinterrad|vorderrad|felge`,
    clear: `rad, schaltung, lenker, sattel, pedal, hinterrad, vorderrad, e-scooter, plattfuß`,
    hints: `kette, platten, schlauch, ritzel`,
  },
};

const itHelp = {
  en: {
    sure: `computer, laptop, pc, macbook, imac, ipad, iphone, smartphone, wifi, broadband, router, modem,
      printer, malware, ransomware, antivirus, hacked, phishing, password, ssd, linux, ethernet, motherboard,
      icloud, vpn, chromebook, spyware, firewall, playstation, xbox, hard_drive, hard_disk, blue_screen,
      data_recovery, it_support, it_guy, it_person, it_help, smart_tv, home_network, pop-ups,
      recover|lost|deleted|transfer|backup|back_up file|data|photo, windows_10, windows_11,
      windows update|reinstall|crash|boot, phone|tablet screen|setup|set_up|battery|repair|charge|broken|dropped|smashed|cracked,
      locked account|email|phone|laptop|computer, virus laptop|computer|pc, internet slow|drop|down|connection`,
    clear: `mac, android, tablet, internet, scanner, virus, email, outlook, software, backup, bluetooth, server,
      desktop, microsoft, gmail, browser, reboot, webcam, excel, whatsapp, usb, hdmi, login, log_in, nas,
      cracked|black|frozen screen`,
    hints: `screen, phone, network, data, file, slow, crash, boot, update, keyboard, monitor, online, print,
      tech, app, signal, setup, connection`,
  },
  de: {
    sure: `computer, laptop, pc, rechner, notebook, handy, smartphone, wlan, drucker, festplatte, datenrettung,
      datensicherung, trojaner, gehackt, passwort, kennwort, betriebssystem, fritzbox, arbeitsspeicher,
      grafikkarte, bluescreen, repeater, zugangsdaten, heimnetzwerk, router,
      daten|dateien|fotos retten|weg|gelöscht|sichern|wiederherstellen|übertragen,
      windows installieren|startet|aufsetzen|update, fernseher|telefon|tablet einrichten,
      display gesprungen|kaputt|gebrochen, internet langsam|bricht|geht|weg`,
    clear: `viren, bildschirm, netzwerk, tastatur, hochfahren, abgestürzt, absturz, treiber, glasfaser, windows,
      internet, fährt hoch, kein empfang|netz`,
    hints: `daten, datei, langsam, einrichten, installieren, display, akku, drucken, programm, verbindung,
      telefon, technik, mail`,
  },
};

export const mechanics = { 'car-repair': carRepair, 'bike-repair': bikeRepair, 'it-help': itHelp };
