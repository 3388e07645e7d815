import { de, en } from '../choices.js';

export default {
  en: {
    sure: `cater, buffet, canapes, cake, cupcake, finger_food, hog_roast, food_truck, platter,
      chef, dinner_party,
      food|meal|dinner|lunch|cook|feed|menu|sandwiches|barbecue|bbq|dessert|nibbles|curry guests|
        people|office|${en.occasion}, cake|catering|bake ${en.occasion}|tier, three_course,
      afternoon_tea, high_tea, sit-down meal|dinner, paella, pizza_van, street_food,
      grazing_table, charcuterie, waiters, waiting_staff, mobile_bar, meal_prep, batch_cook,
      home-cooked meals|dinners deliver|delivered,
      feed|feeding|food|lunch|dinner|meal 20|25|30|40|50|60|70|80|100|120|150|200|twenty|thirty|
        forty|fifty|sixty|eighty|hundred|crowd|staff|team|meeting|conference,
      sandwiches|tea|soup after|wake|funeral|christening, birthday_cake, wedding_cake, icing,
      fondant, brownies, cookies, biscuits, doughnuts, scones, refreshments`,
    clear: `cook, bake, sandwiches, barbecue, bbq, dessert, pastries, bartender, cocktails,
      macarons, banquet`,
    hints: `food, meal, dinner, lunch, menu, guests, drinks, halal, kosher, cuisine, dishes,
      tasting, delicious, vegetarian, serve, spread`,
  },
  de: {
    sure: `buffet, büfett, torte, kuchen, hochzeitstorte, geburtstagstorte, fingerfood, häppchen,
      kanapees, spanferkel, foodtruck, verpflegung, bewirtung, bekochen, schnittchen,
      grillservice,
      essen|kochen|menü|grillen|speisen|mittagessen|brötchen|koch|catering|backen gäste|personen|
        leute|${de.occasion}, gänge menü, motivtorte, tauftorte, cupcakes, muffins, kuchenbuffet,
      grillbuffet, mittagstisch, leichenschmaus, trauerkaffee, sektempfang, belegte brötchen,
      kalte_platten, gulaschkanone, servicepersonal, kellner, verköstigen, bewirten, beköstigung,
      essen|mittagessen|kochen liefern|liefert|belegschaft|mitarbeiter|büro|tagung, backt,
      satt gäste|leute|personen,
      mittagessen|abendessen|frühstück|essen|imbiss|snacks seminar|teilnehmer|tagung|workshop|
        meeting|konferenz|team`,
    clear: `koch, kochen, menü, backen, barkeeper, cocktails, gebäck, speisen`,
    hints: `essen, gäste, grillen, getränke, lecker, vegetarisch, gerichte, dessert, nachtisch`,
  },
};
