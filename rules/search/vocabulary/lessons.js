const tutoring = {
  en: {
    trade: `tutor, tutoring, tuition`,
    clear: `homework, exam, gcse, sats, a-level, revision, revise, grades, essay, dissertation,
      thesis, dyslexia, coursework, schoolwork, ielts, toefl, grammar, spelling, literacy,
      numeracy, fractions, fail|struggle|behind school|class|reading, test prep|preparation,
      11|eleven plus, times tables, learn read|reading|write|language,
      language lesson|teacher|course, private teacher, equations, phonics, entrance exam|test,
      fail test|subject, help|extra school|reading|studies, fall|falling behind`,
    specialities: `math, maths, mathematics, algebra, calculus, geometry, trigonometry, statistics,
      physics, chemistry, biology, science, latin, french, spanish, english, german, italian,
      mandarin`,
    hints: `lesson, teacher, teach, learn, school, study, student, reading, writing, history, test,
      language, class, university, college, fail, struggle`,
  },
  de: {
    trade: `nachhilfe, nachhilfelehrer, lernhilfe, förderunterricht`,
    clear: `hausaufgaben, prüfung, klausur, klassenarbeit, abitur, abi, matura, zeugnis,
      versetzung, sitzenbleiben, rechtschreibung, grammatik, vokabeln, legasthenie, lrs,
      dyskalkulie, aufsatz, bruchrechnen, bruchrechnung, sprachkurs, sprachunterricht,
      bachelorarbeit, gymnasium, schlechte|schule|verbessern noten, schlecht|probleme schule,
      lesen|schreiben|rechnen lernen|üben, gleichungen, einmaleins, diktat, schulaufgabe,
      schulstoff, abschlussprüfung, durchgefallen, schule hilfe|mitkommen`,
    specialities: `mathe, mathematik, physik, chemie, biologie, latein, französisch, spanisch,
      englisch, deutsch, italienisch, statistik`,
    hints: `unterricht, lehrer, lernen, schule, schüler, klasse, grundschule, noten, lesen,
      rechnen, sprache, geschichte, studium, üben`,
  },
};

const musicLessons = {
  en: {
    trade: `music lesson|teacher|tutor|school|class`,
    clear: `music, musical, instrument, chords, abrsm, songwriting, choir, music theory|exam,
      sheet music, voice|vocal lesson|coach|training|teacher, learn play|sing|keyboard,
      keyboard|bass lesson|teacher, piano|guitar|violin|singing|drum tutor|tuition|exam, karaoke,
      orchestra, audition, read music|notes, hold tune`,
    specialities: `piano, guitar, violin, viola, cello, drum, flute, clarinet, saxophone, sax,
      trumpet, trombone, ukulele, banjo, harp, accordion, oboe, recorder, sing, singing, vocal`,
    hints: `lesson, teacher, teach, learn, play, keyboard, bass, voice, song, beginner, band, jazz`,
  },
  de: {
    trade: `musikunterricht, musiklehrer, musikschule, musikstunde`,
    clear: `musik, musiktheorie, stimmbildung, akkorde, chor, früherziehung, noten lesen,
      spielen lernen, orchester, tonleiter, e-gitarre, keyboard lernen|unterricht|spielen`,
    specialities: `klavier, gitarre, geige, violine, bratsche, schlagzeug, flöte, blockflöte,
      querflöte, klarinette, saxofon, saxophon, trompete, posaune, akkordeon, harfe, gesang,
      singen`,
    hints: `unterricht, lehrer, lernen, spielen, stimme, stunde, anfänger, lied`,
  },
};

export const lessons = { tutoring, 'music-lessons': musicLessons };
