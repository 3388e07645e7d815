const handyman = {
  en: {
    trade: `handyman, handywoman, handyperson, handy man, odd job, caretaker`,
    clear: `ikea, flatpack, flat-pack, assemble, assembly, diy, drill, mount, blinds, curtain, mirror,
      caulk, reseal, regrout, grout, silicone, sealant, doorknob, shelf,
      small|little|minor job|repair|fix, general|home|household repair|maintenance, put together,
      hang|put|mount picture|shelf|mirror|tv|television|curtain|blinds|frame|art|painting|rail,
      assemble|assembly|together wardrobe|furniture|bed|cabinet|desk|bookcase|table|crib|cot,
      tv wall|bracket, curtain rail|pole|rod, loose|wobbly|squeaky handle|hinge|knob|door|chair|tile,
      hole wall, cat flap, baby gate|proofing, towel rail, around house, washing machine,
      fence|gate repair|fix|panel|broken, fly screen`,
    hints: `hang, hinge, handle, loose, wobbly, squeak, screw, furniture, tv, picture, hook, hole,
      gate, appliance, fridge, dryer, dishwasher, tile, bracket, maintenance, repair, fix`,
  },
  de: {
    trade: `handwerker, hausmeister, hausmeisterservice, allrounder, heimwerker,
      montageservice, möbelmontage`,
    clear: `kleinreparatur, aufbauen, zusammenbauen, aufhängen, anbringen, montieren, montage, bohren, dübel, dübeln,
      gardine, gardinenstange, vorhang, vorhangstange, jalousie, rollo, rollladen, rolladen, plissee,
      spiegel, silikon, silikonfuge, fuge, türklinke, türgriff, scharnier, fliegengitter, möbelaufbau,
      küchenmontage, wandhalterung, katzenklappe, kleinigkeit, kleine reparatur|arbeiten,
      schrank|regal|möbel|bett|küche|kleiderschrank|kommode aufbauen|zusammenbauen|montieren,
      bild|regal|spiegel|fernseher aufhängen|anbringen|wand|befestigen, tür quietscht, loch wand,
      waschmaschine|kühlschrank|trockner|spülmaschine kaputt|defekt|reparieren`,
    hints: `regal, bild, befestigen, locker, wackeln, schraube, haken, griff, loch, fernseher, möbel,
      fliese, reparatur, reparieren, waschmaschine, kühlschrank`,
  },
};

const cleaning = {
  en: {
    trade: `cleaner, housekeeper, housekeeping, maid, janitor, cleaning lady|service`,
    clear: `clean, cleaning, cleanup, hoover, vacuum, mop, dust, ironing, laundry, housework, tidy,
      scrub, declutter, spotless, filthy, dirty, grime, messy, mess, chores, carpet, upholstery,
      deep|spring|tenancy|move|moving|builders clean, end of tenancy|lease,
      clean|wash|dirty|streaky window|oven|carpet|sofa|rug|office|bathroom|kitchen|floor|toilet,
      stain carpet|sofa|rug|couch|mattress, pressure|jet|power wash, iron shirt|clothes`,
    hints: `stain, wash, rug, sofa, weekly, polish, grease, mould, mold, limescale, household, airbnb,
      tenancy, dirt, sweep`,
  },
  de: {
    trade: `putzfrau, putzhilfe, putzkraft, putzmann, putzfee, reinigungskraft, haushaltshilfe,
      gebäudereinigung, gebäudereiniger, fensterputzer, raumpflege, raumpflegerin, haushälterin`,
    clear: `reinigung, reinigen, putzen, säubern, sauber, saubermachen, staubsaugen, saugen, wischen,
      staub, bügeln, wäsche, aufräumen, hausputz, frühjahrsputz, wohnungsputz, grundreinigung,
      endreinigung, schmutzig, dreckig, dreck, schmutz, verschmutzt, teppich, polster, haushalt,
      hausarbeit, treppenhaus, fenster|wohnung|bad|küche|büro|backofen|treppenhaus putzen|reinigen,
      fleck teppich|sofa|couch|matratze, auszug|umzug putzen|reinigung`,
    hints: `fleck, putz, waschen, wöchentlich, kalk, ordnung, hemd, kehren, fegen, couch`,
  },
};

const gardening = {
  en: {
    trade: `gardener, gardening, landscaper, landscaping, arborist, tree surgeon|surgery`,
    clear: `garden, lawn, grass, mow, hedge, tree, prune, weed, shrub, bush, flowerbed, turf, stump,
      mulch, compost, yard, backyard, overgrown, ivy, bramble, leaves, plant, irrigation, sprinkler,
      patio, paving, pond, allotment, landscape, branch, knotweed, conifer, fence,
      cut|trim hedge|grass|tree|bush|lawn|branch|rose, flower|raised bed, vegetable patch, rake leaves,
      water plant|garden, oak tree, tree remove|removal|fell`,
    hints: `flower, rose, leaf, soil, seed, moss, root, trim, dig, rake, outdoor, shed, vegetable`,
  },
  de: {
    trade: `gärtner, gärtnerei, gartenpflege, gartenbau, galabau, landschaftsgärtner, baumpflege,
      baumpfleger, gartenarbeit`,
    clear: `garten, rasen, mähen, hecke, baum, unkraut, jäten, strauch, sträucher, busch, beet,
      hochbeet, laub, pflanze, pflanzen, bepflanzen, bepflanzung, vertikutieren, rollrasen, fällen,
      fällung, baumstumpf, äste, efeu, brombeeren, bewässerung, teich, pflastern, zaun, wiese, gras,
      verwildert, zugewachsen, grünschnitt, winterdienst, düngen, thuja, terrasse,
      hecke|baum|rosen|sträucher|obstbaum|äste schneiden|stutzen|schnitt, blumen gießen,
      schnee räumen`,
    hints: `blume, rosen, wurzel, erde, moos, stutzen, gießen, grundstück, hof, balkon, obst`,
  },
};

const moving = {
  en: {
    trade: `mover, removals, removalist, moving|removal company|firm|service, man van`,
    clear: `move, moving, relocate, relocation, haul, haulage, packing, unpack, clearance, storage,
      transport, junk, move|moving house|flat|apartment|home|office|city|abroad|box,
      move|transport|carry|lift|deliver|collect|shift piano|sofa|couch|furniture|fridge|wardrobe|bed|box|washing|heavy|stuff,
      house|flat|garage|attic|loft|basement clearance|clear|empty, rubbish|furniture|junk removal,
      heavy lifting, pack box|belongings, hire|rent van, rid sofa|furniture|mattress`,
    hints: `van, box, pack, carry, heavy, removal, truck, lorry, belongings, rubbish, deliver, load`,
  },
  de: {
    trade: `umzug, umzugshelfer, umzugsunternehmen, umzugsfirma, möbelpacker, spedition`,
    clear: `umziehen, ausziehen, einziehen, transportieren, transporter, möbeltransport,
      klaviertransport, entrümpeln, entrümpelung, haushaltsauflösung, wohnungsauflösung, sperrmüll,
      karton, schleppen, einlagern, einlagerung, halteverbot, ausräumen, wohnungswechsel,
      ziehe|ziehen um|nach|wohnung|stadt,
      klavier|sofa|möbel|waschmaschine|schrank|kisten|couch tragen|transportieren|abholen|transport|schleppen|stock,
      keller|wohnung|dachboden|garage räumen|ausräumen|auflösen|leer`,
    hints: `kiste, tragen, packen, einpacken, schwer, auszug, lkw, entsorgen, abholen, etage`,
  },
};

export const household = { handyman, cleaning, gardening, moving };
