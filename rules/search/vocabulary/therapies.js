import { de, en } from './choices.js';

const physiotherapy = {
  en: {
    sure: `rehab, rehabilitation, sprain, sciatica, whiplash, tendon, tendonitis, tendinitis, ligament, acl,
      meniscus, achilles, scoliosis, lumbago, backache, dislocated, bursitis, frozen_shoulder, tennis_elbow,
      rotator_cuff, shin_splints, carpal_tunnel, pelvic_floor, sports_injury, slipped|herniated|bulging disc|disk,
      ${en.limb} pain|painful|hurt|killing|injury|injured|twist|pulled|torn|tore|strain|swollen|click|agony|surgery|operation|replacement|exercises,
      pinched|trapped nerve, threw|put|done back out|in`,
    clear: `injury, injured, arthritis, knee, ankle, hip, elbow, wrist, spine, posture, hamstring, fracture, limp,
      mobility, bad_back, lower_back, stiff_neck, ${en.limb} ache|problem|stiff|sore|spasm|gone,
      after|post|recover|recovery surgery|operation|stroke|accident|op, cant bend|walk|lift|straighten|raise,
      hurt walk|run|bend|stairs|lift|sit`,
    hints: `back, neck, shoulder, joint, hurt, pain, ache, painful, stiff, muscle, recovery, twist, leg, nerve,
      strain, numb, arm`,
  },
  de: {
    sure: `reha, rückenschmerzen, rückenweh, kreuzschmerzen, bandscheibe, bandscheibenvorfall, hexenschuss,
      ischias, sprunggelenk, verstaucht, umgeknickt, zerrung, gezerrt, bänderriss, kreuzband, kreuzbandriss,
      meniskus, arthrose, tennisarm, skoliose, schleudertrauma, muskelfaserriss, lymphdrainage, verrenkt,
      fehlhaltung, achillessehne, sportverletzung, lws, hws, einrenken,
      ${de.limb} ${de.hurts}|op|operation|verletzt|verdreht|übungen|geschwollen|blockiert, eingeklemmt nerv`,
    clear: `rücken, knie, hüfte, gelenk, knöchel, ellbogen, ellenbogen, wirbelsäule, wirbel, verletzung, sehne,
      beckenboden, schlaganfall, prellung, treppensteigen, bücken, beweglichkeit, nach op|operation,
      steifer nacken|hals|schulter, arm heben`,
    hints: `schulter, nacken, kreuz, weh, schmerzen, steif, haltung, muskel, bein, nerv, operation, blockade, verletzt`,
  },
};

const massage = {
  en: {
    sure: `deep_tissue, hot_stone, trigger_point, shiatsu, reflexology, aromatherapy, back_rub, foot_rub, knead, rubdown,
      knot|tight|tense|tension muscle|shoulder|back|neck, relax|relaxing|unwind|pamper treatment|hour|body|spa|oil|treat,
      massage ${en.limb}|pregnancy|pregnant|sports|feet|foot`,
    clear: `tension, tense, knot, relax, relaxation, unwind, spa, pamper, bad_back, destress,
      sore|aching|tired|stiff muscle|shoulders|legs, loosen up|muscle`,
    hints: `stress, sore, tight, stiff, back, neck, shoulder, muscle, thai, wellness, ache, rub`,
  },
  de: {
    sure: `massieren, verspannung, verspannt, durchkneten, kneten, triggerpunkt, faszien, reflexzonen, hot_stone,
      verspannt|verspannung|verhärtet nacken|rücken|schulter, muskeln lockern, massage ${de.limb}|schwanger`,
    clear: `entspannung, entspannen, muskelkater, verhärtung, verwöhnen, wellness`,
    hints: `nacken, schulter, rücken, muskel, verhärtet, wohlfühlen, erholung, abschalten, gestresst`,
  },
};

const counselling = {
  en: {
    sure: `anxiety, depression, depressed, panic_attack, ptsd, ocd, cbt, emdr, burnout, burnt_out, burned_out,
      trauma, grief, grieving, bereavement, phobia, mental_health, self-esteem, self_harm, suicidal, addiction,
      eating_disorder, anorexia, bulimia, anger_management, someone_to_talk, intrusive_thoughts,
      couples|marriage|relationship|family therapy|therapist|help|trouble|problems|crisis|struggling|falling|save,
      feel low|down|hopeless|empty|sad|overwhelmed|lonely|worthless|numb,
      talk feelings|divorce|loss|death|died|breakup|childhood|stress|worries, cope|coping loss|death|died|divorce|stress|breakup,
      argue|arguing|fighting|rowing wife|husband|partner|constantly|marriage|keep`,
    clear: `therapist, therapy, anxious, panic, overwhelmed, emotional, crying, breakup, insomnia, adhd, gambling,
      shrink, mood, anger, mental, worrying, hopeless, miscarriage, bullied, alcohol, drinking problem|stop|much`,
    hints: `stress, stressed, talk, feelings, relationship, marriage, sad, sleep, confidence, lonely, worry, cope`,
  },
  de: {
    sure: `depression, depressiv, panikattacke, angststörung, angstzustände, burnout, ausgebrannt, trauma,
      verhaltenstherapie, gesprächstherapie, therapieplatz, psychisch, seelisch, psyche, essstörung, magersucht,
      zwangsstörung, phobie, ehekrise, beziehungskrise, eheprobleme, beziehungsprobleme, lebenskrise, selbstwertgefühl,
      trauerbegleitung, liebeskummer, antriebslos, niedergeschlagen, spielsucht, zum_reden, grübeln,
      ehe|beziehung krise|kriselt|retten|streiten|probleme|hilfe, streiten ständig|nur|dauernd|partner|mann|frau,
      fühle leer|traurig|einsam|überfordert|wertlos|erschöpft, tod|trennung|verlust verarbeiten|hinweg|verkraften|klar|reden|zurecht`,
    clear: `therapeut, therapie, ängste, panik, trauer, überfordert, traurig, schlafstörung, mobbing, adhs, weinen,
      alkohol, prüfungsangst, flugangst`,
    hints: `angst, stress, reden, gefühle, beziehung, ehe, krise, sorgen, erschöpft, schlafen, seele`,
  },
};

const speechTherapy = {
  en: {
    sure: `stutter, stammer, lisp, aphasia, dysphagia, dyspraxia, apraxia, speech_delay, fine_motor, motor_skills,
      late_talker, sensory_processing, articulation, slurred, nonverbal,
      ${en.child} talking|speaking|pronounce|words|speech|sounds|babble,
      speak|talk|speech|swallow|words|relearn stroke, hold|grip pencil|pen|cutlery|scissors,
      swallow difficulty|trouble|problem, everyday|daily tasks|skills stroke|injury|relearn`,
    clear: `speech, pronounce, sensory, handwriting, hoarse, ot, swallowing`,
    hints: `voice, autism, autistic, coordination, talking`,
  },
  de: {
    sure: `stottern, lispeln, aphasie, sprachstörung, sprachfehler, sprachentwicklung, sprachverzögerung,
      schluckstörung, schluckbeschwerden, feinmotorik, grobmotorik, stifthaltung, stimmstörung, nuscheln, ergo,
      wahrnehmungsstörung, ${de.child} spricht|sprechen|aussprechen|wörter|laute|redet|undeutlich,
      sprechen|sprache|schlucken|spricht|wörter schlaganfall, stift halten|hält`,
    clear: `aussprache, aussprechen, motorik, heiser, artikulation, undeutlich`,
    hints: `sprechen, stimme, schlucken, koordination`,
  },
};

const alternativeHealth = {
  en: {
    sure: `reiki, hypnotherapy, hypnosis, homeopathic, naturopathic, herbal, holistic, ayurveda, ayurvedic, cupping,
      acupressure, kinesiology, craniosacral, chinese_medicine, healer, bach_flower, chakra,
      natural|alternative|complementary|herbal|holistic|traditional remedy|remedies|medicine|treatment|therapy|therapies|approach|cure|healing,
      needle treatment|therapy|pain|migraine|try, herbs sleep|menopause|remedy|medicine`,
    clear: `remedy, remedies, healing, tincture, meridian`,
    hints: `natural, herbs, needles, alternative, crystal`,
  },
  de: {
    sure: `globuli, homöopathisch, naturheilverfahren, naturmedizin, naturheilkundlich, heilkräuter, kräuterheilkunde,
      bachblüten, schüßler, schröpfen, hypnose, akupressur, kinesiologie, bioresonanz, ganzheitlich, heiler,
      blutegel, schulmedizin, pflanzenheilkunde, heilpflanzen, reiki, ayurveda,
      chinesische|alternative|sanfte|natürliche|pflanzliche medizin|heilmethode|behandlung|mittel|therapie|behandeln|heilmittel`,
    clear: `pflanzlich, heilmethode, nadeln`,
    hints: `kräuter, natürlich, alternativ`,
  },
};

export const therapies = {
  physiotherapy,
  massage,
  counselling,
  'speech-therapy': speechTherapy,
  'alternative-health': alternativeHealth,
};
