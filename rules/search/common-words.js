import { foldedWords } from '../fold.js';

const inBoth = (en, de) => ({ en: new Set(foldedWords(en)), de: new Set(foldedWords(de)) });
const either = ({ en, de }) => new Set([...en, ...de]);

const stop = inBoth(
  `a an and are as at be been but by for from had has have he her him his i in is it its me my of
  on or our she that the their them they this to us was we were with you your`,
  `aber am an auch auf aus bei bin das dass dem den der des die ein eine einem einen einer er es für
  hat ich ihr im in ist mein meine meinem meinen meiner meines mich mir mit sich sie sind und uns
  unser unsere unserem unseren unserer vom von war was wir zu zum zur`,
);

const filler = inBoth(
  `many most such actually almost already absolutely completely constantly currently finally ideally maybe nearly probably recently suddenly totally might must shall love able about advice affordable after again all also always am any anybody anymore anyone anything area
  around asap available away because before behind being best bit book both call can cannot cant
  cheap close come comes coming company could decent did didnt do does doesnt doing done dont down
  during each emergency ever every everything everywhere experienced expert few find firm first
  friendly get gets getting give go goes going gone good got great guy hasnt havent he's hello help
  here hi hire honest how husband i'd i'm if into isnt ive just keep keeps kept know knows lady like
  local look looking looks lot make makes making man more much myself near nearby need needed needs
  new no not now off old one only onto other out over own partner people person please problem
  problems professional proper properly qualified quick quickly quote really reasonable recommend
  recommendation recommendations recommended reliable same searching see seems should since so some
  somebody someone something somewhere sort specialist still take than thanks then there theres
  these think those three through too trusted trustworthy two under up urgent urgently use very want
  wanted wants well weve what when where which while who whole whos why wife will without woman wont
  would
  afternoon day days evening evenings hour hours last late month months morning next night nights
  soon time today tomorrow tonight week weekend weekends weekly weeks year years yesterday monday
  tuesday wednesday thursday friday saturday sunday mondays tuesdays wednesdays thursdays fridays
  saturdays sundays january february march april may june july august september october november
  december`,
  `ab hast weiß sicher vielleicht wann warum wohin woher gehört näher nah selbst endlich unbedingt möglichst eigentlich komplett inzwischen mittlerweile bereits zurzeit müsste müssten sollte sollten wäre kaum zum wenig darf dürfen wollte wollten alle allem alles als also alt alte alten alter altes andauernd beim bekommen benötige benötigen
  bitte brauche brauchen braucht bräuchte da damit dann dauernd denn diese diesem diesen dieser
  dieses doch drei dringend durch einfach einmal empfehlen empfehlung erst etwas fachmann finde finden
  firma frau ganz ganze ganzen geht gehen gerade gern gerne gesucht gibt günstig günstige günstigen
  günstiger gut gute guten guter gutes hab habe haben hallo hatte helfen hier hilfe hilft hinter
  hätte ihre ihrem ihren immer ins jede jeden jedem jemand jemanden kann kein keine keinen kennt
  kommt können könnte lassen leider lässt machen macht mal man mann mehr muss müssen möchte möchten
  nach ne neu neue neuen neuer neues nicht nichts noch notdienst notfall nur nähe oder ohne paar
  plötzlich problem probleme richtig schnell schon sehr sein seine seinem seinen seit so sofort soll
  sollen ständig suche suchen sucht termin total um unter viel vor wegen weil welche welcher wenn wer
  werden wie wieder will wird wo wollen worden wurde würde zuverlässig zuverlässige zuverlässigen
  zuverlässiger zwei über
  abend abends bald gestern heute jahr jahre jahren letzte letzten monat monaten morgen morgens
  nachmittag nachmittags nacht nachts nächste nächsten tag tagen woche wochen wochenende montag
  dienstag mittwoch donnerstag freitag samstag sonntag januar februar märz april mai juni juli august
  september oktober november dezember`,
);

const trouble = inBoth(
  `bad badly blew blown broke broken change check checked damaged dead faulty fit fitted fitting fix
  fixed fixing install installation installed installing issue issues mend mended repair repaired
  repairing repairs replace replaced replacement replacing service serviced services sorted stopped
  trouble work working works`,
  `ausgetauscht austauschen defekt defekte einbauen eingebaut erneuern erneuert funktionieren
  funktioniert kaputt kaputte kaputter kaputtes reparatur reparieren repariert tauschen wechseln`,
);

/** Too common to store. None is also a usual first name. */
export const stopWords = either(stop);

/** What people wrap a request in, and when they want it. Dropped if a search says anything else. */
const fillerWords = either(filler);

export const isPadding = (word) => stopWords.has(word) || fillerWords.has(word);

/** Say that something is wrong without saying whose job it is. */
export const troubleWords = either(trouble);

/** Words of both languages that mean different things in each. */
export const falseFriends = new Set(
  foldedWords(`arm art ast bad band bank boot brand chef fast fell gang gift gut hall handy herd
    hose hut kind lack last list male mark mist most not note pickel rad rat rock see speck spender
    stall stern stock tag tier toll wand will`),
);

/** "en" or "de" by a text's common words, or null if they don't tell. */
export function languageOf(words) {
  const count = (language) =>
    words.filter((word) => [stop, filler, trouble].some((kind) => kind[language].has(word))).length;
  const lead = count('en') - count('de');
  return lead === 0 ? null : lead > 0 ? 'en' : 'de';
}

/** In place of a word list, which the app lacks: no word is known to be ordinary. */
export const noWordList = () => false;
