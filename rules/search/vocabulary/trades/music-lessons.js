import { de, en } from '../choices.js';

const instruments = `piano|guitar|violin|viola|cello|drum|flute|clarinet|saxophone|sax|trumpet|
  trombone|ukulele|banjo|harp|accordion|oboe|recorder|fiddle|harmonica|mandolin|sing|singing|vocal`;

const germanInstruments = `klavier|gitarre|geige|violine|bratsche|cello|schlagzeug|flöte|
  blockflöte|querflöte|klarinette|saxofon|saxophon|trompete|posaune|akkordeon|harfe|ukulele|
  gesang|singen`;

export default {
  en: {
    sure: `abrsm, songwriting, music_theory, sheet_music, tin_whistle,
      ${instruments}|keyboard|bass|voice|instrument|music ${en.lesson}|play|grade|exam|take_up|
        practise, read music, play_by_ear, grade_exam, sight_reading, sight-reading, strum,
      fingerpicking, sing tune|key|pitch|better|confidence, in_tune, bagpipes, bass_guitar,
      drumming, drum_kit, pianist become, music_production, conservatoire, singing_voice,
      ${instruments} grade exam, singer become|training|lessons|coach|wants,
      voice train|training|range|technique`,
    clear: `${instruments}, music, musical, instrument, chords, choir, orchestra, audition, scales`,
    hints: `lesson, teacher, teach, learn, play, keyboard, bass, voice, song, beginner, jazz,
      melody, rhythm, notes, tune, perform, practise`,
  },
  de: {
    sure: `musiktheorie, stimmbildung, früherziehung, tonleiter, e-gitarre, noten lesen,
      ${germanInstruments}|keyboard|bass|instrument ${de.lesson}|spielen|üben, klavierspielen,
      gitarrespielen, gitarrenunterricht, klavierunterricht, gesangsstunde, notenlesen,
      musikalisch, töne treffen|treffe, mundharmonika, dudelsack, orgel, waldhorn, tuba, fagott,
      kontrabass, aufnahmeprüfung musik|musikhochschule, singen können|besser|chor`,
    clear: `${germanInstruments}, musik, akkorde, chor, orchester, instrument`,
    hints: `unterricht, lehrer, lernen, spielen, stimme, stunde, anfänger, lied, melodie,
      rhythmus, töne, takt`,
  },
};
