export default {
  en: {
    sure: `double_glazing, triple_glazing, double_glazed, glazed, pane, windowpane, reglaze, upvc,
      conservatory, sash, putty, bifold, french_door, patio_door, shower_screen,
      window|glass smash|crack|broken|broke|shatter|misted|foggy|fogged|condensation|draught|
        draft|replace|new|ball|steamed|seal,
      window close|shut|open|handle|hinge|frame|rotten|leak,
      glass door|splashback|cut|balustrade|panel|roof, mirror cut, single_glazing, single_glazed,
      sealed_unit, window_pane, stained_glass, leaded, toughened, frosted, secondary_glazing,
      bay_window replace|new, sliding_doors glass, conservatory roof|leak|new|cold|build,
      glass replace|replacement|door|shelf|tabletop|greenhouse,
      window stone|brick|football|cricket|through|cold|noise|rattle|old|whistle|stuck|jammed,
      windows energy|efficient|soundproof, composite_door, casement,
      shopfront smashed|glass|broken`,
    clear: `window, glass, shutters, orangery, sunroom`,
    hints: `draught, draughty, drafty, condensation, misted, smashed, greenhouse, shattered,
      cracked, frames, draughts, steamed, seals`,
  },
  de: {
    sure: `fensterscheibe, verglasung, doppelverglasung, dreifachverglasung, isolierglas,
      glasbruch, wintergarten, glastür, glasscheibe, schaufenster, kunststofffenster, fensterglas,
      duschwand, glasdach,
      fenster|scheibe|glas|terrassentür|balkontür kaputt|gesprungen|sprung|riss|eingeschlagen|
        zerbrochen|beschlagen|blind|zieht|undicht|zugluft|austauschen|neue|erneuern|ball|
        zersplittert|eingeworfen, fenster schließt|klemmt|einstellen|einbauen,
      spiegel|glas zuschneiden|maß, dreifachglas, doppelglas, einfachverglasung, sicherheitsglas,
      milchglas, glaswand, glasplatte, fensterdichtung, fenstertausch, kastenfenster,
      bleiverglasung, glaseinsatz, schallschutzfenster, rollladengurt,
      fenster alt|kalt|laut|kippen|öffnen|dicht,
      scheibe|fenster stein|fußball|geflogen|geschossen, neue haustür`,
    clear: `fenster, glas, scheibe, fensterrahmen, holzfenster, terrassentür, balkontür,
      rollladen, rolladen, rollläden, fenstergriff`,
    hints: `zugluft, beschlagen, kitt, zersprungen, scherben, rahmen, dichtung, kondenswasser`,
  },
};
