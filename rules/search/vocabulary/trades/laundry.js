import { de, en } from '../choices.js';

export default {
  en: {
    sure: `ironing, ironed, dryclean, wash_and_fold, starch, launder,
      ${en.clothes}|duvet|linen|sheets|tablecloth|bedding|quilt|silk|towels|curtains clean|wash|
        stain|press|iron|spill|spilt|crease, pile|basket|load washing, wash_and_iron,
      service_wash, laundered, steam|steamed|press|pressed dress|suit|shirts|gown,
      wash|washes|washing clothes|bedding|sheets|shirts collect|deliver|service|pick,
      wine|oil|grease|ink|coffee|curry|sauce|blood ${en.clothes}|tablecloth|tie,
      get stain out ${en.clothes}|silk|tie, hate ironing, dress cleaned|preserved|boxed,
      iron shirts|clothes`,
    clear: `duvet, linen, bedding, tablecloth, pressed, creased`,
    hints: `iron, shirt, stain, fold, silk, cashmere, wash, wool, suede, delicate, wrinkled,
      starched, hamper`,
  },
  de: {
    sure: `bügeln, bügelwäsche, mangeln, wäscheberg, hemdenservice,
      ${de.clothes}|bettdecke|daunendecke|daunenjacke|tischdecke|bettwäsche|seide|wäsche|
        gardinen reinigen|reinigung|waschen|gewaschen|fleck|bügeln,
      rotweinfleck|fettfleck|kaffeefleck|fleck|rotwein|soße|tinte ${de.clothes}|krawatte|
        tischdecke|seide, in_die_reinigung, tischwäsche, bügelkorb, bügelberg,
      hemden waschen|bügeln|stärken, wäsche waschen|abholen|machen|liefern|wäscht, wäscht,
      imprägnieren, lederreinigung`,
    clear: `wäsche, bettwäsche, daunendecke, bettdecke, tischdecke, zerknittert`,
    hints: `hemd, fleck, waschen, seide, daunen, wolle, kaschmir, knittern, falten`,
  },
};
