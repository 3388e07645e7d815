import { de, en } from './choices.js';

const plumbing = {
  en: {
    sure: `tap, faucet, toilet, loo, lavatory, cistern, plughole, unclog, unblock, stopcock, ballcock,
      u-bend, plunger, macerator, sewer, sewage, septic, burst|frozen|banging|leak|knocking|lead pipe,
      blocked|clogged|slow|smell|gurgle|overflow|leak drain|sink|basin|bath|shower,
      water_pressure, water_main, water_softener, no_water, outside_tap, garbage_disposal,
      plumb washing|dishwasher, shower drip|pressure|trickle|drain|mixer|valve|pump,
      sink|bath|basin drain|empty, waste_pipe, soil_pipe`,
    clear: `plumb, pipe, pipework, wc, flush, sink, basin, washbasin, drain, drainage, clog, blockage,
      leak, leakage, shower, showerhead, bathtub, bath, tub, bidet, urinal, siphon, sump, spigot,
      water meter|supply|hammer|damage|filter|tank, brown|rusty|standing water,
      water everywhere|floor|ceiling|basement|cellar|pooling|pouring|gushing|spraying,
      flood bathroom|kitchen|basement|cellar, new|renovate|refit|remodel|renovation|redo bathroom|ensuite,
      wet_room, backing_up, connect|hook washing|dishwasher, wet|damp patch ceiling|floor, ceiling drip`,
    hints: `water, drip, block, burst, flood, overflow, gurgle, bathroom, valve, trickle, pressure,
      limescale, puddle, mixer, gush, ensuite`,
  },
  de: {
    sure: `rohrbruch, wasserrohr, wasserrohrbruch, wasserhahn, armatur, mischbatterie, toilette, klo,
      klosett, spülkasten, klospülung, abfluss, ausguss, siphon, wasserleitung, wasserdruck, eckventil,
      absperrhahn, kanalisation, rückstau, hebeanlage, leckortung, badsanierung, badumbau,
      badrenovierung, enthärtungsanlage, wasseranschluss, leitung|rohr geplatzt|eingefroren|undicht,
      wasser abfließen|ablaufen|waschbecken|spüle|wanne, wasser läuft|fließt ab,
      dusche|spüle|waschbecken|badewanne|rohr verstopft|tropft|ablaufen|undicht, kein_wasser`,
    clear: `installateur, rohr, hahn, wc, spülung, spüle, spülbecken, waschbecken, waschtisch, ablauf,
      abwasser, verstopft, verstopfung, dusche, duschkopf, brause, badewanne, wanne, wasserschaden,
      wasseruhr, wasserzähler, leck, leckage, gully, fallstrang, braunes wasser,
      wasser steht|keller|decke|boden|tropft|spritzt,
      bad|badezimmer sanieren|renovieren|umbauen|neues|überschwemmt|modernisieren|barrierefrei,
      waschmaschine|spülmaschine|geschirrspüler anschließen|anschluss, nasser|feuchter fleck decke,
      tropft decke`,
    hints: `wasser, tropfen, undicht, geplatzt, überschwemmung, überschwemmt, überlaufen, gluckern, bad,
      badezimmer, dichtung, ventil, leitung, stinken, verkalkt, pfütze, becken, kanal, spülen`,
  },
};

const electrical = {
  en: {
    sure: `fuse, fusebox, fuseboard, rcd, gfci, mcb, socket, wiring, rewire, dimmer, downlight, eicr,
      wallbox, earthing, consumer_unit, short_circuit, circuit_breaker, electric_shock, power_cut,
      power|electricity|electrics trip|off|out|gone|surge|failure|cutting, no_power, power_point,
      light|lighting switch|fitting|fixture|flicker|install|fit|wire|buzz|dim,
      ev|car|electric|tesla charger, charging point|station, pat_test, extractor_fan, ceiling_fan,
      ceiling|pendant|outdoor|outside|garden light|lighting, wire|connect cooker|hob|oven,
      power shed|garage`,
    clear: `breaker, outlet, wire, electricity, voltage, circuit, blackout, outage, lighting, spotlight,
      chandelier, lightbulb, flicker, spark, doorbell, intercom, lamp, light, smart_home, smoke_alarm,
      smoke_detector, plug burning|smell|dead|hot|melted|extra|working, electric cable|shower|meter`,
    hints: `electric, power, switch, trip, plug, cable, bulb, led, buzz, shock, meter, fan, charger, dark`,
  },
  de: {
    sure: `sicherung, sicherungskasten, steckdose, stromausfall, stromschlag, starkstrom, kurzschluss,
      lichtschalter, schutzschalter, fi, verteilerkasten, unterverteilung, zählerschrank, stromleitung,
      verkabelung, verkabeln, wackelkontakt, wallbox, ladestation, ladesäule, herdanschluss, erdung,
      e-check, drehstrom, stromkreis, strom weg|kein|ausgefallen|fällt,
      herd|backofen|kochfeld|lampe|leuchte|induktionsherd anschließen|angeschlossen|anklemmen,
      kabel|leitung verlegen|verschmort|angebohrt, e-auto|elektroauto laden, licht flackert|geht`,
    clear: `elektro, strom, schalter, stromzähler, lampe, leuchte, licht, beleuchtung, deckenlampe,
      kronleuchter, dimmer, flackern, funken, klingel, türklingel, gegensprechanlage, sprechanlage,
      rauchmelder, bewegungsmelder, spots, verschmort`,
    hints: `kabel, leitung, stecker, elektrisch, glühbirne, birne, spannung, zähler, anschließen,
      schmoren, dunkel, strahler`,
  },
};

const heating = {
  en: {
    sure: `boiler, radiator, furnace, thermostat, combi, aircon, heatpump, heat_pump, central_heating,
      underfloor_heating, hot_water, warm_water, no_heat, pilot_light, air_conditioner, air_con,
      water_heater, powerflush, power_flush, gas safe|safety|leak|smell|fire|certificate,
      boiler|radiator leak|pressure|drip|bleed|cold|noise|bang, heating working|work|coming|come|off|broken|service`,
    clear: `heater, underfloor, ac, immersion, rads, carbon_monoxide, oil_tank, ventilation,
      cold|freezing|lukewarm house|flat|apartment|home|room|shower|water|upstairs|downstairs,
      house|flat|room warm|heat, shower hot`,
    hints: `heat, cold, freezing, gas, warm, lukewarm, hot, temperature, cylinder, cooling, chilly, flue`,
  },
  de: {
    sure: `heizkörper, heizkessel, therme, gastherme, thermostat, boiler, durchlauferhitzer, warmwasser,
      wärmepumpe, fußbodenheizung, fernwärme, brennwert, entlüften, heizöl, öltank, klimaanlage,
      klimagerät, gasgeruch, gasleitung, umwälzpumpe, nachtspeicher, heizungsanlage, gasheizung,
      ölheizung, warmes|heißes|kaltes|warm|kalt|lauwarm wasser, hydraulischer abgleich, riecht gas,
      heizkörper|therme|heizung|kessel tropft|undicht|gluckert|kalt|wasser|druck|wartung|ausgefallen`,
    clear: `heizen, kessel, brenner, pellet, vorlauf, lüftungsanlage, bleibt|wird kalt|warm,
      wohnung|haus|zimmer|dusche|bude|wohnzimmer kalt|eiskalt|warm`,
    hints: `kalt, eiskalt, warm, lauwarm, wärme, frieren, gas, temperatur, lüftung, pumpe`,
  },
};

const solar = {
  en: {
    sure: `pv, photovoltaic, inverter, solar_panel, feed-in, powerwall, off-grid, kwp, battery_storage,
      home_battery, house_battery, solar roof|battery|clean|electricity|power|install,
      generate|produce|make|store|sell own|surplus|excess electricity|power|energy,
      sun|sunshine|sunlight electricity|power|energy, panel roof, export|sell|feed grid`,
    clear: `renewable, panel output|generating|producing|battery|electricity|energy`,
    hints: `panel, sun, energy, grid, battery`,
  },
  de: {
    sure: `solar, pv, wechselrichter, balkonkraftwerk, solarmodul, solarzelle, solarpanel, solarstrom,
      solarthermie, stromspeicher, batteriespeicher, einspeisung, einspeisen, einspeisevergütung,
      sonnenenergie, sonnenkollektor, sonnenstrom, pv-anlage, kwp, eigenverbrauch,
      strom erzeugen|produzieren|speichern|sonne|dach|eigenen, module|paneele|solar|pv dach|reinigen`,
    clear: `kollektor, autark`,
    hints: `speicher, modul, sonne, ertrag, paneel`,
  },
};

const chimney = {
  en: {
    sure: `chimney, fireplace, woodburner, woodstove, wood_burner, log_burner, wood_stove, soot, flue,
      open_fire, wood_burning, multifuel, cowl, creosote, stove wood|log|pellet|install|fit|smoke|liner|fuel,
      smoke fire|room|lounge, chimney|flue sweep|swept|clean|nest|bird|block|liner|line|smoke|jackdaw`,
    clear: `stove, hearth, swept, sweep, grate, light fire`,
    hints: `smoke, fire, log, ash, draw`,
  },
  de: {
    sure: `schornstein, kamin, kaminofen, kachelofen, holzofen, schwedenofen, pelletofen, ofenrohr, ruß,
      verrußt, feuerstätte, feuerstättenschau, abgasmessung, rauchabzug, schamott, schlot,
      kamin|schornstein kehren|fegen|reinigen|nest|zieht|qualmt,
      ofen qualmt|raucht|zieht|holz|rauch|einbauen|anschließen|abnehmen|abnahme`,
    clear: `qualmen, qualm, rauch wohnzimmer|zimmer`,
    hints: `ofen, rauch, kehren, feuer, abgas, brennholz`,
  },
};

const locksmith = {
  en: {
    sure: `lock, lockout, deadbolt, deadlock, padlock, keyhole, rekey, mortice, locked_out,
      lost|spare|snap|broken|broke|stuck|cut|copy|forgot|left|turn|inside|stolen key,
      change|jam|replace|new|upgrade|stiff lock, shut|locked myself|ourselves|outside,
      door slammed, open|combination safe, door unlock, get_into|get_in|get_back_in cant|cannot`,
    clear: `key, unlock, latch, fob, front door open|jam`,
    hints: `door, safe, jam, cylinder, bolt, slam, barrel, burglary, break-in`,
  },
  de: {
    sure: `schlüssel, schloss, türschloss, schließzylinder, schließanlage, ausgesperrt, aussperren,
      eingesperrt, zugefallen, türöffnung, aufschließen, aufsperren, tresor, panzerriegel, notöffnung,
      schlüssel verloren|abgebrochen|steckt|vergessen|nachmachen|drinnen, tür|haustür|wohnungstür zugezogen|gefallen,
      komme wohnung|haus nicht, schlosser tür|schloss|schlüssel|ausgesperrt`,
    clear: `ausgeschlossen, riegel, zylinder, tür|haustür|wohnungstür öffnen|abschließen,
      tür|haustür|wohnungstür geht auf`,
    hints: `tür, haustür, wohnungstür, abschließen, einbruch`,
  },
};

const appliances = {
  en: {
    sure: `washing_machine, dishwasher, tumble_dryer, fridge, freezer, refrigerator, microwave,
      coffee_machine, cooker_hood, appliance, espresso_machine,
      ${en.appliance} broken|broke|repair|fix|stopped|error|noise|leak|heat|hot|warm|cold|cool|spin|drain|dead|died|working|beep|ice|element|seal|door|ignite|light|water,
      spin_cycle, drum spin|turn|bang`,
    clear: `oven, cooker, hob, dryer, drier, washer, tumble, hoover, dyson, vacuum_cleaner, stovetop,
      cooktop, miele, hotpoint, beko, zanussi, indesit, thermomix, television broken|repair,
      tv broken|repair|picture sound|screen|no, stove burner|ignite|heat`,
    hints: `spin, drum, defrost, induction, machine, bosch, error`,
  },
  de: {
    sure: `waschmaschine, spülmaschine, geschirrspüler, trockner, wäschetrockner, kühlschrank,
      gefrierschrank, gefriertruhe, tiefkühltruhe, mikrowelle, kaffeemaschine, kaffeevollautomat,
      dunstabzugshaube, dunstabzug, ceranfeld, haushaltsgerät, hausgerät, elektrogerät, schleudern,
      ${de.appliance}|ofen kaputt|defekt|reparieren|fehler|fehlercode|heizt|heiß|kühlt|pumpt|abpumpen|vereist|brummt|piept|wasser|funktioniert|läuft|undicht,
      ${de.appliance} warm|kalt|trocknet|sauber`,
    clear: `backofen, herd, kochfeld, herdplatte, induktionsfeld, staubsauger, gefrierfach, eisfach,
      fernseher kaputt|defekt|reparieren|bild|ton, vollautomat`,
    hints: `trommel, gerät, abtauen, ofen, maschine, kundendienst`,
  },
};

export const utilities = {
  plumbing,
  electrical,
  heating,
  solar,
  chimney,
  locksmith,
  'appliance-repair': appliances,
};
