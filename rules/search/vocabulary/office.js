const accounting = {
  en: {
    trade: `accountant, accounting, accountancy, bookkeeper, bookkeeping, cpa,
      tax advisor|adviser|consultant|preparer`,
    clear: `tax, vat, payroll, hmrc, irs, invoice, accounts, audit, expenses, deduction, receipts,
      ledger, quickbooks, xero, finances, tax return|refund|bill, self assessment|employed,
      sole trader, do|business|company books, year end, balance sheet, capital gains,
      inheritance tax, cash flow, profit loss, limited company, paye, bookkeep, dividend,
      deductible, spreadsheet, annual return|accounts|report, start|register business|company,
      owe revenue, freelance|rental income`,
    hints: `business, freelance, freelancer, income, financial, pension, refund, profit, money,
      budget`,
  },
  de: {
    trade: `steuerberater, steuerberatung, buchhalter, buchhaltung, buchführung, steuerbüro,
      steuerkanzlei, lohnsteuerhilfe, wirtschaftsprüfer`,
    clear: `steuer, steuern, steuererklärung, steuerbescheid, finanzamt, elster, umsatzsteuer,
      mehrwertsteuer, einkommensteuer, lohnsteuer, erbschaftsteuer, erbschaftssteuer,
      lohnabrechnung, gehaltsabrechnung, jahresabschluss, bilanz, eür, belege, absetzen,
      kleinunternehmer, kleingewerbe, betriebsprüfung, voranmeldung, werbungskosten, finanzen,
      datev, gewerbe anmelden, abschreibung, kassenbuch, quittung, existenzgründung, grundsteuer,
      firma|gmbh gründen, selbstständig machen`,
    hints: `rechnung, selbstständig, selbständig, freiberufler, gewerbe, einkommen, nachzahlung,
      lohn, abrechnung, gmbh, einnahmen`,
  },
};

const legal = {
  en: {
    trade: `lawyer, solicitor, attorney, barrister, notary, legal, legal advice, law firm`,
    clear: `law, divorce, custody, alimony, lawsuit, sued, suing, court, tribunal, contract,
      probate, inheritance, conveyancing, eviction, evict, landlord, dismissal, dismissed, sacked,
      redundancy, discrimination, harassment, immigration, visa, citizenship, compensation,
      dispute, prenup, trademark, copyright, arrested, defamation, negligence, rights, testament,
      litigation, write|make|draft|last|making|writing|draw|update|contest will, power of attorney,
      child custody|support|maintenance, got|been|unfairly|was fired, small claims,
      deposit back|return|withheld, speeding|parking ticket|fine, injury|accident claim,
      sue employer|company|neighbour|neighbor|builder|someone, unpaid wages, rent increase,
      settlement, lawful, unlawful, illegal, prosecution, bankruptcy, asylum, deed, gdpr, nda,
      boundary neighbour|neighbor|fence, employer|boss pay|paid|fired,
      separating wife|husband|partner`,
    hints: `tenant, employer, lease, deposit, claim, fired, separation, estate, agreement, appeal,
      debt, police, neighbour, neighbor, boss, advice, unfair`,
  },
  de: {
    trade: `anwalt, anwältin, rechtsanwalt, rechtsberatung, fachanwalt, notar, jurist, kanzlei,
      strafverteidiger`,
    clear: `recht, rechtlich, scheidung, scheiden, sorgerecht, unterhalt, kündigung, gekündigt,
      abmahnung, abfindung, vertrag, mietvertrag, arbeitsvertrag, ehevertrag, klage, klagen,
      verklagen, gericht, erbe, erbschaft, erbstreit, pflichtteil, vollmacht, patientenverfügung,
      vermieter, mieterhöhung, mietminderung, eigenbedarf, kaution, bußgeld, bußgeldbescheid,
      geblitzt, schadensersatz, schadenersatz, schmerzensgeld, widerspruch, streit, rechtsstreit,
      mahnbescheid, inkasso, insolvenz, aufenthaltstitel, einbürgerung, visum, vorladung,
      nebenkostenabrechnung, führerschein weg|entzogen, ärger chef|arbeitgeber|nachbar, entlassen,
      rausgeworfen, arbeitszeugnis, räumungsklage, nachlass, betrug, umgangsrecht, strafbefehl,
      fahrverbot, gewährleistung, lohn|gehalt zahlt|ausstehend`,
    hints: `mieter, miete, arbeitgeber, trennung, nachbar, anzeige, einspruch, polizei, schulden,
      beratung, chef, unfall`,
  },
};

const photography = {
  en: {
    trade: `photographer, photography, videographer`,
    clear: `photo, photograph, photoshoot, headshot, portrait, pics, videography, shoot,
      photo shoot,
      wedding|family|baby|newborn|maternity|passport|product|engagement|graduation|profile|professional|linkedin|dog|pet|event picture|photo|shoot|portrait|video|shots,
      take picture|photo, film|capture wedding|event, photoshop, retouch, snaps,
      nice|good|professional picture, pictures taken|website|cv`,
    hints: `picture, wedding, camera, video, film, drone, album, studio, event, christening,
      linkedin`,
  },
  de: {
    trade: `fotograf, fotografie, fotostudio, videograf`,
    clear: `foto, fotografieren, fotoshooting, shooting, porträt, passbild, passfoto,
      bewerbungsfoto, bewerbungsbild, hochzeitsfoto, hochzeitsbild, hochzeitsvideo, familienfoto,
      babyfoto, aufnahmen,
      hochzeit|familie|baby|bewerbung|taufe|babybauch|produkt|professionelle|hund bilder|fotos,
      portraitfoto, gruppenfoto, ablichten, bildbearbeitung, schöne bilder, bilder machen`,
    hints: `bild, hochzeit, kamera, taufe, babybauch, filmen, feier, bewerbung`,
  },
};

export const office = { accounting, legal, photography };
