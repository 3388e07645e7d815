export default {
  en: {
    sure: `driveway, tarmac, asphalt, pave, repave, flagstone, cobble, cobblelock, kerb,
      resurface, block_paving, paving_slab,
      fence panel|post|new|blew|blown|down|fallen|rotten|replace|put_up|erect|storm|lean|repair,
      patio|path|drive|walkway lay|laid|relay|new|slab|sunk|sink|sunken|uneven|stone|gravel|resin|
        sandstone|weeds|pothole|crack, parking|park garden|front|lawn spot|space|turn|make,
      off-street, dropped_kerb, hardstanding, garden_path, resin_bound, crazy_paving, picket,
      closeboard, fence_panel, fence_post, chain_link,
      fence foot|high|around|garden|boundary|dog|privacy|wooden|down, fence_off, enclose garden,
      slabs uneven|rock|wobble|loose|path|crack, concrete drive|path|patio,
      drive weeds|sinking|cracked|muddy|widen|done|paved, setts, edging`,
    clear: `patio, fence, slab, gravel, pothole, pathway, footpath, sandstone, trellis,
      parking_space`,
    hints: `path, drive, gate, resin, yard, sunken, posts, privacy, terrace, courtyard, stones,
      muddy`,
  },
  de: {
    sure: `pflastern, pflasterstein, asphaltieren, asphalt, hofeinfahrt, gehwegplatte,
      terrassenplatte, bordstein, rasengitter, doppelstabmatte, doppelstabmattenzaun,
      maschendrahtzaun, gartenzaun, sichtschutzzaun, einzäunen, zaunpfosten, gartenweg, teeren,
      terrasse|einfahrt|hof|weg|stellplatz|auffahrt platten|steine|anlegen|abgesackt|verlegen|
        befestigen|kies|pflaster|erneuern,
      zaun neu|setzen|aufstellen|sturm|umgefallen|umgeweht|morsch|ziehen|bauen|errichten,
      eingezäunt, umzäunen, einfriedung, holzzaun, stabmattenzaun, lattenzaun, jägerzaun,
      zaunelement, zaunfeld, gepflastert, verbundstein, kopfsteinpflaster, rasenkante, randstein,
      garageneinfahrt, parkplatz anlegen|vorgarten|befestigen,
      platten abgesackt|wackeln|uneben|weg, terrasse bauen|neue|vergrößern, maschendraht, zaunbau,
      einzäunung, wildzaun, weidezaun`,
    clear: `pflaster, einfahrt, auffahrt, zaun, terrasse, sichtschutz, gehweg, stellplatz,
      gabione, zufahrt`,
    hints: `hof, kies, platten, pfosten, schotter, gartentor, weg, abgesackt, splitt, matschig`,
  },
};
