import { de, en } from '../choices.js';

export default {
  en: {
    sure: `housework, deep_clean, spring_clean, end_of_tenancy, hoovering, vacuuming, mop,
      declutter, chores,
      clean|wash|scrub|shampoo|spotless window|oven|carpet|rug|sofa|office|mattress|airbnb|floor|
        ${en.room}, stain carpet|rug|sofa|couch|mattress, pressure|power|jet wash,
      house|flat|place|apartment mess|filthy|dirty|tip|dusty|tidy,
      dirty|filthy|grimy|greasy|streaky window|oven|carpet|bathroom|kitchen,
      dust everywhere|builders|renovation|thick, builders_clean, sparkle, sparkling,
      clean regular|weekly|fortnightly|hours|week|home|place|thorough|top|after|move|moving|
        tenancy, carpet|rug|sofa grubby|smelly|stained|steam|dirty, steam_clean,
      keep house|home|flat tidy|clean,
      bathroom|kitchen|oven|shower gross|disgusting|grease|limescale|mouldy|scrub, changeover,
      holiday_let clean|turnover, hoover|vacuum|dust|mop house|floors|week,
      windows see|filthy|washed|wash|streak, washing_up, polishing, help|hand around house,
      pigsty, bombsite, bomb_site, house|flat|place state|disaster|chaos|squalor,
      on_top house|housework|cleaning`,
    clear: `clean, tidy, dust, dusty, dirty, filthy, scrub, vacuum, grime, grimy, spotless,
      domestic, janitor, grubby, disgusting, cobweb, sanitise, disinfect, hygiene, messy,
      organiser`,
    hints: `mess, stain, fortnightly, wash, rug, hoover, grease, limescale, smelly, sticky, spill,
      bleach, crumbs, clutter`,
  },
  de: {
    sure: `putzen, saubermachen, staubsaugen, hausputz, frühjahrsputz, wohnungsputz,
      grundreinigung, endreinigung, fensterreinigung, teppichreinigung, büroreinigung, hausarbeit,
      feudeln, durchwischen, putzdienst, reinemachen, polsterreinigung, kehrwoche,
      fenster|büro|backofen|treppenhaus|teppich|sofa|boden|${de.room} putzen|reinigen|sauber|
        wischen|dreckig|schmutzig, fleck teppich|sofa|couch|matratze,
      auszug|umzug putzen|reinigung, hilfe|unterstützung haushalt, putzt, geputzt, durchputzen,
      bauendreinigung, treppenhausreinigung, unterhaltsreinigung, glasreinigung,
      wohnungsreinigung, sauber machen|halten|bekommen,
      haushalt schaffe|helfen|führen|entlasten|übernehmen, baustaub, abstauben, staubwischen,
      ferienwohnung reinigen|reinigung|putzen, perle, saustall, schweinestall,
      herrichten gast|gäste|ferienwohnung`,
    clear: `reinigen, säubern, sauber, saugen, wischen, staub, aufräumen, schmutzig, dreckig,
      dreck, schmutz, verschmutzt, haushalt, schrubben, unordnung, staubig, chaos wohnung,
      hochdruckreiniger, verdreckt, eingebrannt, spinnweben, schlieren, blitzblank, glänzen,
      schmuddelig`,
    hints: `fleck, wöchentlich, kalk, ordnung, fegen, treppenhaus, fett, klebrig, verkalkt,
      regelmäßig`,
  },
};
