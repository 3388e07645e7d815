import { de, en } from '../choices.js';

export default {
  en: {
    sure: `relocate, relocation,
      move|moving house|flat|apartment|home|office|abroad|box|belongings|country|stuff,
      heavy_lifting, pack box|belongings|everything|house, hire|rent van,
      new flat|apartment|place|house stuff|things|belongings|box, house_move, moving_day,
      moving_out, moving_in,
      everything|stuff|things|contents|furniture flat|house|apartment new|across|another|bring|
        transport|get, bed flat|house|apartment to from, emigrate,
      ship|shipping belongings|furniture|abroad|boxes, strong people|men|lads|guys|hands,
      upstairs|downstairs|stairs|floor carry|lift|get piano|sofa|wardrobe|bed|fridge,
      pick_up|collect|deliver bought|ebay|marketplace, van driver|load|help, packers,
      self_storage,
      move|transport|carry|lift|deliver|shift|haul|bring piano|${en.furniture}|fridge|
        washing_machine|heavy|boxes|belongings,
      piano|${en.furniture} taken|take|brought|get|fetch from to,
      things|stuff|belongings|furniture|everything getting|get|take|bring new,
      downsizing things|stuff|furniture|pack`,
    clear: `haul, haulage, packing, unpack, storage, transport, belongings, courier, move, moving`,
    hints: `van, box, pack, carry, heavy, truck, lorry, deliver, load, lift, lug, town, crates,
      dismantle, completion, moved_in, just_moved`,
  },
  de: {
    sure: `umzug, umziehen, umgezogen, möbeltransport, klaviertransport, einlagern, einlagerung,
      halteverbot, wohnungswechsel, beiladung, umzugskarton, umzugswagen, möbellift,
      ziehe|ziehen um|nach|zusammen,
      klavier|flügel|waschmaschine|kisten|kartons|sachen|${de.furniture} tragen|transportieren|
        transport|schleppen|stock|hochtragen, neue wohnung möbel|sachen|kisten|bringen|kartons,
      umzugshilfe, firmenumzug, büroumzug, seniorenumzug, fernumzug, auswandern,
      möbel|sachen|hausrat|kartons bringen|fahren|verschicken neue|nach,
      starke helfer|männer|hände, tragehilfe, umziehe,
      klavier|sofa|schrank|waschmaschine stock|etage|obergeschoss|treppe,
      büro|firma|praxis|familie zieht|ziehen um|gebäude|räume|standort|stadt`,
    clear: `ausziehen, einziehen, transportieren, transporter, karton, schleppen, transport,
      hausrat`,
    hints: `kiste, tragen, packen, einpacken, auszug, lkw, etage, helfer, stock, sprinter,
      verpacken, schwer, aufzug`,
  },
};
