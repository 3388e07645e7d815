export default {
  en: {
    sure: `weld, wrought, railing, fabricate, fabrication, galvanise, sheet_metal, forge,
      fire_escape,
      iron|metal|steel|aluminium|rusty|rusted gate|fence|stairs|staircase|handrail|balcony|
        bracket|frame|bars|balustrade|banister|grille, weld gate|trailer|frame|hinge|bracket,
      security_bars, window_bars, burglar_bars, bars window, juliet_balcony, spiral_staircase,
      metal_gate, steel_frame, powder_coat, sandblast,
      gate rust|rusty|rusted|sagging|iron|electric|automatic|driveway,
      metal|steel|iron made|make|custom|bespoke|cut|bend|snapped|cracked, ironmonger, mig, tig,
      machinist, lathe`,
    clear: `metal, steel, stainless, aluminium, aluminum, balustrade, grille, cast_iron, brass`,
    hints: `gate, iron, rust, handrail, balcony, bars, bracket, corroded, trailer, copper, bend`,
  },
  de: {
    sure: `schweißen, schweißarbeiten, schweißnaht, schmiedeeisen, schmiedeeisern, schmieden,
      edelstahl, balkongeländer, stahltreppe, stahlträger, verzinken, metalltor, eisentor,
      fenstergitter,
      stahl|metall|eisen|edelstahl|verrostet|durchgerostet|rostet tor|geländer|treppe|zaun|
        handlauf|gitter|gartentor|vordach|hoftor, metallzaun, eisenzaun, stahlkonstruktion,
      metalltreppe, wendeltreppe, feuertreppe, gitterrost, pulverbeschichten, einfahrtstor,
      drehtor, französischer balkon, handlauf außen|außentreppe|eingang,
      tor rost|rostig|verrostet|hängt|durchgerostet,
      metall|stahl|eisen|alu anfertigen|halterung|gestell|rahmen|biegen|gebrochen`,
    clear: `metall, stahl, geländer, treppengeländer, gitter, hoftor, blech, aluminium,
      schiebetor, vordach, alu, gusseisen, messing, stahlgestell`,
    hints: `tor, eisen, rost, handlauf, balkon, gartentor, überdachung, halterung, anhänger,
      verrostet, gestell`,
  },
};
