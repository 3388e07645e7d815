const roofing = {
  en: {
    sure: `reroof, gutter, guttering, downpipe, downspout, shingle, fascia, soffit, thatch, flat_roof,
      roof leak|tile|moss|hole|felt|clean|slate|repair|new|replace|sag|damage, ridge_tile, lead_flashing,
      storm|hail|wind|gale tile|slate, slipped|blown|blew tile|slate, chimney flashing|leak,
      rain coming|comes|getting|leak|drip|ceiling|through|attic|loft, attic|loft leak|water|wet|drip|daylight,
      clean|clear|block|leak|overflow gutter, ceiling|leak|drip rains|storm`,
    clear: `roof, rooftop, drainpipe, slate, skylight, velux, dormer, eaves, rafter, storm damage`,
    hints: `rain, storm, attic, loft, hail, moss, wind, flashing, felt`,
  },
  de: {
    sure: `dachziegel, dachpfanne, dachrinne, regenrinne, fallrohr, regenrohr, flachdach, dachpappe,
      schindel, reinregnen, hereinregnen, reetdach, dachsanierung, firstziegel,
      dach undicht|decken|moos|loch|leck|neu|abdichten|abgedeckt, regnet rein|herein|durch|decke|hinein|dachboden,
      regen tropft|decke|wasser, dachboden nass|feucht|tropft|wasser,
      dachrinne|regenrinne reinigen|reinigung|verstopft|säubern|laub, ziegel locker|lose|sturm|dach`,
    clear: `dach, ziegel, rinne, dachfenster, gaube, schiefer, sturmschaden, bitumen, reet, dachstuhl`,
    hints: `regen, regnen, sturm, hagel, dachboden, undicht, moos, abdichten, unwetter`,
  },
};

const building = {
  en: {
    sure: `brickwork, masonry, stonework, repoint, scaffold, underpin, subsidence, rsj, lintel, blockwork,
      rising_damp, damp_proofing, demolish, demolition, insulate, insulation, groundwork,
      loft|attic|garage|basement|barn conversion|convert, build|built|add|rear|kitchen|house|storey extension,
      extend house|kitchen|home, knock|remove|take_down|take_out|rebuild|build|built|collapse|crumble|lean wall,
      knock_through, brick|stone|retaining|boundary|garden wall, cavity_wall, pour|lay foundation|concrete|brick,
      build|built house|garage|porch|annex|annexe, insulate|insulation loft|attic|roof|wall, open_plan, brick_up`,
    clear: `extension, brick, mortar, pointing, foundation, contractor, construction, concrete, annexe,
      granny_flat, footings, asbestos, load_bearing, renovate|renovation|refurbish|gut house|cottage|whole,
      damp wall|basement|cellar, garden_room, steel_beam`,
    hints: `build, wall, stone, renovate, renovation, damp, cement, porch, conversion, basement`,
  },
  de: {
    sure: `anbau, mauerwerk, mauern, rohbau, fundament, gerüst, baugerüst, dämmung, dämmen, wärmedämmung,
      wanddurchbruch, durchbruch, aufstockung, aufstocken, kernsanierung, betonieren, bodenplatte,
      abriss, abreißen, zumauern, hochziehen, trockenlegen, stützmauer, gartenmauer, natursteinmauer,
      dachausbau, dachgeschossausbau, baggerarbeiten, altbausanierung, kellerabdichtung,
      wand einreißen|entfernen|raus|rausnehmen|herausnehmen|durchbrechen|versetzen,
      dachboden|dachgeschoss|keller|scheune ausbauen, keller feucht|abdichten|nass,
      haus|garage|mauer bauen|anbauen|erweitern|umbauen|errichten, dach|fassade|dachboden dämmen`,
    clear: `mauer, beton, klinker, mörtel, backstein, umbau, bagger, neubau, hausbau, asbest, isolierung,
      haus|altbau sanieren, tragende wand, aushub`,
    hints: `bauen, bau, wand, stein, sanierung, sanieren, feucht, zement, anbauen`,
  },
};

const architecture = {
  en: {
    sure: `planning_permission, planning_application, blueprint, floor_plan, building_regs, ber, epc,
      building_regulations, architectural, snag_list, homebuyer, structural, topographical,
      draw|drawn|design|drawings|plans extension|conversion|house|renovation|build|home,
      draw|drawn plans, house|building|property|structural|boundary|land|damp survey,
      survey buy|buying|purchase, inspect|inspection|check house|property buy|buying|purchase,
      whether|if|check|calculate|assess|know load_bearing, beam|load calculation,
      redesign|layout|style|furnish|scheme room|interior|flat|apartment|house|home|lounge, energy_rating`,
    clear: `survey, drawings, interior, decor, colour_scheme, feng_shui, structurally, engineer crack|wall`,
    hints: `plans, planning, design, layout, engineer, permit`,
  },
  de: {
    sure: `bauantrag, baugenehmigung, bauplan, baupläne, grundriss, bauzeichnung, bauplanung, vermessung,
      energieausweis, energieberatung, baugutachten, bauleitung, innenarchitektur, innenausstattung,
      inneneinrichtung, raumkonzept, einrichtungsberatung, bauvoranfrage, tragwerk, statisch,
      planen|entwerfen|entwurf|pläne|plan|zeichnen|planung haus|anbau|umbau|neubau|einfamilienhaus|ausbau,
      grundstück vermessen|grenze, ob|prüfen|berechnen tragend, gutachter|gutachten|prüfen|begutachten hauskauf|haus|altbau|kauf,
      wohnung|wohnzimmer|räume einrichten|gestalten|umgestalten`,
    clear: `gutachter, sachverständiger, vermessen, einrichtung, bauamt`,
    hints: `planen, planung, entwurf, gutachten, pläne`,
  },
};

const carpentry = {
  en: {
    sure: `woodwork, skirting, baseboard, architrave, banister, bannister, panelling, spindle, newel,
      built-in|fitted|bespoke|custom|alcove|made_to_measure|handmade wardrobe|cupboard|closet|shelf|shelves|shelving|kitchen|bookcase|bookshelves|table|furniture|cabinet|desk|bed|storage|unit,
      built shelves|shelf|wardrobe|cupboard|bookcase, door stick|rot|rotten|warp|scrape|drag|plane|swollen|rub|catch,
      hang|hung|rehang|internal|interior door, new|oak|wooden|creak|squeak stairs|staircase,
      build|make|made deck|decking|pergola|shelves|table|treehouse|bookcase|cupboard|wardrobe|bench|shed,
      fit|install|fitted kitchen|worktop, under_stairs`,
    clear: `cabinet, cupboard, bookcase, bookshelf, bookshelves, staircase, stairs, worktop, countertop,
      decking, timber, wood, wooden, oak, veneer, joist, alcove, pergola, plywood, mdf, walnut,
      door frame|close|shut|new, kitchen unit|door|new, drawer stick|close`,
    hints: `door, wardrobe, shelf, shelves, shelving, table, furniture, drawer, deck, bespoke, custom, rot,
      creak, frame, closet, beam, bench, handrail, kitchen`,
  },
  de: {
    sure: `massivholz, einbauschrank, maßmöbel, zarge, türrahmen, türzarge, innentür, zimmertür,
      holzterrasse, holztreppe, schreinern, tischlern, küchenfront, einbauküche, küchenmontage,
      tür|schublade|haustür klemmt|schleift|verzogen|morsch|kürzen|abhobeln, treppe|stufe knarrt|knarzt,
      möbel|tisch|schrank|regal|bett|esstisch|bücherregal|garderobe|kleiderschrank maß|anfertigen|maßgefertigt|bauen|massiv|dachschräge|nische,
      küche einbauen|montieren, dachstuhl|carport|pergola holz|bauen`,
    clear: `holz, eiche, furnier, maßanfertigung, treppe, treppenstufe, arbeitsplatte, schiebetür,
      sockelleiste, fußleiste, innenausbau, hochbett, carport, knarren, knarzen, schranktür, nussbaum, hobeln`,
    hints: `tür, schrank, regal, tisch, möbel, schublade, küche, balken, klemmen, morsch, verzogen,
      anfertigen, maßgefertigt, stufe, handlauf, überdachung`,
  },
};

const glazing = {
  en: {
    sure: `double_glazing, triple_glazing, double_glazed, glazed, pane, windowpane, reglaze, upvc,
      conservatory, sash, putty, bifold, french_door, patio_door, shower_screen,
      window|glass smash|crack|broken|broke|shatter|misted|foggy|fogged|condensation|draught|draft|replace|new|ball|steamed|seal,
      window close|shut|open|handle|hinge|frame|rotten|leak, glass door|splashback|cut|balustrade|panel|roof, mirror cut`,
    clear: `window, glass, shutters, orangery, sunroom`,
    hints: `draught, draughty, drafty, condensation, misted, smashed, greenhouse`,
  },
  de: {
    sure: `fensterscheibe, verglasung, doppelverglasung, dreifachverglasung, isolierglas, glasbruch,
      wintergarten, glastür, glasscheibe, schaufenster, kunststofffenster, fensterglas, duschwand, glasdach,
      fenster|scheibe|glas|terrassentür|balkontür kaputt|gesprungen|sprung|riss|eingeschlagen|zerbrochen|beschlagen|blind|zieht|undicht|zugluft|austauschen|neue|erneuern|ball|zersplittert|eingeworfen,
      fenster schließt|klemmt|einstellen|einbauen, spiegel|glas zuschneiden|maß`,
    clear: `fenster, glas, scheibe, fensterrahmen, holzfenster, terrassentür, balkontür, rollladen,
      rolladen, rollläden, fenstergriff`,
    hints: `zugluft, beschlagen, kitt`,
  },
};

const metalwork = {
  en: {
    sure: `weld, wrought, railing, fabricate, fabrication, galvanise, sheet_metal, forge, fire_escape,
      iron|metal|steel|aluminium|rusty|rusted gate|fence|stairs|staircase|handrail|balcony|bracket|frame|bars|balustrade|banister|grille,
      weld gate|trailer|frame|hinge|bracket`,
    clear: `metal, steel, stainless, aluminium, aluminum, balustrade, grille, cast_iron, brass`,
    hints: `gate, iron, rust, handrail, balcony`,
  },
  de: {
    sure: `schweißen, schweißarbeiten, schweißnaht, schmiedeeisen, schmiedeeisern, schmieden, edelstahl,
      balkongeländer, stahltreppe, stahlträger, verzinken, metalltor, eisentor, fenstergitter,
      stahl|metall|eisen|edelstahl|verrostet|durchgerostet|rostet tor|geländer|treppe|zaun|handlauf|gitter|gartentor|vordach|hoftor`,
    clear: `metall, stahl, geländer, treppengeländer, gitter, hoftor, blech, aluminium, schiebetor, vordach`,
    hints: `tor, eisen, rost, handlauf, balkon, gartentor, überdachung`,
  },
};

const paving = {
  en: {
    sure: `driveway, tarmac, asphalt, pave, repave, flagstone, cobble, cobblelock, kerb, resurface,
      block_paving, paving_slab, fence panel|post|new|blew|blown|down|fallen|rotten|replace|put_up|erect|storm|lean|repair,
      patio|path|drive|walkway lay|laid|relay|new|slab|sunk|sink|sunken|uneven|stone|gravel|resin|sandstone|weeds|pothole|crack`,
    clear: `patio, fence, slab, gravel, pothole, pathway, footpath, sandstone, trellis, parking_space`,
    hints: `path, drive, gate, resin, yard`,
  },
  de: {
    sure: `pflastern, pflasterstein, asphaltieren, asphalt, hofeinfahrt, gehwegplatte, terrassenplatte,
      bordstein, rasengitter, doppelstabmatte, doppelstabmattenzaun, maschendrahtzaun, gartenzaun,
      sichtschutzzaun, einzäunen, zaunpfosten, gartenweg, teeren,
      terrasse|einfahrt|hof|weg|stellplatz|auffahrt platten|steine|anlegen|abgesackt|verlegen|befestigen|kies|pflaster|erneuern,
      zaun neu|setzen|aufstellen|sturm|umgefallen|umgeweht|morsch|ziehen|bauen|errichten`,
    clear: `pflaster, einfahrt, auffahrt, zaun, terrasse, sichtschutz, gehweg, stellplatz, gabione, zufahrt`,
    hints: `hof, kies, platten, pfosten, schotter, gartentor`,
  },
};

export const construction = {
  roofing,
  building,
  architecture,
  carpentry,
  glazing,
  metalwork,
  paving,
};
