import { de, en } from '../choices.js';

export default {
  en: {
    sure: `paint, repaint, paintwork, redecorate, wallpaper, emulsion, undercoat, whitewash,
      mural, fresh|new|second coat, peel|flake|chip|scuff wall|ceiling|paint, feature_wall,
      accent_wall,
      paint|repaint|respray|spray|gloss|stain|varnish fence|door|window|cabinet|cupboard|stairs|
        skirting|wall|ceiling|exterior|outside|shed|railing|woodwork|radiator|${en.room},
      coat paint|gloss|emulsion|varnish,
      colour|color change|new|different|fresh|another walls|room|hall|bedroom|lounge|kitchen|door|
        house,
      freshen|freshening|refresh|spruce|brighten walls|room|hall|hallway|bedroom|lounge|house|
        flat, crayon|scribbles|scuffs|marks|nicotine walls, redo|redoing walls|room|bedroom,
      touch_up, paint_job, woodchip, lining_paper, limewash, papering,
      respray kitchen|cupboard|cabinet, peeling frames|window|fence|door|woodwork,
      spray|sprayed|resprayed|painted units|cupboards|cabinets|doors|kitchen|navy|white|grey|
        green,
      walls|room|rooms|bedroom orange|pink|purple|magnolia|yellow|dark|hideous|awful|garish`,
    clear: `mould, mold, mildew, decorate, primer, gloss, magnolia,
      wall|room|bedroom|ceiling|hallway colour|color|white|freshen|refresh|brighten|grey|blue|
        green, stain|mould|mold|yellow|mark|scribble wall|ceiling,
      wall|room|hallway tired|dull|shabby|makeover|grubby, redecoration, eggshell, farrow, dulux,
      scuffed, shabby, graffiti, stripped wall|paper, repaper`,
    hints: `wall, ceiling, colour, color, peel, flake, varnish, exterior, facade,
      shade, white, grey, beige, brush, roller, tired, dingy, faded, chipped, paper, makeover`,
  },
  de: {
    sure: `streichen, gestrichen, anstreichen, angestrichen, überstreichen, anstrich, tapete,
      tapezieren, raufaser, lasieren, weißeln, weißen, malern, ausmalen, wandfarbe,
      schönheitsreparatur, farbe|lack blättert|abgeplatzt|abblättern,
      wand|decke|${de.room} farbe|weiß|vergilbt,
      zaun|tür|fenster|heizkörper|treppe|fassade|wand|decke|holz|türrahmen streichen|gestrichen|
        lackieren, fassadenanstrich, innenanstrich, neuanstrich, lasur, vliestapete, fototapete,
      überlackieren, farbe frische|neue|andere|bekommen,
      wände vergilbt|fleckig|bemalt|bunt|schmutzig|verschönern, übergabe|auszug renovieren|weiß,
      tünchen, wandgestaltung, fassade farbe,
      holzfenster|fenster|tür lackiert|lackieren abgeschliffen|schleifen`,
    clear: `schimmel, lackieren, fassade, grundierung, renovieren, renovierung, schimmel|fleck wand|decke,
      wand verschönern|auffrischen, nikotin, farbig, graffiti, vergilbt, farbton, lack`,
    hints: `wand, decke, farbe, abblättern, pinsel, malen, bunt, grau, ausgeblichen,
      verblasst, rolle, abkleben`,
  },
};
