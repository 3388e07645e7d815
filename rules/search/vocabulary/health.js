const physiotherapy = {
  en: {
    trade: `physiotherapy, physiotherapist, physio, physical therapy|therapist, osteopath,
      osteopathy, chiropractor`,
    clear: `rehab, rehabilitation, injury, injured, sprain, sciatica, whiplash, tendon, tendonitis,
      tendinitis, ligament, acl, meniscus, arthritis, knee, ankle, hip, elbow, wrist, spine,
      posture, hamstring, achilles, fasciitis, scoliosis, lumbago, backache, dislocated, fracture,
      limp, pain, mobility, bad|lower|sore|stiff back, slipped|herniated|bulging disc|disk,
      frozen shoulder, back|neck|shoulder|joint|heel|foot|leg|arm pain|hurt|ache|injury|problem,
      threw|pulled back, tennis elbow, pulled|torn|strained muscle|calf|groin,
      pinched|trapped nerve, pelvic floor,
      after|post|recover|recovery surgery|operation|stroke|accident|op, rotator cuff, shin splints,
      carpal tunnel, hip|knee replacement, stiff neck, vertigo, bursitis, sprained,
      cant bend|walk|lift|straighten, hurt walk|run|bend|stairs|lift|sit, twist ankle|knee,
      back out|went|killing|spasm, knee|hip stairs`,
    hints: `back, neck, shoulder, joint, hurt, ache, painful, stiff, muscle, recovery, twist,
      swollen, heel, leg, nerve, therapy, strain, surgery, numb, headache, migraine`,
  },
  de: {
    trade: `physiotherapie, physiotherapeut, krankengymnastik, krankengymnast, osteopathie,
      chiropraktiker, manuelle therapie`,
    clear: `reha, rücken, rückenschmerzen, rückenweh, kreuzschmerzen, bandscheibe,
      bandscheibenvorfall, hexenschuss, ischias, knie, hüfte, gelenk, sprunggelenk, knöchel,
      ellbogen, ellenbogen, wirbelsäule, wirbel, verletzung, verletzt, verstaucht, umgeknickt,
      zerrung, gezerrt, bänderriss, kreuzband, kreuzbandriss, meniskus, sehne, arthrose, tennisarm,
      fersensporn, skoliose, schleudertrauma, muskelfaserriss, beckenboden, rückbildung,
      lymphdrainage, schmerzen, verrenkt, schlaganfall, fehlhaltung,
      rücken|schulter|nacken|kreuz|fuß|bein|hals weh|schmerzen|schmerzt, nach op|operation,
      eingeklemmter|eingeklemmt nerv, steifer nacken|hals, treppensteigen, bücken, achillessehne,
      prellung, gebrochen, schwindel, kiefer, lws, hws, rezept, wehtun, tut weh`,
    hints: `schulter, nacken, kreuz, weh, steif, haltung, muskel, bein, ferse, nerv, therapie,
      beweglichkeit, operation, blockade, migräne`,
  },
};

const massage = {
  en: {
    trade: `massage, masseur, masseuse, massage therapist`,
    clear: `tension, tense, knot, relax, relaxation, unwind, spa, pamper, bodywork, deep tissue,
      bad back, hot stone, back|foot|shoulder rub, trigger point, stressed,
      sore|tight|tense|aching|tired|knot muscle|shoulder|legs, tight|tense|knot|tension back|neck,
      stiff shoulder|muscle, destress, prenatal|pregnancy|sports massage, loosen up|muscle`,
    specialities: `shiatsu, reflexology, aromatherapy, acupressure, ayurveda, reiki, cupping`,
    hints: `stress, sore, tight, stiff, back, neck, shoulder, muscle, thai, swedish, wellness,
      ache, tired, headache`,
  },
  de: {
    trade: `massage, masseur, massieren, massagepraxis`,
    clear: `verspannung, verspannt, entspannung, entspannen, durchkneten, muskelkater, verhärtung,
      triggerpunkt, gestresst, faszien, verspannt|verspannung nacken|rücken|schulter,
      verspannungen lösen, verwöhnen, stress abbauen, muskeln lockern`,
    specialities: `akupressur, reflexzonen, schröpfen`,
    hints: `nacken, schulter, rücken, muskel, verhärtet, wohlfühlen, erholung, abschalten`,
  },
};

const personalTraining = {
  en: {
    trade: `personal trainer|training, fitness coach|instructor|trainer, pt`,
    clear: `fitness, trainer, workout, gym, exercise, cardio, hiit, bootcamp, weightlifting,
      strength, bodybuilding, abs, stamina, endurance, marathon, triathlon, 5k, 10k, kettlebell,
      overweight, unfit, fitter, slim, deadlift, squat, nutrition,
      lose|losing|loss|shed|drop weight|pounds|kilos|kg|fat|belly,
      get|getting|keep|stay fit|stronger|toned|active, in|into shape, build|gain muscle, tone up,
      work|working out, lift weights, six pack, running coach|plan, belly fat, slimming, toning,
      weights, baby weight, bulk up, start running|exercising, beer belly, couch 5k`,
    specialities: `yoga, pilates, boxing, crossfit, calisthenics`,
    hints: `training, train, coach, weight, muscle, fit, run, jog, diet, sport, core, strong,
      stretch`,
  },
  de: {
    trade: `personaltrainer, personaltraining, fitnesstrainer, fitnesscoach`,
    clear: `abnehmen, trainieren, muskelaufbau, krafttraining, kraftsport, ausdauer, kondition,
      trainingsplan, fitnessstudio, übergewicht, bauchfett, sixpack, lauftraining, halbmarathon,
      joggen, abspecken, ernährungsberatung, sportlich,
      gewicht|kilo|pfunde verlieren|runter|reduzieren|loswerden, fit werden|bleiben|machen,
      in form, muskeln aufbauen, sport machen|anfangen|treiben, bauch weg|beine, bierbauch,
      schlank, schlanker, muckibude, hantel, liegestütz, zunehmen,
      fett verbrennen|verlieren|abbauen`,
    hints: `gewicht, kraft, figur, bauch, ernährung, diät, laufen, bewegung, kilo, straffen`,
  },
};

export const health = { physiotherapy, massage, 'personal-training': personalTraining };
