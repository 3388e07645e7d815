import { de, en } from '../choices.js';

export default {
  en: {
    sure: `washing_machine, dishwasher, tumble_dryer, fridge, freezer, refrigerator, microwave,
      coffee_machine, cooker_hood, appliance, espresso_machine,
      ${en.appliance} broken|broke|repair|fix|stopped|error|noise|leak|heat|hot|warm|cold|cool|
        spin|drain|dead|died|working|beep|ice|element|seal|door|ignite|light|water, spin_cycle,
      drum spin|turn|bang, washer_dryer, fridge_freezer, extractor_hood, range_hood, oven_door,
      ice_maker, dishes dirty|wet|unwashed come,
      clothes|washing wet|damp|soaking machine|dryer|cycle,
      food spoil|thaw|defrost|warm fridge|freezer, lawnmower repair|start|service|broken,
      oven|dryer|dishwasher|washing_machine|hob trip power|fuse|electrics,
      water|puddle|ice|frost bottom|inside|under|back|pooling|collecting fridge|freezer|
        dishwasher|washing_machine`,
    clear: `oven, cooker, hob, dryer, drier, washer, tumble, hoover, dyson, vacuum_cleaner,
      stovetop, cooktop, miele, hotpoint, beko, zanussi, thermomix, television broken|repair,
      tv broken|repair|picture sound|screen|no, stove burner|ignite|heat, kettle repair|broken,
      toaster, grill element|heat|working, blender, air_fryer, aeg, neff, smeg, indesit,
      sewing_machine, television`,
    hints: `spin, drum, defrost, induction, machine, bosch, error, cycle, rinse, element, thaw,
      compressor, beeping, bearings, dishes, programme, frost`,
  },
  de: {
    sure: `waschmaschine, spülmaschine, geschirrspüler, trockner, wäschetrockner, kühlschrank,
      gefrierschrank, gefriertruhe, tiefkühltruhe, mikrowelle, kaffeemaschine, kaffeevollautomat,
      dunstabzugshaube, dunstabzug, ceranfeld, haushaltsgerät, hausgerät, elektrogerät,
      schleudern,
      ${de.appliance}|ofen kaputt|defekt|reparieren|fehler|fehlercode|heizt|heiß|kühlt|pumpt|
        abpumpen|vereist|brummt|piept|wasser|funktioniert|läuft|undicht,
      ${de.appliance} warm|kalt|trocknet|sauber, waschtrockner, kühlgefrierkombination,
      tiefkühler, tiefkühlschrank, schleudergang, laugenpumpe, flusensieb, espressomaschine,
      abzugshaube, geschirr schmutzig|dreckig|sauber|nass,
      wäsche nass|feucht|trocken maschine|trockner, dampfgarer, fritteuse, heißluftfritteuse,
      weinkühlschrank, einbaugerät, küchengerät, toaster`,
    clear: `backofen, herd, kochfeld, herdplatte, induktionsfeld, staubsauger, gefrierfach,
      eisfach, fernseher kaputt|defekt|reparieren|bild|ton, vollautomat, mixer, küchenmaschine,
      saugroboter, wasserkocher, nähmaschine, kochplatte, gasherd`,
    hints: `trommel, gerät, abtauen, ofen, maschine, kundendienst, programm, fehlercode,
      kompressor, auftauen, geschirr, heizstab, bauknecht, siemens`,
  },
};
