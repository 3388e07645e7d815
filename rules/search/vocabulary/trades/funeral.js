import { en } from '../choices.js';

export default {
  en: {
    sure: `funeral, cremation, cremate, burial, bury, buried, coffin, casket, hearse, urn,
      crematorium, embalm, headstone, gravestone, memorial_service, repatriate, interment, eulogy,
      laid_to_rest,
      died|passed_away|death|passed arrange|arrangements|organise|service|body|send-off|morning|
        night|yesterday|today, died|passed_away who|what call|do, has_died, just_died, has_passed,
      body home|collect|bring|abroad|fly, scatter ashes, prepaid_funeral, funeral_plan,
      pallbearers, humanist funeral|service, chapel_of_rest, remains, last_wishes,
      final_arrangements, lay rest, woodland_burial, say_goodbye died|service,
      lost|died|passed ${en.parent}|husband|wife|brother|sister arrange|arrangements|organise|
        yesterday`,
    clear: `ashes, grave, cemetery, passed_away, died, deceased, memorial, obituary, send-off`,
    hints: `death, wake`,
  },
  de: {
    sure: `beerdigung, beerdigen, beisetzung, beisetzen, bestatten, trauerfeier, einäscherung,
      einäschern, urne, sarg, krematorium, todesfall, sterbefall, trauerfall, friedwald,
      begräbnis, grabstein, trauerrede, seebestattung, leichnam,
      gestorben|verstorben organisieren|formalitäten|überführung|heute|gestern|nacht|abschied,
      urnenbeisetzung, erdbestattung, feuerbestattung, baumbestattung, bestattungsvorsorge,
      urnengrab, grabstelle, aufbahrung, totenschein, sterbeurkunde formalitäten, trauerkarten,
      entschlafen, letzte_ruhe, ist gestorben|verstorben, von_uns_gegangen, ruheforst,
      abschiedsfeier, beigesetzt, eingeäschert, begraben, beerdigt`,
    clear: `gestorben, verstorben, friedhof, grab, überführung, traueranzeige`,
    hints: `tod, asche, abschied`,
  },
};
