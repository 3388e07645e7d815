import { de, en } from '../choices.js';

export default {
  en: {
    sure: `photograph, photoshoot, headshot, videography, photo_shoot, retouch,
      picture|photo|shoot|portrait|video|shots|pics|footage family|baby|newborn|maternity|
        passport|product|profile|professional|linkedin|dog|pet|website|cv|bump|drone|listing|
        ${en.occasion}, take|taken picture|photo|pics,
      film|capture|shoot ${en.occasion}|day|ceremony, headshots, head_shots, cake_smash, boudoir,
      passport_photo, candid, photo_album, wedding_video, promo_video, promotional_video,
      showreel, aerial photo|footage|shots,
      pictures|photos|images|shots professional|decent|proper|good|nice|lovely|dating|menu|
        catalogue|etsy|airbnb|estate|team|staff|kids|children|us|me, capture moments|memories|day,
      restore|restoration|enlarge old photo|photograph, filmed, filming,
      video make|made|edit|business`,
    clear: `photo, portrait, pics, shoot, photoshop, snaps, drone, nice|good picture`,
    hints: `picture, wedding, camera, video, film, album, studio, linkedin, images, memories,
      lens, pose, portfolio`,
  },
  de: {
    sure: `fotografieren, fotoshooting, shooting, passbild, passfoto, bewerbungsfoto,
      bewerbungsbild, hochzeitsfoto, hochzeitsbild, hochzeitsvideo, familienfoto, babyfoto,
      gruppenfoto, ablichten, bildbearbeitung, imagefilm, luftaufnahmen,
      bilder|fotos|aufnahmen|filmen|video|festhalten familie|baby|bewerbung|babybauch|produkt|
        professionelle|hund|neugeborenen|webseite|schöne|${de.occasion}, familienbild,
      porträtfoto, businessfoto, produktfoto, mitarbeiterfoto, paarshooting, babybauchshooting,
      neugeborenenshooting, kindergartenfoto, hochzeitsreportage, hochzeitsfilm, drohnenaufnahmen,
      biometrisch, bilder|fotos machen|schießen|aufnehmen|uns|kindern|lebenslauf|profil|gute,
      momente|tag|erinnerungen festhalten|einfangen, knipsen, videodreh, werbefilm, profilbild`,
    clear: `foto, porträt, portrait, aufnahmen, bilder machen, drohne, filmen`,
    hints: `bild, hochzeit, kamera, taufe, babybauch, bewerbung, video, erinnerung, motiv, album`,
  },
};
