import { de, en } from '../choices.js';

export default {
  en: {
    sure: `upholster, reupholster, restuff, recane, french_polish, slipcover, loose_covers,
      roman_blind,
      sofa|couch|settee|armchair|chair|seat|cushion|stool|headboard|suite recover|re-cover|cover|
        fabric|sag|spring|torn|rip|worn|threadbare|foam|stuffing|leather|shred|scratch|velvet|
        tear|claw,
      restore|refinish|antique|repair|mend|reglue|wobbly|broken table|chair|furniture|dresser|
        sideboard|armchair|sofa|drawers,
      curtain|drapes|blinds made|make|measure|sew|lined|custom|bespoke,
      recovering|recovered|re-covered|reupholstered|covered|restuffing|resprung ${en.furniture}|
        seat|seats, seat_cover, seat_pad, new_covers,
      chair|table|stool leg came|off|broken|snapped|loose|wobbly,
      cat|dog shred|scratch|claw|chew|rip sofa|couch|armchair|chair|settee,
      sofa|couch|armchair sunk|sink|saggy|flat|lumpy|collapsed|faded|tatty|tired,
      water_marks table, ring_marks, webbing, pelmet, valance,
      curtains|drapes shorten|hem|alter|new|blackout, cane|rattan|wicker chair|seat,
      heirloom table|chair|dresser|cabinet, seater, restuffed, recushion, re-spring, sectional,
      recliner`,
    clear: `armchair, curtain, drapes, cushion, chaise, headboard, chesterfield, wingback, ottoman`,
    hints: `sofa, couch, settee, chair, fabric, antique, foam, velvet, leather, blinds, tatty,
      springs, stuffing, threadbare, saggy, seat, vintage, heirloom, faded`,
  },
  de: {
    sure: `polstern, aufpolstern, neupolstern, polsterung, polstermöbel, möbelrestaurierung,
      möbelreparatur,
      ${de.furniture}|polster|ohrensessel|sitz|bank beziehen|bezogen|bezug|durchgesessen|stoff|
        federn|leder|abgewetzt|riss|gerissen|zerkratzt|schaumstoff,
      ${de.furniture}|sekretär restaurieren|aufarbeiten|antik|leimen|wackelt,
      gardine|vorhang|vorhänge nähen|maß|anfertigen|maßgeschneidert, sitzpolster, sitzbezug,
      sofabezug, stuhlbezug, polsterstoff, neubezug, federkern, sprungfedern, stuhlgeflecht,
      stuhlbein, tischbein, schellackpolitur, raffrollo, gardinen|vorhänge kürzen|neue|schneidern,
      katze zerkratzt|zerfetzt sofa|couch|sessel, erbstück, biedermeier, chaiselongue, sitzkissen,
      sitzauflage, polsterauflage, rückenkissen, sitze durchgesessen|beziehen`,
    clear: `sessel, ohrensessel, polster, gardine, vorhang, sitzfläche, geflecht, durchgesessen,
      restaurieren`,
    hints: `sofa, couch, stuhl, stoff, bezug, beziehen, antik, leder, abgewetzt, verschlissen,
      federn, samt, cord`,
  },
};
