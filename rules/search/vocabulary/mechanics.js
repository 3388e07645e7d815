const locksmith = {
  en: {
    trade: `locksmith`,
    clear: `lock, key, lockout, unlock, deadbolt, deadlock, padlock, keyhole, latch, rekey, mortice,
      burglary, burglar, burgled, locked out|myself|outside|inside, shut out|myself,
      lost|spare|snapped|broken|stuck|cut|copy|forgot|left key, change|jam|smart lock, break-in,
      broken|broke into, door slammed|open|security, cant|cannot inside|into, open safe, car key`,
    hints: `door, safe, security, jam, cylinder, stolen, secure, bolt, slam`,
  },
  de: {
    trade: `schlüsseldienst, schlüsselnotdienst, schlosser, aufsperrdienst`,
    clear: `schlüssel, schloss, türschloss, schließzylinder, schließanlage, ausgesperrt, aussperren,
      ausgeschlossen, eingesperrt, zugefallen, türöffnung, aufschließen, abschließen, aufsperren,
      einbruch, eingebrochen, einbrecher, einbruchschutz, tresor, riegel, panzerriegel,
      schlüssel verloren|abgebrochen|steckt|vergessen|nachmachen, tür|haustür öffnen|zugezogen,
      komme wohnung|haus|rein`,
    hints: `tür, haustür, wohnungstür, zylinder, verloren, sicherheit, gestohlen, abgebrochen`,
  },
};

const carRepair = {
  en: {
    trade: `mechanic, car|auto repair, bodyshop, body shop`,
    clear: `car, vehicle, auto, engine, brake, tyre, tire, clutch, gearbox, transmission, exhaust,
      muffler, mot, alternator, suspension, steering, windscreen, windshield, wiper, bumper, dent,
      headlight, dashboard, coolant, cambelt, puncture, ignition, motorbike, motorcycle, diesel,
      catalytic, bodywork, turbo, garage, oil change|leak, flat tyre|tire|battery, timing belt|chain,
      engine|warning|brake|dashboard light, spark plug, wheel alignment|bearing, jump start,
      car start|battery|noise|service|overheat|scratch|paint|heater|ac|aircon|radiator|door|leak,
      van|truck start|service|repair|broke, broke|broken down, head gasket, shock absorber`,
    hints: `wheel, battery, oil, gear, motor, van, truck, stall, rattle, grind, squeal, overheat,
      breakdown, scratch, start, drive, fuel, petrol, inspection, bmw, audi, vw, toyota, ford`,
  },
  de: {
    trade: `autowerkstatt, kfz, werkstatt, mechaniker, automechaniker, mechatroniker, autoreparatur`,
    clear: `auto, wagen, fahrzeug, pkw, motor, bremse, bremsbelag, bremsbeläge, bremsscheibe, reifen,
      reifenwechsel, radwechsel, kupplung, getriebe, auspuff, tüv, hauptuntersuchung, inspektion,
      ölwechsel, zahnriemen, keilriemen, lichtmaschine, anlasser, zündkerze, stoßdämpfer, stoßstange,
      lenkung, windschutzscheibe, frontscheibe, steinschlag, scheibenwischer, scheinwerfer, delle,
      karosserie, kühlwasser, panne, starthilfe, motorrad, motorkontrollleuchte, kontrollleuchte,
      warnleuchte, blechschaden, katalysator, springt nicht an, öl|räder wechseln|verliert,
      auto batterie|klimaanlage|kratzer|lack|lackieren|geräusch|heizung|licht`,
    hints: `batterie, öl, rad, felge, gang, ruckeln, klappern, quietschen, kratzer, beule, platten,
      unfall, geräusch, anspringen, kühler, mercedes, opel`,
  },
};

const itHelp = {
  en: {
    trade: `computer help|repair|technician, it support|guy|technician|specialist, tech support, techie`,
    clear: `computer, laptop, pc, mac, macbook, imac, ipad, iphone, android, smartphone, tablet, wifi,
      wi-fi, internet, broadband, router, modem, printer, scanner, virus, malware, ransomware,
      antivirus, hacked, phishing, password, email, e-mail, outlook, software, backup, ssd, linux,
      website, bluetooth, ethernet, server, desktop, motherboard, microsoft, icloud, gmail, browser,
      reboot, bsod, vpn, blue|cracked|black|frozen screen, hard drive|disk, data recovery,
      recover|lost|deleted|transfer file|data|photo, windows 10|11|update|reinstall|crash|boot|laptop,
      phone screen|setup|set|battery|repair|charge|broken, smart tv, home network, pop-ups,
      locked account|email|phone|laptop|computer, log in, water|coffee|spill laptop|phone`,
    hints: `screen, phone, network, data, file, slow, crash, boot, update, keyboard, monitor, online,
      print, tech, app, signal, setup, mouse, login, connection`,
  },
  de: {
    trade: `computerhilfe, edv, informatiker, it-hilfe, it-service, systemadministrator`,
    clear: `rechner, notebook, handy, wlan, drucker, festplatte, datenrettung, datensicherung, viren,
      trojaner, gehackt, passwort, kennwort, bildschirm, netzwerk, betriebssystem, fritzbox,
      webseite, homepage, tastatur, hochfahren, abgestürzt, absturz, arbeitsspeicher, grafikkarte,
      bluescreen, treiber, daten|dateien|fotos retten|weg|gelöscht|sichern|wiederherstellen|übertragen,
      fährt hoch, windows installieren|startet|aufsetzen, fernseher|telefon einrichten`,
    hints: `daten, datei, langsam, einrichten, installieren, display, akku, drucken, programm,
      verbindung, telefon, technik, mail`,
  },
};

export const mechanics = { locksmith, 'car-repair': carRepair, 'it-help': itHelp };
