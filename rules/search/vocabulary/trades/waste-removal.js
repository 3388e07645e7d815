import { de, en } from '../choices.js';

export default {
  en: {
    sure: `rubbish, junk, rubble, dumpster, trash, dispose, disposal, landfill, hoarder, scrap,
      debris,
      clear|empty|emptied|cleared|clear_out house|flat|garage|attic|loft|basement|cellar|shed|
        apartment|office,
      rid|take_away|taken_away|haul_away|hauled_away|cart|dump|tip|collect|remove|away|
        dispose ${en.furniture}|${en.appliance}|carpet|stuff|clutter|piano|waste|bags,
      garden_waste, building_waste, skip order|need|rent|deliver|book|mini|renovation, to_the_tip,
      to_the_dump, tip_run, fly_tipping, fly-tipped, want_gone, got_rid,
      get_rid old|broken|pile|load, cart_away, carted, haul_away, clearout, clear-out,
      old ${en.furniture}|${en.appliance}|tyres|paint gone|collected|collect|removed|rid|picking|
        throw,
      pile|heap|bags|load bricks|soil|wood|cuttings|plasterboard|cardboard gone|removed|away|rid|
        tip, throw_out, throw_away, bin_bags, estate_clearance, hoarding, e-waste,
      house|flat|garage|shed|attic|loft|cellar|basement|room full|crammed|stuffed stuff|things|
        boxes|clutter|tat, owner|owners|tenant|tenants left stuff|furniture|things|rubbish`,
    clear: `waste, skip, garbage, dump, recycling, clutter, bulky, take_away, taken_away, unwanted`,
    hints: `rid, tip, bins, pile, heap, gone, bags, cardboard, leftover, recycle`,
  },
  de: {
    sure: `entrümpeln, sperrmüll, bauschutt, schutt, gerümpel, entsorgen, müll, abfall, schrott,
      container, wertstoffhof, deponie, messie, krempel, gartenabfälle, räumung, ausmisten,
      abtransport, plunder, mulde,
      keller|wohnung|dachboden|garage|haus|schuppen|haushalt räumen|ausräumen|auflösen|leerräumen|
        leer|entrümpeln,
      ${de.furniture}|${de.appliance}|grünschnitt|kram entsorgen|loswerden|abholen|wegbringen|
        abtransportieren|weg, sperrmüllabholung, elektroschrott, altmetall, altholz, erdaushub,
      baumüll, recyclinghof, müllkippe, nachlassauflösung, kellerräumung, vollgestellt, zugemüllt,
      vermüllt, wohnung|haus|keller verstorbenen räumen|leer|auflösen,
      alte|altes|alten ${de.furniture}|${de.appliance} weg|raus|abholen|wohin, leerräumen,
      abfahren schutt|erde|müll`,
    clear: `ausräumen, wegwerfen, wegschaffen, besenrein, kram`,
    hints: `loswerden, abholen, haufen, zeug, säcke, berg, voll`,
  },
};
