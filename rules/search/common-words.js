import { foldedWords } from '../fold.js';

/** Too common to index. None is also a usual first name. */
export const stopWords = new Set(
  foldedWords(`
    a an and are as at be been but by for from had has have he her him his i in is it its me my of
    on or our she that the their them they this to us was we were with you your
    aber am auch auf aus bei bin das dass dem den der des die ein eine einem einen einer er es für
    hat ich ihr im ist mein meine meinem meinen meiner meines mich mir mit sich sie sind und uns
    unser unsere unserem unseren unserer vom von war wir zu zum zur
  `),
);

/** What people wrap a request in. Dropped from a query that says anything else. */
export const fillerWords = new Set(
  foldedWords(`
    about after again all also always any anybody anymore anyone anything around asap before being
    best can cannot cant cheap could day days did didnt do does doesnt doing done dont down during
    emergency ever every everything everywhere find get gets getting go goes going gone good got
    great help here how i'm if into isnt ive just keep keeps kept know like local look looking looks
    lot make makes making more much near nearby need needed needs new no not now off old one only
    onto out over please problem problems professional properly quick quickly really recommend
    recommended reliable seems should since so some somebody someone something soon still than then
    there through today tomorrow tonight too trusted under up urgent urgently very want wanted wants
    what when where which while who why will without wont would
    ab alle alles als alt alte alten alter andauernd beim bekommen bitte brauche brauchen braucht
    da dauernd dringend durch einfach etwas finde finden ganz ganze geht gehen gerne gesucht gibt
    günstig günstige günstigen günstiger gut gute guten guter gutes habe haben heute hilfe hilft
    helfen hinter ihre immer ins jeden jemand jemanden kann kein keine keinen kommt können lassen
    lässt machen macht mal man mehr morgen muss müssen möchte möchten nach neu neue neuen neuer neues
    nicht noch notfall nur nähe oder ohne probleme richtig schnell schon sehr sein seine seit sofort
    soll sollen ständig suche suchen total um unter viel vor wegen weil wenn wer werden wie wieder
    wird wo wollen wurde zuverlässig zuverlässige zuverlässigen zuverlässiger über
  `),
);

/** Say that something is wrong without saying whose job it is: dropped once the job is known. */
export const troubleWords = new Set(
  foldedWords(`
    bad badly broke broken change check damaged fit fitted fitting fix fixed fixing install
    installation installed installing issue issues mend repair repaired repairs replace replaced
    replacement replacing service services stopped trouble work working works
    austauschen defekt defekte einbauen erneuern funktionieren funktioniert kaputt kaputte kaputter
    kaputtes reparatur reparieren repariert tauschen wechseln
  `),
);
