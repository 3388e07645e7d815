import { de, en } from './choices.js';

const painting = {
  en: {
    sure: `paint, repaint, paintwork, redecorate, wallpaper, emulsion, undercoat, whitewash, mural,
      fresh|new|second coat, peel|flake|chip|scuff wall|ceiling|paint, feature_wall, accent_wall,
      paint|repaint|respray|spray|gloss|stain|varnish fence|door|window|cabinet|cupboard|stairs|skirting|wall|ceiling|exterior|outside|shed|railing|woodwork|radiator|${en.room}`,
    clear: `decorate, primer, gloss, magnolia, wall|room|bedroom|ceiling|hallway colour|color|white|freshen|refresh|brighten|grey|blue|green,
      stain|mould|mold|yellow|mark|scribble wall|ceiling, wall|room|hallway tired|dull|shabby|makeover|grubby`,
    hints: `wall, ceiling, colour, color, peel, flake, varnish, exterior, facade, mould, mold`,
  },
  de: {
    sure: `streichen, gestrichen, anstreichen, angestrichen, überstreichen, anstrich, tapete, tapezieren,
      raufaser, lasieren, weißeln, weißen, malern, ausmalen, wandfarbe, schönheitsreparatur,
      farbe|lack blättert|abgeplatzt|abblättern, wand|decke|${de.room} farbe|weiß|vergilbt,
      zaun|tür|fenster|heizkörper|treppe|fassade|wand|decke|holz|türrahmen streichen|gestrichen|lackieren`,
    clear: `lackieren, fassade, grundierung, renovieren, renovierung, schimmel|fleck wand|decke,
      wand verschönern|auffrischen, nikotin, farbig`,
    hints: `wand, decke, farbe, lack, schimmel, abblättern, pinsel, malen`,
  },
};

const plastering = {
  en: {
    sure: `plaster, replaster, skim, reskim, plasterboard, drywall, sheetrock, stucco, render, artex, coving,
      cornice, pebbledash, roughcast, stud_wall, partition_wall, popcorn_ceiling, plasterwork,
      smooth|uneven|bumpy|lumpy|rough|hairline|textured wall|ceiling, plaster|render crack|crumble|fall|blown|hole|wall|ceiling`,
    clear: `crack|hole|patch|sag wall|ceiling, partition, false_ceiling, suspended_ceiling`,
    hints: `wall, ceiling, crack, filler`,
  },
  de: {
    sure: `verputzen, spachteln, verspachteln, rigips, gipskarton, stuck, innenputz, außenputz, rauputz,
      lehmputz, kalkputz, trockenbauwand, ständerwand, oberputz, glattputz,
      putz bröckelt|riss|fällt|abgeplatzt|wand|fassade|decke|ausbessern|löst|hohl, decke abhängen,
      wand glätten|glatt|uneben|einziehen, trennwand|zwischenwand einziehen`,
    clear: `putz, gips, trennwand, zwischenwand, riss|loch wand|decke`,
    hints: `wand, decke, riss, bröckeln`,
  },
};

const tiling = {
  en: {
    sure: `retile, regrout, grout, splashback, backsplash, mosaic, terrazzo,
      tile bathroom|kitchen|shower|floor|wall|hall|hallway|lay|laid|porcelain|ceramic|metro|subway|marble|ensuite`,
    clear: `tile, porcelain, ceramic, travertine, crack|broken|loose|chip tile`,
    hints: `marble`,
  },
  de: {
    sure: `fliese, fliesen, gefliest, verfliesen, fliesenspiegel, verfugen, feinsteinzeug, mosaik, kachel,
      kacheln, bodenfliese, wandfliese, fliese|kachel bad|küche|dusche|boden|verlegen|gesprungen|locker|terrasse|balkon,
      fuge bad|dusche|erneuern|bröckeln|schimmel`,
    clear: `fuge, naturstein verlegen`,
    hints: `marmor, keramik`,
  },
};

const flooring = {
  en: {
    sure: `parquet, laminate, lino, linoleum, lvt, underlay, floorboard, screed, herringbone, recarpet,
      floor|floorboard sand|lay|laid|refinish|varnish|creak|squeak|wooden|wood|hardwood|oak|vinyl|level|new|scratch|warp|restore|engineered,
      carpet lay|laid|fit|new|replace|stairs|rip|worn|threadbare|stretch, stair_runner`,
    clear: `floor, carpet, hardwood, vinyl, subfloor`,
    hints: `plank, sand, boards`,
  },
  de: {
    sure: `parkett, laminat, linoleum, vinylboden, teppichboden, bodenbelag, estrich, diele, dielenboden,
      holzboden, korkboden, designboden, klickvinyl, trittschall, auslegware, fischgrät,
      boden|fußboden|parkett|dielen|vinyl|pvc|teppich abschleifen|schleifen|verlegen|versiegeln|ölen|neuen|knarrt|zerkratzt|erneuern`,
    clear: `fußboden, vinyl, pvc`,
    hints: `boden, teppich, schleifen, abschleifen, verlegen`,
  },
};

const upholstery = {
  en: {
    sure: `upholster, reupholster, restuff, recane, french_polish, slipcover, loose_covers, roman_blind,
      sofa|couch|settee|armchair|chair|seat|cushion|stool|headboard|suite recover|re-cover|cover|fabric|sag|spring|torn|rip|worn|threadbare|foam|stuffing|leather|shred|scratch|velvet|tear|claw,
      restore|refinish|antique|repair|mend|reglue|wobbly|broken table|chair|furniture|dresser|sideboard|armchair|sofa|drawers,
      curtain|drapes|blinds made|make|measure|sew|lined|custom|bespoke`,
    clear: `armchair, curtain, drapes, cushion, chaise, headboard, chesterfield, wingback, ottoman`,
    hints: `sofa, couch, settee, chair, fabric, antique, foam, velvet, leather, blinds`,
  },
  de: {
    sure: `polstern, aufpolstern, neupolstern, polsterung, polstermöbel, möbelrestaurierung, möbelreparatur,
      ${de.furniture}|polster|ohrensessel|sitz|bank beziehen|bezogen|bezug|durchgesessen|stoff|federn|leder|abgewetzt|riss|gerissen|zerkratzt|schaumstoff,
      ${de.furniture}|sekretär restaurieren|aufarbeiten|antik|leimen|wackelt,
      gardine|vorhang|vorhänge nähen|maß|anfertigen|maßgeschneidert`,
    clear: `sessel, ohrensessel, polster, gardine, vorhang, sitzfläche, geflecht, durchgesessen, restaurieren`,
    hints: `sofa, couch, stuhl, stoff, bezug, beziehen, antik, leder`,
  },
};

export const finishing = { painting, plastering, tiling, flooring, upholstery };
