import { de, en } from './choices.js';

const subjects = `math|maths|mathematics|algebra|calculus|geometry|trigonometry|statistics|physics|chemistry|biology|science|latin|economics|geography`;
const schoolSubjects = `mathe|mathematik|physik|chemie|biologie|bio|latein|statistik|erdkunde|bwl`;

const tutoring = {
  en: {
    sure: `homework, gcse, sats, a-level, a_level, leaving_cert, junior_cert, eleven_plus, 11_plus, dyslexia, dyslexic,
      coursework, schoolwork, numeracy, literacy, fractions, phonics, times_tables, entrance_exam,
      fail|struggle|behind|catch_up|grades|marks school|class|reading|spelling|english|french|history|${subjects},
      ${subjects}|history ${en.lesson}|exam|help|test, ${en.child} reading|spelling|exam|grades, english tutor, exam prepare|preparation|prep|revise`,
    clear: `tutor, tuition, exam, revision, revise, grades, essay, dissertation, thesis, spelling, equations, ${subjects},
      learn read|write, private teacher`,
    hints: `lesson, teacher, teach, learn, school, study, student, reading, writing, history, test, university,
      college, fail, grammar`,
  },
  de: {
    sure: `hausaufgaben, klausur, klassenarbeit, abitur, abi, matura, versetzung, sitzenbleiben, rechtschreibung,
      legasthenie, lrs, dyskalkulie, bruchrechnen, bruchrechnung, einmaleins, diktat, schulaufgabe, schulstoff,
      schlechte|schule|verbessern noten, lesen|schreiben|rechnen lernen|üben|schwer,
      ${schoolSubjects}|englisch|französisch|deutsch|spanisch fünf|sechs|note|noten|schule|klasse|nachhilfe|hinterher|zeugnis,
      ${schoolSubjects} ${de.lesson}|prüfung|hilfe|versteht, schule mitkommen|hinterher|schlecht|probleme`,
    clear: `prüfung, aufsatz, bachelorarbeit, gymnasium, gleichungen, abschlussprüfung, realschule, ${schoolSubjects}`,
    hints: `unterricht, lehrer, lernen, schule, schüler, klasse, grundschule, noten, lesen, rechnen, studium, üben,
      zeugnis, grammatik, vokabeln, durchgefallen`,
  },
};

const instruments = `piano|guitar|violin|viola|cello|drum|flute|clarinet|saxophone|sax|trumpet|trombone|ukulele|banjo|harp|accordion|oboe|recorder|fiddle|harmonica|mandolin|sing|singing|vocal`;
const germanInstruments = `klavier|gitarre|geige|violine|bratsche|cello|schlagzeug|flöte|blockflöte|querflöte|klarinette|saxofon|saxophon|trompete|posaune|akkordeon|harfe|ukulele|gesang|singen`;

const music = {
  en: {
    sure: `abrsm, songwriting, music_theory, sheet_music, tin_whistle, ${instruments}|keyboard|bass|voice|instrument|music ${en.lesson}|play|grade|exam|take_up|practise,
      read music`,
    clear: `${instruments}, music, musical, instrument, chords, choir, orchestra, audition, scales`,
    hints: `lesson, teacher, teach, learn, play, keyboard, bass, voice, song, beginner, jazz`,
  },
  de: {
    sure: `musiktheorie, stimmbildung, früherziehung, tonleiter, e-gitarre, noten lesen,
      ${germanInstruments}|keyboard|bass|instrument ${de.lesson}|spielen|üben`,
    clear: `${germanInstruments}, musik, akkorde, chor, orchester, instrument`,
    hints: `unterricht, lehrer, lernen, spielen, stimme, stunde, anfänger, lied`,
  },
};

const languageLessons = {
  en: {
    sure: `ielts, toefl, esl, esol, fluent, fluency, conversational, native_speaker, sign_language, business_english,
      ${en.language}|english|language lesson|class|course|teacher|teach|learn|speak|conversation|practise|practice|improve|brush|rusty|beginner|tuition|b1|b2|c1|a2,
      ${en.language} tutor`,
    clear: `language, pronunciation, duolingo`,
    hints: `${en.language}, english, lesson, learn, teacher, speak, accent, grammar, vocabulary, conversation`,
  },
  de: {
    sure: `deutschkurs, englischkurs, integrationskurs, konversation, muttersprachler, fremdsprache, daf, telc,
      sprachzertifikat, sprachprüfung, gebärdensprache, sprachkenntnisse,
      ${de.language}|englisch|deutsch|sprache unterricht|stunde|kurs|lehrer|lernen|beibringen|auffrischen|verbessern|sprechen|üben|anfänger|eingerostet|fließend|kenntnisse|b1|b2|c1|a2|business`,
    hints: `${de.language}, englisch, deutsch, sprache, lernen, unterricht, vokabeln, grammatik`,
  },
};

const driving = {
  en: {
    sure: `driving_test, theory_test, learner_driver, learner_permit, provisional_licence, parallel_park, l-plates, edt,
      behind_the_wheel, nervous_driver, pass_plus, road_test, pretest, three_point_turn, learn_to_drive,
      drive|driving ${en.lesson}|refresher|confidence|nervous|practice|practise|scared|pass|fail,
      automatic|manual|motorway|motorbike|motorcycle|car|parking lesson|instructor|learn,
      get|pass|need driving|drivers|motorbike licence|license`,
    clear: `learner, provisional, driving_licence, drivers_license, roundabouts`,
    hints: `driving, drive, licence, license, instructor, lesson`,
  },
  de: {
    sure: `führerschein, fahrprüfung, theorieprüfung, fahrerlaubnis, einparken, auffrischungsfahrt, fahrpraxis,
      fahrangst, fahrschüler, motorradführerschein, führerscheinprüfung, begleitetes_fahren, praktische_prüfung,
      fahren|autofahren lernen|beibringen|üben|angst|unsicher|auffrischen|traue, lappen machen, ans_steuer, hinters_steuer`,
    clear: `autofahren, mpu, nicht gefahren jahre`,
    hints: `fahren, automatik`,
  },
};

const sports = `swim|swimming|tennis|golf|dance|dancing|ballet|salsa|tango|waltz|ballroom|football|soccer|rugby|cricket|basketball|badminton|squash|padel|hockey|boxing|kickboxing|karate|judo|taekwondo|gymnastics|ski|skiing|snowboard|surf|surfing|sailing|climbing|skating|riding|archery|volleyball|athletics|rowing`;
const germanSports = `schwimmen|tennis|golf|tanzen|tanz|ballett|salsa|tango|walzer|discofox|fußball|handball|basketball|badminton|tischtennis|boxen|kickboxen|karate|judo|turnen|ski|skifahren|snowboard|surfen|segeln|klettern|eislaufen|reiten|kraulen|volleyball`;

const sportsCoaching = {
  en: {
    sure: `backhand, forehand, front_crawl, breaststroke, backstroke, first_dance, martial_arts, self_defence,
      self_defense, jiu_jitsu, horse_riding, goalkeeper, choreography,
      ${sports}|fencing ${en.lesson}|coaching|technique|improve|training|trainer, golf swing|handicap|putting, tennis serve, ride bike|horse learn|teach`,
    clear: `${sports.replace('|riding', '').replace('|rowing', '')}`,
    hints: `coach, sport, lesson, instructor, pool, serve, swing, technique`,
  },
  de: {
    sure: `seepferdchen, schwimmkurs, tanzkurs, hochzeitstanz, eröffnungstanz, rückhand, vorhand, kampfsport,
      selbstverteidigung, reitstunde, reitunterricht, platzreife, torwarttraining, brustschwimmen,
      ${germanSports} ${de.lesson}|technik|verbessern|trainieren`,
    clear: `${germanSports}, aufschlag, abschlag`,
    hints: `trainer, sport, kurs, verein`,
  },
};

export const lessons = {
  tutoring,
  'music-lessons': music,
  'language-lessons': languageLessons,
  'driving-lessons': driving,
  'sports-coaching': sportsCoaching,
};
