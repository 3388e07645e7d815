import { de, en } from '../choices.js';

export default {
  en: {
    sure: `babysit, daycare, day_care, creche, playgroup, school_run, date_night, holiday_club,
      afterschool, after_school, night_nurse, minder,
      look_after|watch|mind|care|sitter|supervise|sit ${en.child},
      pick|collect|pickup|drop ${en.child} school|nursery|preschool|kindergarten, nursery place,
      night_out kids|children|baby, good_with kids|children, back_to_work ${en.child}|maternity,
      someone|somebody for ${en.child}, school_holidays, half_term, summer_holidays kids|children,
      wraparound, breakfast_club, school_pickup, school_gate,
      ${en.child} minded|minding|looked_after|bedtime|afternoons|mornings|entertain, mothers_help,
      maternity_leave ends|ending|over|return, stay ${en.child} evening|night|out|while,
      cover|care|help holidays|summer|school year_old|kids|children`,
    clear: `nursery, preschool, montessori, pick|collect ${en.child}, toddler, playdate,
      little_ones`,
    hints: `child, children, kid, baby, twins, infant, sitter, nappy, bedtime, kindergarten, son,
      daughter, naps, dinner, aged, school, pram`,
  },
  de: {
    sure: `babysitten, kita, krippe, hort, ferienbetreuung, nachmittagsbetreuung, kitaplatz,
      kinderhüten, kinderaufsicht,
      ${de.child} aufpassen|passt|betreuen|betreuung|hüten|beaufsichtigen|kümmern,
      kindergarten|schule|kita abholen|holt|betreuung, krippenplatz, kindergartenplatz,
      betreuungsplatz, randzeiten, randzeitenbetreuung, notbetreuung, kinderbetreuerin, nanny,
      elternzeit endet|ende|vorbei|betreuung|arbeiten,
      ${de.child} bringen|bett|spielen|nachmittags|abends|ferien|stundenweise jemand|jemanden|wer,
      kita streikt|geschlossen|zu, ausgehen kinder|kind|baby, ins_bett bringt|bringen ${de.child},
      ausgehen|verabredung|theater ${de.child},
      einjährige|zweijährige|dreijährige|vierjährige|fünfjährige|siebenjährige|
        achtjährige betreuen|betreuung|aufpassen|passt`,
    clear: `${de.child} abholen, kindergarten`,
    hints: `kind, kleinkind, zwillinge, aufpassen, betreuung, betreuen, windel, sohn, tochter,
      kids, ferien, schichtdienst, eingewöhnung`,
  },
};
