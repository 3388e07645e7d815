import { de, en } from '../choices.js';

const subjects = `math|maths|mathematics|algebra|calculus|geometry|trigonometry|statistics|
  physics|chemistry|biology|science|latin|economics|geography`;

const schoolSubjects = `mathe|mathematik|physik|chemie|biologie|bio|latein|statistik|erdkunde|bwl`;

export default {
  en: {
    sure: `homework, gcse, sats, a-level, a_level, leaving_cert, junior_cert, eleven_plus,
      11_plus, dyslexia, dyslexic, coursework, schoolwork, numeracy, literacy, fractions, phonics,
      times_tables, entrance_exam,
      fail|struggle|behind|catch_up|grades|marks school|class|reading|spelling|english|french|
        history|${subjects}, ${subjects}|history ${en.lesson}|exam|help|test,
      ${en.child} reading|spelling|exam|grades, english tutor,
      exam prepare|preparation|prep|revise,
      marks|grades|results dropped|slipping|poor|bad|improve|better|low, falling_behind,
      fallen_behind, keep_up school|class, catch_up lessons|work|missed, mocks, resit, retake,
      study_skills, exam_technique, long_division, comprehension, reading_age, homeschool,
      home_school, home-schooled,
      ${en.child}|teenager school struggling|behind|failing|help|extra, year_6, year_11,
      sixth_form, baccalaureate, sat_prep, university|college application|essay|statement|module,
      personal_statement, arithmetic, sums, multiplication,
      ${subjects} hates|hopeless|understand|grade|mark, dyscalculia, calculus`,
    clear: `tutor, tuition, exam, revision, revise, grades, essay, dissertation, thesis, spelling,
      equations, ${subjects}, learn read|write, private teacher`,
    hints: `lesson, teacher, teach, learn, school, study, student, reading, writing, history,
      test, university, college, fail, grammar, grade, teenager, subject, pupil, primary,
      secondary, marks, term, curriculum`,
  },
  de: {
    sure: `hausaufgaben, klausur, klassenarbeit, abitur, abi, matura, versetzung, sitzenbleiben,
      rechtschreibung, legasthenie, lrs, dyskalkulie, bruchrechnen, bruchrechnung, einmaleins,
      diktat, schulaufgabe, schulstoff, schlechte|schule|verbessern noten,
      lesen|schreiben|rechnen lernen|üben|schwer,
      ${schoolSubjects}|englisch|französisch|deutsch|spanisch fünf|sechs|note|noten|schule|klasse|
        nachhilfe|hinterher|zeugnis, ${schoolSubjects} ${de.lesson}|prüfung|hilfe|versteht,
      schule mitkommen|hinterher|schlecht|probleme, schule|unterricht kommt|komme mit nicht,
      notendurchschnitt, zeugnisnoten, halbjahreszeugnis, blauer_brief, versetzungsgefährdet,
      nachprüfung, übertritt, mittlere_reife, realschulabschluss, oberstufe, lernlücken,
      lernrückstand, lernschwierigkeiten, leseschwäche, rechenschwäche, textaufgaben, analysis,
      algebra, geometrie, integralrechnung, hausarbeit uni|studium, masterarbeit,
      prüfungsvorbereitung,
      ${de.child} schule|klasse schwer|schwierigkeiten|hilfe|lernen|schlecht,
      stoff nachholen|aufholen|verpasst, noten abgerutscht|schlechter|besser|abgesackt,
      fünf|sechs geschrieben|zeugnis|steht,
      übt|üben|lernt|lernen|erklärt lesen|rechnen|schreiben|vokabeln|stoff, lernt|übt ${de.child}`,
    clear: `prüfung, aufsatz, bachelorarbeit, gymnasium, gleichungen, abschlussprüfung,
      realschule, ${schoolSubjects}`,
    hints: `unterricht, lehrer, lernen, schule, schüler, klasse, grundschule, noten, lesen,
      rechnen, studium, üben, zeugnis, grammatik, vokabeln, durchgefallen, fach, schuljahr,
      arbeit, uni, semester`,
  },
};
