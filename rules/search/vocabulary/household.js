import { de, en } from './choices.js';

const handyman = {
  en: {
    sure: `ikea, flatpack, assemble, diy, put_together, cat_flap, babyproof, childproof, bits_and_pieces,
      small|little|minor|few|odd|list|various job|repair, general|household repair|maintenance,
      hang|hung|put_up|putting_up|mount|fix picture|shelf|shelves|mirror|tv|television|blinds|frame|art|artwork|painting|rail|pole|curtain|hook,
      assemble|assembly|together ${en.furniture}|crib|cot|trampoline, tv wall|bracket, curtain_rail, curtain_pole,
      curtain_rod, loose|wobbly|squeak|came_off|fell_off handle|hinge|knob|door|shelf, baby_gate, stair_gate,
      towel_rail, silicone|sealant|reseal bath|shower, drill hole|wall`,
    clear: `assembly, drill, mount, blinds, mirror, caulk, reseal, silicone, sealant, doorknob, shelf,
      shelves, hinge, fly_screen, garage_door, letterbox, jobs house|flat`,
    hints: `hang, handle, loose, wobbly, squeak, screw, furniture, tv, hook, bracket, maintenance`,
  },
  de: {
    sure: `kleinreparatur, zusammenbauen, zusammenschrauben, dübel, dübeln, andübeln, gardinenstange,
      vorhangstange, katzenklappe, kleinigkeiten, möbelaufbau, wandhalterung, fliegengitter, ikea, pax,
      ${de.furniture}|trampolin aufbauen|montieren|zusammenbauen|aufbau,
      bild|regal|spiegel|fernseher|gardine|rollo|jalousie|hängeschrank|plissee|haken aufhängen|anbringen|montieren|befestigen|wand|anschrauben,
      kleine|kleinere reparaturen|arbeiten, löcher|loch bohren, klinke|türklinke|griff|scharnier locker|wackelt|lose|abgefallen, tür quietscht`,
    clear: `handwerker, aufbauen, aufhängen, anbringen, montieren, montage, bohren, jalousie, rollo, plissee,
      spiegel, silikon, silikonfuge, türklinke, türgriff, scharnier, garagentor, briefkasten, markise`,
    hints: `regal, schraube, locker, wackeln, quietschen, haken, befestigen, möbel`,
  },
};

const cleaning = {
  en: {
    sure: `housework, deep_clean, spring_clean, end_of_tenancy, hoovering, vacuuming, mop, declutter, chores,
      clean|wash|scrub|shampoo|spotless window|oven|carpet|rug|sofa|office|mattress|airbnb|floor|${en.room},
      stain carpet|rug|sofa|couch|mattress, pressure|power|jet wash, house|flat|place|apartment mess|filthy|dirty|tip|dusty|tidy,
      dirty|filthy|grimy|greasy|streaky window|oven|carpet|bathroom|kitchen`,
    clear: `clean, tidy, dust, dusty, dirty, filthy, scrub, vacuum, grime, grimy, spotless, domestic, janitor`,
    hints: `mess, messy, stain, fortnightly, wash, rug, hoover, grease, limescale`,
  },
  de: {
    sure: `putzen, saubermachen, staubsaugen, hausputz, frühjahrsputz, wohnungsputz, grundreinigung,
      endreinigung, fensterreinigung, teppichreinigung, büroreinigung, hausarbeit, feudeln, durchwischen,
      putzdienst, reinemachen, polsterreinigung, kehrwoche,
      fenster|büro|backofen|treppenhaus|teppich|sofa|boden|${de.room} putzen|reinigen|sauber|wischen|dreckig|schmutzig,
      fleck teppich|sofa|couch|matratze, auszug|umzug putzen|reinigung, hilfe|unterstützung haushalt`,
    clear: `reinigen, säubern, sauber, saugen, wischen, staub, aufräumen, schmutzig, dreckig, dreck, schmutz,
      verschmutzt, haushalt, schrubben, unordnung, staubig, chaos wohnung, hochdruckreiniger`,
    hints: `fleck, wöchentlich, kalk, ordnung, fegen, treppenhaus`,
  },
};

const gardening = {
  en: {
    sure: `lawn, mow, hedge, prune, weeding, shrub, flowerbed, flower_bed, raised_bed, turf, returf, stump,
      mulch, overgrown, bramble, knotweed, leylandii, scarify, strim, pollard, artificial_grass, topiary,
      cut|trim|chop|fell|lop|remove|plant|down|dead|overhang hedge|grass|tree|bush|branch|rose|oak|conifer,
      vegetable|veg patch, rake|clear leaves, water plant|garden, garden tidy|design|redesign|jungle|makeover|mess|maintenance|clear|plant`,
    clear: `garden, grass, tree, weed, bush, compost, yard, backyard, ivy, leaves, plant, irrigation,
      sprinkler, pond, allotment, landscape, branch, conifer, orchard, jungle, lawnmower, wisteria, nettles,
      bamboo, perennials, snow clear|shovel`,
    hints: `flower, rose, leaf, soil, seed, moss, root, trim, dig, rake, shed, vegetable, border, bulb`,
  },
  de: {
    sure: `rasen, mähen, hecke, unkraut, jäten, strauch, sträucher, beet, hochbeet, bepflanzen, bepflanzung,
      vertikutieren, rollrasen, fällung, baumstumpf, verwildert, zugewachsen, winterdienst, düngen, thuja,
      rückschnitt, heckenschnitt, baumschnitt, obstbaum, gehölz, staude, gartengestaltung, kirschlorbeer,
      hecke|baum|rosen|sträucher|obstbaum|äste|tanne|büsche|apfelbaum schneiden|geschnitten|zurückgeschnitten|stutzen|schnitt|fällen|pflanzen|kürzen,
      blumen|pflanzen gießen, schnee räumen|schippen, garten anlegen|gestalten|pflegen|winterfest|umgestalten, laub rechen|harken`,
    clear: `garten, baum, busch, laub, pflanze, ast, efeu, brombeeren, bewässerung, teich, wiese, gras,
      grünschnitt, mulch, kompost, gewächshaus, tanne, fichte, birke, vorgarten, buchsbaum, grabpflege`,
    hints: `blume, rosen, wurzel, erde, moos, stutzen, gießen, grundstück, obst`,
  },
};

const moving = {
  en: {
    sure: `relocate, relocation, move|moving house|flat|apartment|home|office|abroad|box|belongings|country|stuff,
      move|transport|carry|lift|deliver|shift|haul|bring piano|${en.furniture}|fridge|washing|heavy|box|belongings,
      heavy_lifting, pack box|belongings|everything|house, hire|rent van,
      new flat|apartment|place|house stuff|things|belongings|box`,
    clear: `move, moving, haul, haulage, packing, unpack, storage, transport, belongings, courier`,
    hints: `van, box, pack, carry, heavy, truck, lorry, deliver, load`,
  },
  de: {
    sure: `umzug, umziehen, umgezogen, möbeltransport, klaviertransport, einlagern, einlagerung, halteverbot,
      wohnungswechsel, beiladung, umzugskarton, umzugswagen, möbellift, ziehe|ziehen um|nach|zusammen,
      klavier|flügel|waschmaschine|kisten|kartons|sachen|${de.furniture} tragen|transportieren|transport|schleppen|stock|hochtragen,
      neue wohnung möbel|sachen|kisten|bringen|kartons`,
    clear: `ausziehen, einziehen, transportieren, transporter, karton, schleppen, transport, hausrat`,
    hints: `kiste, tragen, packen, einpacken, auszug, lkw, etage`,
  },
};

const pests = {
  en: {
    sure: `mice, rat, rodent, wasp, hornet, cockroach, roach, bedbug, bed_bug, ant, termite, woodworm,
      silverfish, infestation, infested, vermin, pest, fumigate, droppings, moth, molehill, maggot, weevil,
      wasp|bee|hornet|pigeon|ant nest|swarm, mole lawn|garden|digging, flea house|carpet|flat,
      mouse kitchen|house|trap|loft|attic|saw|cupboard|droppings|wall|pantry, scratching|scurrying|gnawing wall|loft|attic|ceiling|floorboard,
      squirrel|pigeon|bat|raccoon|fox|seagull|bird loft|attic|roof|balcony|nesting|garden, bites bed|mattress|wake|waking`,
    clear: `mouse, flea, bug, insect, beetle, squirrel, pigeon, bee, spider, flies, gnaw, raccoon, swarm, larvae, critter`,
    hints: `nest, mole, trap, poison, chewed, crawling, bite`,
  },
  de: {
    sure: `mäuse, ratte, wespe, wespennest, hornisse, kakerlake, schabe, bettwanze, wanze, ameise, marder,
      ungeziefer, schädling, holzwurm, silberfisch, silberfischchen, papierfischchen, motte, maulwurf, wühlmaus,
      waschbär, siebenschläfer, nager, nagetier, taubenabwehr, mäusekot, eichenprozessionsspinner, made,
      taube balkon|dach|vertreiben|nisten, flöhe wohnung|teppich, kratzt|raschelt|trippelt|poltert dachboden|wand|decke`,
    clear: `maus, floh, käfer, insekt, taube, biene, befall, spinne, larve, plage, milbe, viecher, krabbeln`,
    hints: `nest, gift, kot, angeknabbert, angefressen, bisse`,
  },
};

const waste = {
  en: {
    sure: `rubbish, junk, rubble, dumpster, trash, dispose, disposal, landfill, hoarder, scrap, debris,
      clear|empty|emptied|cleared|clear_out house|flat|garage|attic|loft|basement|cellar|shed|apartment|office,
      rid|take_away|taken_away|haul_away|hauled_away|cart|dump|tip|collect|remove|away|dispose ${en.furniture}|${en.appliance}|carpet|stuff|clutter|piano|waste|bags,
      garden_waste, building_waste, skip order|need|rent|deliver|book|mini|renovation`,
    clear: `waste, skip, garbage, dump, recycling, clutter, bulky, take_away, taken_away, unwanted`,
    hints: `rid, tip, bins`,
  },
  de: {
    sure: `entrümpeln, sperrmüll, bauschutt, schutt, gerümpel, entsorgen, müll, abfall, schrott, container,
      wertstoffhof, deponie, messie, krempel, gartenabfälle, räumung, ausmisten, abtransport, plunder, mulde,
      keller|wohnung|dachboden|garage|haus|schuppen|haushalt räumen|ausräumen|auflösen|leerräumen|leer|entrümpeln,
      ${de.furniture}|${de.appliance}|grünschnitt|kram entsorgen|loswerden|abholen|wegbringen|abtransportieren|weg`,
    clear: `ausräumen, wegwerfen, wegschaffen, besenrein, kram`,
    hints: `loswerden, abholen`,
  },
};

export const household = {
  handyman,
  cleaning,
  gardening,
  moving,
  'pest-control': pests,
  'waste-removal': waste,
};
