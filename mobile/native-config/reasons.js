// What iOS shows when the app asks for a permission. The store also wants a reason for each
// sensitive API that a library links, used or not.
const reasons = {
  NSCameraUsageDescription: {
    en: 'Goodword uses the camera when you take a photo for a chat.',
    de: 'Goodword nutzt die Kamera, wenn du ein Foto für einen Chat aufnimmst.',
  },
  NSPhotoLibraryUsageDescription: {
    en: 'Goodword opens your photos when you pick one for a chat or your profile.',
    de: 'Goodword öffnet deine Fotos, wenn du eines für einen Chat oder dein Profil auswählst.',
  },
  NSPhotoLibraryAddUsageDescription: {
    en: 'Goodword adds a photo from a chat to your library when you save it.',
    de: 'Goodword legt ein Foto aus einem Chat in deiner Mediathek ab, wenn du es sicherst.',
  },
  NSContactsUsageDescription: {
    en: 'Goodword sends scrambled phone numbers from your contacts to its server to find friends. A readable number is sent only for a contact that you connect with or pick to save, and a name only for one that you save.',
    de: 'Goodword sendet unkenntlich gemachte Nummern deiner Kontakte an seinen Server, um Freunde zu finden. Lesbar wird eine Nummer nur gesendet, wenn du dich mit dem Kontakt verbindest oder ihn dir merkst, ein Name nur beim Merken.',
  },
  NSLocationWhenInUseUsageDescription: {
    en: 'Goodword uses your location to show professionals near you.',
    de: 'Goodword nutzt deinen Standort, um Profis in deiner Nähe zu zeigen.',
  },
  NSMotionUsageDescription: {
    en: 'The library that finds your location can also read motion data. Goodword never asks it to.',
    de: 'Die Bibliothek, die deinen Standort ermittelt, kann auch Bewegungsdaten lesen. Goodword fragt sie nie ab.',
  },
};

const reasonsIn = (language) =>
  Object.fromEntries(Object.entries(reasons).map(([key, texts]) => [key, texts[language]]));

module.exports = { reasonsIn };
