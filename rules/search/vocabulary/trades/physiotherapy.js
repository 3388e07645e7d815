import { de, en } from '../choices.js';

export default {
  en: {
    sure: `rehab, rehabilitation, sprain, sciatica, whiplash, tendon, tendonitis, tendinitis,
      ligament, acl, meniscus, achilles, scoliosis, lumbago, backache, dislocated, bursitis,
      frozen_shoulder, tennis_elbow, rotator_cuff, shin_splints, carpal_tunnel, pelvic_floor,
      sports_injury, slipped|herniated|bulging disc|disk,
      ${en.limb} pain|painful|hurt|killing|injury|injured|twist|pulled|torn|tore|strain|swollen|
        click|agony|surgery|operation|replacement|exercises, pinched|trapped nerve,
      threw|put|done back out|in, back_pain, back_ache, back_problem, back_injury, back_spasm,
      neck_pain, knee_pain, runners_knee, golfers_elbow, rsi, repetitive_strain, cruciate,
      cartilage, trapped_nerve, slipped_disc, range_of_motion, range_of_movement,
      did|done|tweaked|wrecked|hurt|pulled|strained my_back|knee|shoulder|neck,
      ${en.limb} gives|giving|locks|locked|seized|seize|buckles|niggle|twinge|weak|move|moving|
        turn|bend, shooting|radiating pain, cast|plaster_cast|crutches off|after|strength|walking,
      broken|broke wrist|ankle|leg|arm|hip|collarbone, walk|walking again, cricked, crick,
      dry_needling, diastasis, cant|cannot turn|move|raise|straighten head|neck|arm|leg`,
    clear: `injury, injured, arthritis, knee, ankle, hip, elbow, wrist, spine, posture, hamstring,
      fracture, limp, mobility, bad_back, stiff_neck,
      ${en.limb} ache|problem|stiff|sore|spasm|gone,
      after|post|recover|recovery surgery|operation|stroke|accident|op,
      cant bend|walk|lift|straighten|raise, hurt walk|run|bend|stairs|lift|sit, my_back,
      lower_back, crutches, niggle, twinge, groin, calf, quad, spinal, vertebra, tweaked,
      balance falls|exercises`,
    hints: `neck, shoulder, joint, hurt, pain, ache, painful, stiff, muscle, recovery, twist, leg,
      nerve, strain, numb, arm, running, footballer, movement, exercises, desk, sitting, lifting,
      pins`,
  },
  de: {
    sure: `reha, rückenschmerzen, rückenweh, kreuzschmerzen, bandscheibe, bandscheibenvorfall,
      hexenschuss, ischias, sprunggelenk, verstaucht, umgeknickt, zerrung, gezerrt, bänderriss,
      kreuzband, kreuzbandriss, meniskus, arthrose, tennisarm, skoliose, schleudertrauma,
      muskelfaserriss, lymphdrainage, verrenkt, fehlhaltung, achillessehne, sportverletzung, lws,
      hws, einrenken,
      ${de.limb} ${de.hurts}|op|operation|verletzt|verdreht|übungen|geschwollen|blockiert,
      eingeklemmt nerv, nackenschmerzen, knieschmerzen, schulterschmerzen, hüftschmerzen,
      gelenkschmerzen, kalkschulter, impingement, sehnenscheidenentzündung, karpaltunnel,
      golferarm, läuferknie, knieprothese, hüftprothese, rektusdiastase, verhoben, ausgekugelt,
      hohlkreuz, rundrücken, rückenschule,
      ${de.limb} bewegen|drehen|heben|strecken|beugen|knackt|steif|instabil|belasten|zieht|
        strahlt, künstliches|neues knie|hüfte|hüftgelenk|kniegelenk, gips ab|nach,
      wieder laufen|gehen lernen, gebrochen arm|bein|handgelenk|fuß,
      kreuzbandriss|verletzung|op|operation|bandscheibenvorfall|unfall|bruch fit|aufbauen|
        aufbautraining|belastbar, kopf|hals drehen nicht|kaum`,
    clear: `rücken, knie, hüfte, gelenk, knöchel, ellbogen, ellenbogen, wirbelsäule, wirbel,
      verletzung, sehne, beckenboden, schlaganfall, prellung, treppensteigen, bücken,
      beweglichkeit, nach op|operation, steifer nacken|hals|schulter, arm heben, krücken,
      halswirbelsäule, lendenwirbel, iliosakralgelenk, kreuz, mobilisieren`,
    hints: `schulter, nacken, weh, schmerzen, steif, haltung, muskel, bein, nerv, operation,
      blockade, verletzt, übungen, sitzen, bewegung, ausstrahlen`,
  },
};
