import { de, en } from '../choices.js';

export default {
  en: {
    sure: `bouquet, wreath, buttonhole, boutonniere, corsage, floral, posy, centrepiece,
      centerpiece, flower_arrangement,
      flower|roses|lilies|tulips|peonies|blooms send|deliver|order|bunch|dozen|arrange|bridal|
        church|table|valentines|mothers|coffin|sympathy|arch|${en.occasion},
      wreath|spray|tribute funeral|coffin|casket, bunch, table_arrangements,
      arrangements table|altar|flower|church|tables, flower_crown, flower_wall, flower_girl,
      dried_flowers, fresh_flowers, sunflowers, carnations, hydrangeas wedding,
      eucalyptus wedding|garland, petals, valentines tulips|roses|delivered,
      roses dozen|red|wife|girlfriend|anniversary,
      flowers wife|mum|mother|girlfriend|friend|hospital|thank|sorry|weekly|office|reception|
        grave|funeral`,
    clear: `flower, lilies, peonies, orchid, garland, blooms`,
    hints: `roses, tulips, vase, arrangement, stems, seasonal, delivered`,
  },
  de: {
    sure: `blumenstrauß, strauß, brautstrauß, gesteck, kranz, trauerkranz, adventskranz,
      blumenschmuck, blumendeko, sargschmuck, grabschmuck, schnittblumen, anstecker,
      blumen|rosen|tulpen|kranz|gesteck liefern|schicken|bestellen|binden|valentinstag|muttertag|
        kirche|beerdigung|trauerfeier|tisch|${de.occasion}, blumengesteck, tischgesteck,
      trauergesteck, grabgesteck, blumenkranz, haarkranz, türkranz, blumenarrangement, blumengruß,
      blumenlieferung, trockenblumen, sonnenblumen, sträuße, autoschmuck,
      blumen frau|mutter|freundin|verschenken|schenken|büro|empfang|grab,
      rosen rote|frau|freundin|hochzeitstag, streublumen`,
    clear: `blume, tischdeko, orchidee, pfingstrosen`,
    hints: `rosen, tulpen, vase, binden, blüten`,
  },
};
