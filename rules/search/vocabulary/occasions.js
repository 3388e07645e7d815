import { de, en } from './choices.js';

const catering = {
  en: {
    sure: `cater, buffet, canapes, cake, cupcake, finger_food, hog_roast, food_truck, platter, chef, dinner_party,
      food|meal|dinner|lunch|cook|feed|menu|sandwiches|barbecue|bbq|dessert|nibbles|curry guests|people|office|${en.occasion},
      cake|catering|bake ${en.occasion}|tier, three_course`,
    clear: `cook, bake, sandwiches, barbecue, bbq, dessert, pastries, bartender, cocktails, macarons, banquet`,
    hints: `food, meal, dinner, lunch, menu, guests, drinks, halal, kosher`,
  },
  de: {
    sure: `buffet, büfett, torte, kuchen, hochzeitstorte, geburtstagstorte, fingerfood, häppchen, kanapees, spanferkel,
      foodtruck, verpflegung, bewirtung, bekochen, schnittchen, grillservice,
      essen|kochen|menü|grillen|speisen|mittagessen|brötchen|koch|catering|backen gäste|personen|leute|${de.occasion}, gänge menü`,
    clear: `koch, kochen, menü, backen, barkeeper, cocktails, gebäck, speisen`,
    hints: `essen, gäste, grillen, getränke`,
  },
};

const events = {
  en: {
    sure: `clown, bouncy_castle, marquee, disco, karaoke, face_painter, face_painting, photo_booth, string_quartet, emcee,
      entertainment, live_music, live_band, ceilidh, puppet, balloon, toastmaster, fireworks, team_building, comedian,
      plan|organise|organize|coordinate|arrange|host|entertain|decorate|venue ${en.occasion.replace('|funeral|wake', '')}|conference,
      music|band|singer|musician|play|pianist|harpist|guitarist|saxophonist|piper|magic|sound|lighting|act ${en.occasion.replace('|funeral|wake', '')}|ceremony|dancefloor`,
    clear: `band, singer, musician, venue, entertain, magic, event, dancefloor, dance_floor, santa, pa_system`,
    hints: `party, wedding, birthday, celebration, guests, anniversary, planner`,
  },
  de: {
    sure: `clown, hüpfburg, kinderschminken, fotobox, livemusik, liveband, partyband, coverband, festzelt, zaubershow,
      feuerwerk, hochzeitsplanung, moderator, kinderanimation, luftballon, teamevent, auflegen, discjockey, zauberkünstler,
      planen|organisieren|planung|organisation|ausrichten|unterhaltung|programm|moderieren|dekorieren|location ${de.occasion}|kindergeburtstag,
      musik|band|sänger|musiker|pianist|stimmung|spielt|singt|legt ${de.occasion}, freie_trauung`,
    clear: `band, sänger, musiker, unterhaltung, kindergeburtstag, veranstaltung, junggesellenabschied, weihnachtsmann, location`,
    hints: `party, hochzeit, feier, geburtstag, fest, gäste, jubiläum`,
  },
};

const photography = {
  en: {
    sure: `photograph, photoshoot, headshot, videography, photo_shoot, retouch,
      picture|photo|shoot|portrait|video|shots|pics|footage family|baby|newborn|maternity|passport|product|profile|professional|linkedin|dog|pet|website|cv|bump|drone|listing|${en.occasion},
      take|taken picture|photo|pics, film|capture|shoot ${en.occasion}|day|ceremony`,
    clear: `photo, portrait, pics, shoot, photoshop, snaps, drone, nice|good picture`,
    hints: `picture, wedding, camera, video, film, album, studio, linkedin`,
  },
  de: {
    sure: `fotografieren, fotoshooting, shooting, passbild, passfoto, bewerbungsfoto, bewerbungsbild, hochzeitsfoto,
      hochzeitsbild, hochzeitsvideo, familienfoto, babyfoto, gruppenfoto, ablichten, bildbearbeitung, imagefilm, luftaufnahmen,
      bilder|fotos|aufnahmen|filmen|video|festhalten familie|baby|bewerbung|babybauch|produkt|professionelle|hund|neugeborenen|webseite|schöne|${de.occasion}`,
    clear: `foto, porträt, portrait, aufnahmen, bilder machen, drohne, filmen`,
    hints: `bild, hochzeit, kamera, taufe, babybauch, bewerbung, video`,
  },
};

const florist = {
  en: {
    sure: `bouquet, wreath, buttonhole, boutonniere, corsage, floral, posy, centrepiece, centerpiece, flower_arrangement,
      flower|roses|lilies|tulips|peonies|blooms send|deliver|order|bunch|dozen|arrange|bridal|church|table|valentines|mothers|coffin|sympathy|arch|${en.occasion},
      wreath|spray|tribute funeral|coffin|casket`,
    clear: `flower, lilies, peonies, orchid, garland, blooms`,
    hints: `roses, tulips, vase, arrangement`,
  },
  de: {
    sure: `blumenstrauß, strauß, brautstrauß, gesteck, kranz, trauerkranz, adventskranz, blumenschmuck, blumendeko,
      sargschmuck, grabschmuck, schnittblumen, anstecker,
      blumen|rosen|tulpen|kranz|gesteck liefern|schicken|bestellen|binden|valentinstag|muttertag|kirche|beerdigung|trauerfeier|tisch|${de.occasion}`,
    clear: `blume, tischdeko, orchidee, pfingstrosen`,
    hints: `rosen, tulpen, vase`,
  },
};

const funeral = {
  en: {
    sure: `funeral, cremation, cremate, burial, bury, buried, coffin, casket, hearse, urn, crematorium, embalm, headstone,
      gravestone, memorial_service, repatriate, interment, eulogy, laid_to_rest,
      died|passed_away|death|passed arrange|arrangements|organise|service|body|send-off|morning|night|yesterday|today`,
    clear: `ashes, grave, cemetery, passed_away, died, deceased, memorial, obituary, send-off`,
    hints: `death, wake`,
  },
  de: {
    sure: `beerdigung, beerdigen, beisetzung, beisetzen, bestatten, trauerfeier, einäscherung, einäschern, urne, sarg,
      krematorium, todesfall, sterbefall, trauerfall, friedwald, begräbnis, grabstein, trauerrede, seebestattung, leichnam,
      gestorben|verstorben organisieren|formalitäten|überführung|heute|gestern|nacht|abschied`,
    clear: `gestorben, verstorben, friedhof, grab, überführung, traueranzeige`,
    hints: `tod, asche, abschied`,
  },
};

export const occasions = { catering, events, photography, florist, funeral };
