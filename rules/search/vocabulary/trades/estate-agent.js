export default {
  en: {
    sure: `lettings, on_the_market, house_hunting, downsize, buy-to-let,
      find|finding|vet|screen tenant|lodger,
      manage|managing rental|property|tenant|flat|apartment,
      rent flat|apartment|house|property out|find|looking,
      buy|buying house|flat|apartment|property find|looking|want, for_sale, asking_price,
      market_value, house_prices, open_house, rent_it_out, rent_out,
      let_out flat|house|room|property, tenants find|new|reliable|reference|manage|deal,
      collect rent, landlord manage|agent|abroad|become|first,
      find|finding|hunt|hunting|search house|flat|apartment|home|property|place rent|buy|bed|
        bedroom, looking|want|like buy|rent house|flat|apartment|bungalow|cottage|premises,
      sell|selling up|quickly|ours|mine|inherited,
      how_much house|flat|home|property get|fetch|worth, block_management,
      commercial premises|unit|lease find|rent,
      sell|sold|sale|rent_out|let_out|value|valuation|worth|appraisal|buyer house|flat|apartment|
        property|home|bungalow|cottage|land|place,
      how_much get house|flat|bungalow|home|cottage|apartment,
      bungalow|cottage|semi get|fetch much`,
    clear: `valuation, tenant, rental, property, viewings, buy house|flat|apartment`,
    hints: `sell, rent, buyer, agent, market, listing, landlord, move, bedroom, price, offers,
      mortgage-free, neighbourhood`,
  },
  de: {
    sure: `immobilie, hausverkauf, wohnungsverkauf, wertermittlung, verkehrswert,
      immobilienbewertung, vermieten, vermietung, nachmieter, wohnungssuche, exposé, marktwert,
      haus|wohnung|grundstück|eigentumswohnung|elternhaus|reihenhaus verkaufen|verkauf|wert|
        bewerten|schätzen|käufer, mieter finden|suchen|neuen,
      wohnung|mietshaus|mehrfamilienhaus|mietwohnung verwalten|verwaltung,
      haus|wohnung kaufen|mieten suche|finden, mietersuche, verkaufspreis, kaufinteressenten,
      besichtigungstermine, hausbewertung, weg-verwaltung, nebenkostenabrechnung erstellen|mieter,
      gewerbefläche, ladenlokal, baugrundstück suchen|verkaufen,
      haus|wohnung veräußern|loswerden|inserieren|anbieten|bringt,
      suchen|suche haus|wohnung|reihenhaus|eigenheim kauf|miete|kaufen|mieten|zimmer, vermietete,
      mietshaus, verkleinern haus`,
    clear: `eigentumswohnung, mietwohnung, besichtigung, mehrfamilienhaus, haus|wohnung kaufen`,
    hints: `verkaufen, mieter, käufer, verwalten, preis, lage, eigentümer, provision, inserat`,
  },
};
