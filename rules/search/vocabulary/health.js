import { de, en } from './choices.js';

const doctor = {
  en: {
    sure: `fever, flu, antibiotics, tonsillitis, bronchitis, pneumonia, asthma, thyroid, shingles, chickenpox,
      measles, uti, palpitations, smear, contraception, hrt, covid, blood_pressure, blood_test, sick_note,
      sore_throat, chest_pain, chest_infection, high_temperature, repeat_prescription, earache, family_doctor,
      ear|sinus|urine|bladder|throat|kidney infection, mole check|changed|itchy|skin|suspicious|looked|back|arm,
      stomach|tummy|abdominal|belly|chest|ear ${en.hurts}|cramp|bug, short breath, travel|flu vaccine|vaccination|jab|shot,
      medical|health check|checkup|certificate|exam, ${en.child} temperature|sick|ill|vomit|rash|cough`,
    clear: `doctor, cough, rash, prescription, vaccine, vaccination, vaccinate, jab, infection, dizzy, dizziness,
      nausea, vomit, diarrhoea, diarrhea, migraine, eczema, psoriasis, lump, unwell, medical, referral,
      diabetes, menopause, hay_fever, breathless, faint, symptom, bloods, prostate, heartburn, wheeze, ent,
      tonsils, diagnosis, headache, checkup, fatigue, feel sick|ill|tired|exhausted`,
    hints: `sick, ill, blood, throat, stomach, allergy, cholesterol, clinic, heart, chest, tired, health,
      medication, temperature, itchy, swollen, patient`,
  },
  de: {
    sure: `fieber, grippe, erkältung, erkältet, antibiotika, antibiotikum, krankschreibung, krankschreiben,
      krankgeschrieben, krankmeldung, attest, blutdruck, bluthochdruck, blutbild, blutabnahme, blutwerte,
      halsschmerzen, ohrenschmerzen, bauchschmerzen, magenschmerzen, brustschmerzen, halsweh, bauchweh, mandelentzündung,
      mittelohrentzündung, blasenentzündung, bronchitis, schilddrüse, muttermal, leberfleck, hautkrebs,
      herzrasen, herzstolpern, atemnot, windpocken, gürtelrose, asthma, krebsvorsorge, darmspiegelung, ekg,
      vorsorgeuntersuchung, gesundheitscheck, grippeimpfung, blut abnehmen, hals|ohr|bauch|magen|brust ${de.hurts}`,
    clear: `arzt, ärztin, doktor, husten, schnupfen, ausschlag, hautausschlag, impfung, impfen, infekt, rezept,
      schwindel, schwindelig, übelkeit, durchfall, erbrechen, migräne, kopfschmerzen, neurodermitis, diabetes,
      wechseljahre, heuschnupfen, krank, überweisung, sodbrennen, ärztlich, prostata, untersuchung`,
    hints: `blut, hals, magen, allergie, praxis, herz, müde, entzündung, vorsorge, untersuchen, patient, übel`,
  },
};

const dentist = {
  en: {
    sure: `tooth, teeth, toothache, molar, gums, gum, braces, invisalign, denture, root_canal, orthodontic,
      overbite, underbite, tartar, veneers, aligners, gingivitis, scale_and_polish, bad_breath,
      teeth|tooth clean|whiten|straighten|grind|chip|crack|broke|crooked|pull|${en.hurts}|wisdom|checkup,
      filling|crown fell|fallen|lost|came|loose|out`,
    clear: `filling, cavity, cavities, implant, crown, plaque, abscess, whitening, retainer, enamel, jaw`,
    hints: `mouth, smile, bite, chew, bridge`,
  },
  de: {
    sure: `zahn, zahnschmerzen, zahnweh, zahnfleisch, karies, plombe, zahnspange, weisheitszahn, backenzahn,
      schneidezahn, wurzelbehandlung, zahnreinigung, zahnstein, zahnersatz, gebiss, parodontose, parodontitis,
      bleaching, mundgeruch, überbiss, knirschschiene, zähneknirschen, inlay,
      zahn ${de.hurts}|abgebrochen|loch|ziehen|reinigen|aufhellen|schief|putzen|wackelt, füllung|krone rausgefallen|herausgefallen|locker|verloren|raus`,
    clear: `füllung, krone, implantat, spange, prophylaxe, prothese, knirschen, kiefer, dicke backe`,
    hints: `mund, kauen, brücke, backe`,
  },
};

const midwife = {
  en: {
    sure: `breastfeed, breast_feeding, antenatal, postnatal, postpartum, hypnobirthing, childbirth, mastitis,
      lactation, home_birth, water_birth, birth_plan, tongue_tie, giving_birth, give_birth, milk_supply, weeks_pregnant,
      baby|newborn latch|feed|nursing|milk|due|weigh|colic|bottle, birth prepare|preparation|class|support|partner|after,
      pregnant|pregnancy care|support|check|first|class|birth`,
    clear: `pregnant, pregnancy, birth, prenatal, trimester, contractions, maternity, due_date, nipple, expecting,
      caesarean, c-section, weaning, labour`,
    hints: `baby, newborn, latch, bump, milk`,
  },
  de: {
    sure: `stillen, wochenbett, wochenbettbetreuung, geburtsvorbereitung, geburtsvorbereitungskurs, hausgeburt,
      entbindung, nachsorge, milchstau, rückbildung, rückbildungskurs, wehen, schwangerschaftswoche, ssw,
      stillprobleme, abstillen, beikost, milcheinschuss, geburtstermin, muttermilch, brustwarze,
      baby|neugeborenes brust|trinkt|anlegen|nabel|milch, geburt begleiten|vorbereiten|vorbereitung|betreuung|begleitung,
      schwanger|schwangerschaft betreuung|begleitung|vorsorge|betreuen`,
    clear: `schwanger, schwangerschaft, geburt, kaiserschnitt, neugeborenes, entbinden`,
    hints: `baby, säugling, brust`,
  },
};

const optician = {
  en: {
    sure: `glasses, spectacles, eyeglasses, varifocal, bifocal, contact_lens, contact_lenses, eyesight, eye_test,
      eye_exam, astigmatism, short-sighted, shortsighted, nearsighted, farsighted, long-sighted, hearing_test,
      hard_of_hearing, earwax, ear_wax, sunglasses, eye|sight|vision|hearing test|check|worse|blurry|blurred|exam|loss|going|strain,
      read|see small_print|distance|board|signs|menu|blurry, hear cant|cannot|struggle|trouble|hardly|barely`,
    clear: `lens, lenses, vision, blurry, blurred, squint, deaf, hearing, specs, tinnitus, eye, contacts`,
    hints: `frames, sight, ear, hear`,
  },
  de: {
    sure: `brille, lesebrille, gleitsichtbrille, sonnenbrille, brillengläser, kontaktlinse, sehtest, sehstärke,
      kurzsichtig, weitsichtig, dioptrien, hörgerät, hörtest, schwerhörig, sehhilfe, hornhautverkrümmung, gehörschutz,
      sehe|sieht|sehen unscharf|verschwommen|schlecht|schlechter|ferne|scharf, höre|hört|hören schlecht|schlechter|schwer|kaum,
      augen messen|testen|prüfen|schlechter|vermessen, kleingedruckte lesen`,
    clear: `linse, unscharf, verschwommen, gehör, auge, tinnitus, sehkraft, gläser`,
    hints: `gestell, fassung, ohr`,
  },
};

const podiatry = {
  en: {
    sure: `ingrown, ingrowing, verruca, verrucae, bunion, callus, calluses, corns, orthotics, insole, athletes_foot,
      hammer_toe, flat_feet, fallen_arches, cracked_heels, hard_skin, fungal|fungus|thick|yellow|infected nail|toenail,
      foot|feet|toe|heel|sole|arch ${en.hurts}|wart|corn|diabetic|diabetes|blister|fungus|skin, toenail cut|trim|${en.hurts}`,
    clear: `toenail, toe, feet, foot, plantar, fasciitis, corn, wart`,
    hints: `heel, arch, blister`,
  },
  de: {
    sure: `hühnerauge, hornhaut, nagelpilz, fußpilz, eingewachsen, dornwarze, hallux, schrunden, nagelspange,
      fußnagel|zehennagel|nagel eingewachsen|verdickt|pilz|entzündet, fußnagel|zehennagel schneiden,
      fuß|zeh|ferse|fußsohle ${de.hurts}|warze|diabetes|diabetiker|diabetisch|rissig|druckstelle`,
    clear: `fußnagel, zehennagel, zeh, fuß, einlagen, warze, fersensporn, plattfüße, fußsohle`,
    hints: `ferse, blase`,
  },
};

const nutrition = {
  en: {
    sure: `meal_plan, meal_planning, eating_plan, fodmap, coeliac, celiac, intolerance, intolerant, ibs, macros,
      nutritional, eating_habits, what_to_eat, eat|eating|food healthy|healthier|healthily|better|properly|bloated|cholesterol|diabetes|allergy|avoid|fussy|picky|weight|balanced,
      diet plan|advice|change|diabetes|cholesterol|vegan|weight|balanced|improve|pressure`,
    clear: `diet, dietary, bloating, bloated, gluten, lactose, calories, cholesterol, supplements, underweight, keto, gut`,
    hints: `eat, food, protein, sugar, vitamin, weight, vegan, meal`,
  },
  de: {
    sure: `ernährung, ernähren, ernährungsplan, ernährungsumstellung, essensplan, diät, unverträglichkeit,
      intoleranz, laktoseintoleranz, zöliakie, reizdarm, essgewohnheiten, essverhalten, speiseplan,
      essen gesund|gesünder|cholesterin|diabetes|abnehmen|blähungen|ausgewogen|darf, ernährung umstellen|abnehmen|diabetes`,
    clear: `cholesterin, gluten, laktose, fruktose, histamin, kalorien, blähbauch, blähungen, untergewicht, nährstoffe, heißhunger`,
    hints: `essen, zucker, vitamin, eiweiß, abnehmen, vegan, lebensmittel`,
  },
};

export const health = { doctor, dentist, midwife, optician, podiatry, nutrition };
