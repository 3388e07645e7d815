import { de, en } from '../choices.js';

export default {
  en: {
    sure: `clown, bouncy_castle, marquee, disco, karaoke, face_painter, face_painting,
      photo_booth, string_quartet, emcee, entertainment, live_music, live_band, ceilidh, puppet,
      balloon, toastmaster, fireworks, team_building, comedian,
      plan|organise|organize|coordinate|arrange|host|entertain|decorate|
        venue ${en.occasion.replace('|funeral|wake', '')}|conference,
      music|band|singer|musician|play|pianist|harpist|guitarist|saxophonist|piper|magic|sound|
        lighting|act ${en.occasion.replace('|funeral|wake', '')}|ceremony|dancefloor,
      getting_married plan|planning|help|organise, big_day plan|organise|coordinate|run,
      tunes|music|songs|playlist|decks|records party|dancing|night|dancefloor|${en.occasion},
      get|keep people|everyone|guests dancing|entertained|amused,
      kids|children party entertain|amuse|busy|games|keep, party_games,
      princess|superhero|elsa|spiderman party, balloon_arch, bouncy, soft_play, fire_eater,
      caricaturist, tribute_act, jazz_trio, covers_band, wedding_singer, choir wedding, officiant,
      officiate, master_of_ceremonies, surprise_party, corporate_event, product_launch,
      christmas_party, hen_party, stag_party, baby_shower, gender_reveal, murder_mystery,
      quiz_night, stage sound|lighting hire, chairs|tables|tent|gazebo hire|rent,
      run|host|throw|theme|themed|ideas|pirate|princess party`,
    clear: `band, singer, musician, venue, entertain, magic, event, dancefloor, dance_floor,
      santa, pa_system, married plan|planning, performer, festival, juggler, decorations, compere,
      mc, quartet, trio`,
    hints: `party, wedding, birthday, celebration, guests, anniversary, planner, celebrate, theme,
      dancing, stage, reception, married, ceremony`,
  },
  de: {
    sure: `clown, hüpfburg, kinderschminken, fotobox, livemusik, liveband, partyband, coverband,
      festzelt, zaubershow, feuerwerk, hochzeitsplanung, moderator, kinderanimation, luftballon,
      teamevent, auflegen, discjockey, zauberkünstler,
      planen|organisieren|planung|organisation|ausrichten|unterhaltung|programm|moderieren|
        dekorieren|location ${de.occasion}|kindergeburtstag,
      musik|band|sänger|musiker|pianist|stimmung|spielt|singt|legt ${de.occasion}, freie_trauung,
      heiraten planung|planen|organisation|organisieren|hilfe, hochzeitssängerin, hochzeitsmusik,
      tanzmusik, musikanlage, tontechnik, lichttechnik, bühne, überraschungsparty, mottoparty,
      betriebsfeier, betriebsausflug, polterabend, kinderbespaßung, bespaßen, ballonkünstler,
      feuershow, jongleur, nikolaus, streichquartett, tanzfläche,
      gäste unterhalten|tanzen|stimmung, bierzeltgarnitur, zeltverleih, traurede,
      stimmung sorgen|sorgt, moderieren, moderation, gala`,
    clear: `band, sänger, musiker, unterhaltung, kindergeburtstag, veranstaltung,
      junggesellenabschied, weihnachtsmann, location, künstler auftritt|feier|hochzeit, auftritt,
      deko`,
    hints: `party, hochzeit, feier, geburtstag, fest, gäste, jubiläum, feiern, heiraten, motto,
      programm, show`,
  },
};
