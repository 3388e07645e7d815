const languages = `english|englisch, german|deutsch, spanish|spanisch, french|französisch,
  italian|italienisch, portuguese|portugiesisch, polish|polnisch, russian|russisch,
  ukrainian|ukrainisch, arabic|arabisch, chinese|mandarin|chinesisch, japanese|japanisch,
  korean|koreanisch, dutch|niederländisch, swedish|schwedisch, greek|griechisch, turkish|türkisch,
  irish|irisch, romanian|rumänisch`;

/** What only some professionals of a category offer. Words with "|" between them mean the same. */
export const specialities = {
  'music-lessons': `piano|klavier, guitar|gitarre, violin|geige|violine, viola|bratsche, cello,
    drum|schlagzeug, flute|flöte|querflöte, recorder|blockflöte, clarinet|klarinette,
    saxophone|sax|saxofon|saxophon, trumpet|trompete, trombone|posaune, ukulele, banjo, harp|harfe,
    accordion|akkordeon, oboe, singing|sing|vocal|gesang|singen`,
  tutoring: `math|maths|mathematics|mathe|mathematik, physics|physik, chemistry|chemie,
    biology|biologie, latin|latein, statistics|statistik, economics, ${languages}`,
  'language-lessons': languages,
  translation: languages.replace('english|englisch, german|deutsch,', ''),
  'sports-coaching': `swim|swimming|schwimm|schwimmen, tennis, golf, dance|dancing|tanz|tanzen, ballet|ballett,
    salsa, tango, football|soccer|fußball, boxing|boxen, karate, judo, riding|reiten, ski|skiing`,
  yoga: `pilates, hatha, vinyasa, ashtanga`,
  massage: `shiatsu, reflexology|reflexzonen, aromatherapy|aromatherapie, thai, ayurveda`,
  'alternative-health': `acupuncture|acupuncturist|akupunktur, homeopathy|homeopath|homöopathie,
    reiki, hypnotherapy|hypnotherapist|hypnosis|hypnose`,
  events: `dj, magician|zauberer, clown`,
  catering: `vegan, halal, kosher|koscher`,
};
