import { de, en } from '../choices.js';

export default {
  en: {
    sure: `clutch, gearbox, exhaust, muffler, mot, nct, alternator, windscreen, windshield,
      bumper, cambelt, coolant, catalytic, handbrake, misfire, carburettor, dpf, oil_change,
      timing_belt, spark_plug, head_gasket, shock_absorber, jump_start, wheel_alignment,
      wheel_bearing, starter_motor, engine_light, power_steering, wing_mirror,
      warning|dashboard|brake|oil|airbag light, smoke bonnet|hood|engine,
      ${en.car} start|battery|noise|service|overheat|scratch|paint|heater|ac|aircon|
        air_conditioning|radiator|door|leak|broke|repair|fix|rattle|stall|dent|brake|tyre|tire|
        oil|rust|window|pull|shake, check_engine, warning_light, brake_pads, brake_discs,
      exhaust_pipe, cam_belt, fan_belt, glow_plug, injector, radiator_hose, steering_wheel,
      dashboard_light, central_locking, tow_bar, towbar, emissions, adblue, full_service,
      power_loss, wont_start, engine noise|knock|cut|stall|overheat|start|misfire|oil,
      steam bonnet|hood, reversed|crashed|bumped|scraped|keyed|pranged into|car|door|dent|wing,
      gear crunch|stick|slip|change car|reverse|second|third, oil puddle|patch|drive|under car,
      tyres bald|worn|new|tread|pressure,
      ${en.car} judder|vibrate|smoke|squeak|clunk|knock|cut|dies|died|inspection|light|sound|key,
      roadworthy, bodywork, respray car|bumper|door`,
    clear: `mechanic, ${en.car.replace('|van', '')}, auto, engine, brake, tyre, tire,
      transmission, suspension, steering, wiper, dent, headlight, dashboard, ignition, diesel,
      turbo, bonnet, alloy, radiator_grille, flat_battery, broke_down, broken_down,
      noise|squeal|grind driving|braking|accelerate|slow_down, bmw, audi, vw, toyota, volkswagen,
      nissan, skoda, hyundai, renault, peugeot, volvo, honda, vauxhall, fiesta, corolla,
      hatchback, mileage, tailgate, accelerator, accelerate, tesla, kia, mazda, subaru, astra,
      dented, tow`,
    hints: `wheel, battery, oil, gear, motor, van, stall, rattle, grind, squeal, overheat,
      breakdown, fuel, petrol, ford, garage, puncture, motorway, mercedes, judder, clunk, idle,
      rev, mph, miles, lights, parked`,
  },
  de: {
    sure: `kfz, bremsscheibe, reifenwechsel, radwechsel, kupplung, getriebe, auspuff, tüv,
      hauptuntersuchung, ölwechsel, zahnriemen, keilriemen, lichtmaschine, anlasser, zündkerze,
      stoßdämpfer, stoßstange, windschutzscheibe, frontscheibe, steinschlag, scheibenwischer,
      karosserie, kühlwasser, starthilfe, motorkontrollleuchte, blechschaden, katalysator,
      motorhaube, handbremse, radlager, servolenkung, winterreifen, sommerreifen, kotflügel,
      autobatterie, außenspiegel, turbolader, lenkrad,
      ${de.car} springt|anspringen|batterie|klimaanlage|kratzer|lack|lackieren|geräusch|heizung|
        licht|öl|inspektion|delle|beule|ruckelt|klappert|bremse|reifen|scheibe|rost|kaputt,
      motorleuchte, motorschaden, motoröl, ölverlust, ölfleck, bremsflüssigkeit, bremsklötze,
      bremsleitung, kühlmittel, steuerkette, einspritzpumpe, partikelfilter, anhängerkupplung,
      achsvermessung, spur einstellen, auswuchten, zentralverriegelung, parkschaden, lackschaden,
      unfallschaden, hagelschaden auto, armaturenbrett, kofferraum, heckklappe, automatikgetriebe,
      gang einlegen|springt|rein, motor stottert|ruckelt|qualmt|geht|springt|geräusch|überhitzt,
      ${de.car} qualmt|zieht|vibriert|startet|geht|leuchte|check|wartung|service|quietscht|
        liegengeblieben|tropft, marder auto|motorraum|kabel, abschleppen, hu, winterräder,
      sommerräder, allwetterreifen, ganzjahresreifen,
      räder wechseln|aufziehen|umstecken|einlagern,
      lenken|bremsen|schalten|beschleunigen|anfahren knackt|quietscht|vibriert|zieht|ruckelt|
        schleift|geräusch|klappert|rattert`,
    clear: `mechaniker, werkstatt, ${de.car}, motor, bremse, bremsbelag, reifen, inspektion,
      lenkung, scheinwerfer, delle, panne, kontrollleuchte, warnleuchte, achse, plakette,
      öl verliert|wechseln, springt nicht an, opel, passat, diesel, skoda, audi, bmw, vw, cabrio,
      kombi, tacho, benziner, liegengeblieben, gas geben`,
    hints: `batterie, öl, felge, gang, ruckeln, klappern, quietschen, kratzer, beule, unfall,
      kühler, autobahn, fahren, kurve, kilometer, tank, parken`,
  },
};
