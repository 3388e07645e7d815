import { de, en } from './choices.js';

const accounting = {
  en: {
    sure: `tax, taxman, vat, payroll, hmrc, irs, quickbooks, xero, paye, self_assessment, self-assessment, sole_trader,
      balance_sheet, capital_gains, cash_flow, limited_company, corporation_tax, companies_house, year_end, the_books, my_books,
      tax return|refund|bill|rental|inheritance|income, annual|company|business|file accounts, owe|letter|audit revenue`,
    clear: `invoice, accounts, audit, expenses, deduction, receipts, ledger, dividend, deductible, self_employed,
      self-employed, profit loss, start|register|set_up business|company, freelance|rental income`,
    hints: `business, freelance, freelancer, income, refund, profit, revenue, finances, books`,
  },
  de: {
    sure: `steuer, steuern, steuererklärung, steuerbescheid, finanzamt, elster, umsatzsteuer, mehrwertsteuer,
      einkommensteuer, lohnsteuer, erbschaftsteuer, lohnabrechnung, gehaltsabrechnung, jahresabschluss, bilanz, eür,
      kleinunternehmer, betriebsprüfung, voranmeldung, werbungskosten, datev, kassenbuch, grundsteuer, steuerlich, steuerklasse`,
    clear: `belege, absetzen, kleingewerbe, abschreibung, quittung, existenzgründung, gewerbe anmelden,
      firma|gmbh gründen, selbstständig machen, einnahmen ausgaben`,
    hints: `rechnung, selbstständig, selbständig, freiberufler, gewerbe, einkommen, nachzahlung, lohn, abrechnung, gmbh, einnahmen`,
  },
};

const legal = {
  en: {
    sure: `divorce, custody, alimony, lawsuit, sue, sued, suing, tribunal, probate, conveyancing, eviction, evict,
      dismissal, prenup, trademark, arrested, defamation, negligence, litigation, prosecution, asylum, power_of_attorney,
      small_claims, a_will, my_will, our_wills, the_will, restraining_order, to_court, in_court, drink_driving, notarise, legally,
      child support|maintenance, got|been|unfairly|was fired|sacked|dismissed, deposit back|return|withheld|keep|landlord,
      speeding|parking ticket|fine, injury|accident claim|compensation, unpaid wages, sue builder|employer|company|neighbour,
      dispute neighbour|neighbor|boundary|fence|builder|landlord, contract review|check|read|breach|draft|look|sign,
      employer|boss pay|paid|fired|sacked|owes, landlord refuse|wont|threaten|kick`,
    clear: `legal, law, court, contract, inheritance, landlord, dismissed, sacked, redundancy, redundant, discrimination,
      harassment, immigration, visa, citizenship, compensation, dispute, copyright, patent, rights, testament, settlement,
      unlawful, illegal, bankruptcy, deed, gdpr, nda, summons, charged, executor, rent increase, separating wife|husband|partner`,
    hints: `tenant, employer, lease, deposit, claim, fired, separation, agreement, appeal, police, neighbour, neighbor, boss, unfair`,
  },
  de: {
    sure: `scheidung, scheiden, sorgerecht, unterhalt, kündigung, gekündigt, abmahnung, abfindung, ehevertrag, klage,
      verklagen, erbstreit, pflichtteil, vorsorgevollmacht, patientenverfügung, mieterhöhung, mietminderung, eigenbedarf,
      bußgeld, bußgeldbescheid, geblitzt, schadensersatz, schadenersatz, schmerzensgeld, rechtsstreit, mahnbescheid,
      aufenthaltstitel, einbürgerung, vorladung, nebenkostenabrechnung, räumungsklage, umgangsrecht, strafbefehl, fahrverbot,
      testament, rechtlich, anwaltlich, aufhebungsvertrag, arbeitsrecht, mietrecht, erbrecht, familienrecht, strafrecht,
      führerschein weg|entzogen, ärger|streit chef|arbeitgeber|nachbar|vermieter|erbe, lohn|gehalt zahlt|ausstehend,
      vertrag|mietvertrag|arbeitsvertrag|kaufvertrag prüfen|aufsetzen, kaution zurück|vermieter|behält`,
    clear: `recht, vertrag, mietvertrag, arbeitsvertrag, klagen, gericht, erbe, erbschaft, vollmacht, vermieter, kaution,
      widerspruch, streit, inkasso, insolvenz, visum, entlassen, arbeitszeugnis, nachlass, betrug, gewährleistung, kanzlei, einspruch, angezeigt`,
    hints: `mieter, miete, arbeitgeber, trennung, nachbar, anzeige, polizei, chef, unfall`,
  },
};

const finance = {
  en: {
    sure: `mortgage, remortgage, pension, insurance, invest, investment, annuity, isa, etf, 401k, refinance, equity_release,
      income_protection, life_cover, retirement, savings, nest_egg, insure, stocks,
      insurance|insure|cover car|house|home|life|health|pet|business, inheritance|inherited|windfall|lump_sum|money invest|grow|put|manage,
      retire early|afford|enough|plan|save, borrow much|house|bank, debt consolidate|credit|manage|advice|pay`,
    clear: `retire, loan, debt, shares, portfolio, finances, financial, wealth, interest_rate, fixed_rate, budgeting, crypto, funds`,
    hints: `money, save, budget, bank, afford, borrow, credit, broker, policy`,
  },
  de: {
    sure: `baufinanzierung, hypothek, altersvorsorge, versicherung, versichern, geldanlage, riester, rürup, etf,
      bausparvertrag, anschlussfinanzierung, umschuldung, umschulden, berufsunfähigkeit, haftpflicht, sparplan, fonds,
      aktien, darlehen, kredit, finanzierung, finanzieren, rentenlücke, zinsbindung, investieren, erspartes, ersparnisse,
      geld|erbe|euro|geerbt anlegen|investieren|sparen, alter|rente|ruhestand vorsorgen|sparen|reicht|planen|absichern,
      haus|wohnung|hauskauf|immobilie finanzieren|kredit|finanzierung, versicherung auto|kfz|hund|haus|zahn`,
    clear: `rente, zinsen, vermögen, depot, schulden, finanzen, ruhestand, vorsorgen, rendite, krankenkasse`,
    hints: `geld, sparen, bank, anlegen, vorsorge`,
  },
};

const estateAgent = {
  en: {
    sure: `lettings, on_the_market, house_hunting, downsize, buy-to-let,
      sell|sold|sale|selling|rent_out|let_out|renting_out|letting|value|valued|valuation|worth|appraisal|buyer house|flat|apartment|property|home|bungalow|cottage|land|place,
      find|finding|vet|screen tenant|lodger, manage|managing rental|property|tenant|flat|apartment,
      rent flat|apartment|house|property out|find|looking, buy|buying house|flat|apartment|property find|looking|want`,
    clear: `valuation, tenant, rental, property, viewings, buy house|flat|apartment`,
    hints: `sell, rent, buyer, agent, market, listing`,
  },
  de: {
    sure: `immobilie, hausverkauf, wohnungsverkauf, wertermittlung, verkehrswert, immobilienbewertung, vermieten,
      vermietung, nachmieter, wohnungssuche, exposé, marktwert,
      haus|wohnung|grundstück|eigentumswohnung|elternhaus|reihenhaus verkaufen|verkauf|wert|bewerten|schätzen|käufer,
      mieter finden|suchen|neuen, wohnung|mietshaus|mehrfamilienhaus|mietwohnung verwalten|verwaltung, haus|wohnung kaufen|mieten suche|finden`,
    clear: `eigentumswohnung, mietwohnung, besichtigung, mehrfamilienhaus, haus|wohnung kaufen`,
    hints: `verkaufen, mieter, käufer, verwalten`,
  },
};

const design = {
  en: {
    sure: `logo, branding, rebrand, flyer, leaflet, brochure, business_card, letterhead, signage, wordpress, shopify,
      squarespace, seo, landing_page, illustration, online_shop, online_store, webshop, book_cover, brand_identity, infographic,
      website|homepage|site|webpage build|built|design|redesign|new|make|create|business|update|outdated|shop,
      sign|lettering|graphics|wrap shop|van|cafe|shopfront|storefront|business|door|front|restaurant,
      design|layout poster|menu|invitation|label|packaging|cover|banner|app|cards`,
    clear: `website, homepage, webpage, designer, poster, banner, graphic, graphics, packaging, lettering, invitations, brand, ux`,
    hints: `design, sign, web, font, print, marketing`,
  },
  de: {
    sure: `logo, flyer, visitenkarte, broschüre, briefpapier, corporate_design, internetauftritt, webauftritt, onlineshop,
      webshop, firmenschild, ladenschild, leuchtreklame, beschriftung, fahrzeugbeschriftung, buchcover, plakat, prospekt,
      webseite|website|homepage|internetseite erstellen|gestalten|neue|bauen|überarbeiten|firma|veraltet|laden|praxis,
      schild laden|geschäft|firma|praxis|café, gestalten|entwerfen|layout speisekarte|einladung|etikett|verpackung|karten,
      auto|transporter|schaufenster|firmenwagen beschriften|bekleben|folieren`,
    clear: `webseite, website, homepage, internetseite, grafik, designer, layout, beschriften, einladungskarten, werbung, schild`,
    hints: `gestalten, design, entwerfen, marke, druck`,
  },
};

const translation = {
  en: {
    sure: `translate, interpret, apostille, subtitles, sworn, localise, localize, proofread,
      translate|translation|interpreter ${en.paper}|birth|marriage|visa|court|hospital|doctor|appointment|menu,
      ${en.paper} ${en.language}|english into|in|from|to|version, into_english, into_german, into_french, into_spanish`,
    clear: `certified ${en.paper}|copy, bilingual`,
    hints: `${en.language}, certified`,
  },
  de: {
    sure: `übersetzen, dolmetschen, beglaubigt, beeidigt, vereidigt, apostille, untertitel, lektorat, korrekturlesen,
      übersetzen|übersetzung|dolmetschen ${de.paper}|arzt|termin|behörde|gericht,
      ${de.paper} ${de.language}|englisch|deutsch ins|auf|aus, ins_englische, ins_deutsche`,
    hints: `${de.language}, urkunde`,
  },
};

export const office = {
  accounting,
  legal,
  'financial-advice': finance,
  'estate-agent': estateAgent,
  design,
  translation,
};
