const carpentry = {
  en: {
    trade: `carpenter, carpentry, joiner, joinery, cabinetmaker, woodworker, woodwork, chippy`,
    clear: `cabinet, cupboard, wardrobe, bookcase, bookshelf, staircase, stairs, banister, bannister,
      handrail, floorboard, skirting, baseboard, architrave, worktop, countertop, parquet, hardwood,
      laminate, flooring, decking, timber, wood, wooden, oak, veneer, joist, alcove, panelling,
      sash, creak, cabinet maker, built in, built-in|fitted wardrobe|cupboard|closet|shelf|kitchen,
      bespoke|custom|made furniture|shelf|shelving|table|wardrobe|bed|bookshelf|closet|desk,
      made to measure, door|window frame|stick|stuck|rot|rotten|warped|scrape|drag,
      hang|new|internal|interior door, sand|lay|squeak|creak floor|floorboard|stairs,
      kitchen fitter|unit|door, build deck|pergola|porch|shelf|table,
      restore|repair|broken|antique table|chair|furniture|dresser`,
    hints: `door, window, shelf, shelving, table, chair, furniture, drawer, floor, deck, kitchen,
      bespoke, custom, build, sand, rot, squeak, hinge, frame, closet, beam, bench, varnish`,
  },
  de: {
    trade: `tischler, tischlerei, schreiner, schreinerei, zimmerer, zimmermann, zimmerei,
      möbelbauer, parkettleger, bodenleger`,
    clear: `holz, massivholz, eiche, furnier, einbauschrank, einbauküche, maßanfertigung, maßmöbel,
      treppe, treppenstufe, geländer, handlauf, parkett, diele, laminat, arbeitsplatte, zarge,
      türrahmen, fensterrahmen, holzfenster, innentür, zimmertür, schiebetür, sockelleiste,
      fußleiste, innenausbau, hochbett, carport, holzterrasse, knarren, knarzen, schreinern,
      nach maß, tür|fenster|schublade klemmt|schleift|verzogen|morsch|schließt,
      boden|parkett|dielen abschleifen|schleifen|verlegen,
      möbel|tisch|stuhl|kommode|schrank|regal|bett|esstisch bauen|anfertigen|restaurieren|aufarbeiten|maßgefertigt,
      schrank|regal dachschräge`,
    hints: `tür, fenster, schrank, regal, tisch, stuhl, möbel, schublade, boden, küche, kommode,
      balken, schleifen, klemmen, morsch, verzogen, anfertigen, maßgefertigt, bauen, stufe`,
  },
};

const painting = {
  en: {
    trade: `painter, painting, decorator, decorating, plasterer`,
    clear: `paint, repaint, paintwork, decorate, redecorate, wallpaper, plaster, replaster, skim,
      emulsion, primer, undercoat, gloss, whitewash, stucco, render, artex, drywall, mural, facade,
      fresh|new|second coat, peel|flake|chip|scuff wall|ceiling|paint,
      wall|room|bedroom|ceiling colour|color|white|freshen|refresh,
      crack|stain|mould|mold|yellow|mark wall|ceiling, paint fence|door|window|cabinet|stairs|nursery,
      strip wallpaper, feature|accent wall`,
    hints: `wall, ceiling, colour, color, peel, flake, coat, varnish, stain, mould, mold, exterior,
      interior, hallway, bedroom, room, crack, renovate, spray`,
  },
  de: {
    trade: `maler, malerarbeiten, malermeister, malerbetrieb, anstreicher, lackierer, tapezierer,
      stuckateur, verputzer`,
    clear: `streichen, gestrichen, anstreichen, überstreichen, anstrich, tapete, tapezieren, raufaser,
      lackieren, lasieren, verputzen, spachteln, weißeln, malern, ausmalen, wandfarbe, fassade,
      grundierung, stuck, schönheitsreparatur, trockenbau, renovieren, renovierung,
      farbe|putz blättert|bröckelt|abgeplatzt, wand|decke|zimmer|wohnzimmer farbe|weiß|vergilbt,
      riss|schimmel|fleck wand|decke|putz, zaun|tür|fenster|heizkörper|treppe streichen|lackieren`,
    hints: `wand, decke, farbe, lack, schimmel, riss, abblättern, zimmer, flur, pinsel, weiß, malen`,
  },
};

const roofing = {
  en: {
    trade: `roofer, roofing, thatcher`,
    clear: `roof, rooftop, reroof, gutter, guttering, downpipe, downspout, drainpipe, shingle, slate,
      flashing, chimney, skylight, velux, dormer, fascia, soffit, eaves, thatch, rafter,
      roof leak|tile|moss|hole|felt|clean, flat roof, storm|hail|wind damage|tile, ridge tile,
      missing|slipped|blown|fell tile, rain coming|comes|getting|leak|drip|ceiling|inside|through,
      attic|loft leak|water|wet|damp|drip|insulation, clean|clear|block|leak|overflow gutter`,
    hints: `rain, storm, attic, loft, tile, leak, hail, moss, insulation, damp, ceiling, wind`,
  },
  de: {
    trade: `dachdecker, dachdeckerei, dacharbeiten, bedachung`,
    clear: `dach, dachziegel, ziegel, dachpfanne, dachrinne, regenrinne, rinne, fallrohr, regenrohr,
      dachfenster, flachdach, dachpappe, dachstuhl, gaube, schindel, schiefer, schornstein,
      sturmschaden, hagelschaden, reinregnen, hereinregnen, bitumen, reet, dach undicht|decken|moos,
      regnet rein|herein|durch|decke|hinein, regen tropft|decke|wasser,
      dachboden nass|feucht|tropft|wasser|dämmen, dachrinne|regenrinne reinigen|reinigung|verstopft|säubern`,
    hints: `regen, regnen, sturm, hagel, dachboden, undicht, dämmung, dämmen, moos, abdichten,
      unwetter, feucht`,
  },
};

export const building = { carpentry, painting, roofing };
