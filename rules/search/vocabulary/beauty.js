const hairdressing = {
  en: {
    trade: `hairdresser, hairdressing, hairstylist, barber, barbershop, colourist, colorist,
      hair stylist|salon`,
    clear: `hair, haircut, hairstyle, hairdo, fringe, bangs, highlights, lowlights, balayage,
      ombre, perm, blowdry, blowout, updo, braid, cornrows, dreadlocks, beard, shave, keratin,
      blonde, curl, dye, stylist, blow dry, split ends, buzz|pixie|bob|wet|dry cut, skin fade,
      hair cut|colour|color|trim|extension|wedding|bridal, roots done|touch|grey|gray|showing,
      cut colour|color, mullet, undercut, perming, restyle, moustache, grey|gray cover|roots,
      new look, mens|ladies|kids cut`,
    hints: `cut, trim, salon, fade, bleach, roots, frizzy, straighten, wig, extension, grey, style`,
  },
  de: {
    trade: `friseur, frisör, friseuse, friseursalon, coiffeur, barbier`,
    clear: `haar, haare, haarschnitt, frisur, strähne, strähnchen, dauerwelle, färben, tönen,
      tönung, blondieren, föhnen, locken, bart, rasur, rasieren, hochsteckfrisur, brautfrisur,
      spliss, zopf, zöpfe, flechten, haarverlängerung, haare|spitzen|pony schneiden,
      ansatz färben|nachfärben|grau, herrenschnitt, damenschnitt, kurzhaar, mähne, styling,
      haarfarbe`,
    hints: `schneiden, schnitt, spitzen, pony, ansatz, glätten, perücke, blond`,
  },
};

const skinAndNails = {
  en: {
    trade: `beautician, beauty, esthetician, aesthetician, manicurist, cosmetologist,
      skin and nails, nail salon|technician|tech|artist|bar, makeup artist`,
    clear: `nail, fingernail, toenail, manicure, pedicure, mani, pedi, shellac, acrylics, cuticle,
      facial, skin, skincare, acne, blackhead, pimple, wrinkle, pores, wax, sugaring, threading,
      eyebrow, brow, eyelash, lash, microblading, microneedling, makeup, make-up, cosmetic, tan,
      botox, callus, gel nail|polish, hair removal, remove|unwanted|laser hair, spray tan,
      bikini line, lash extension|lift, bridal|wedding makeup|make-up, chemical peel, complexion,
      breakout, dermaplaning, exfoliate, anti-ageing, anti-aging, legs|bikini|brazilian wax`,
    hints: `face, gel, salon, feet, lip, tint, laser, glow, spots`,
  },
  de: {
    trade: `kosmetik, kosmetiker, kosmetikstudio, nagelstudio, nageldesign, visagist, fußpflege,
      fußpfleger, podologe`,
    clear: `nagel, fingernagel, fußnagel, gelnägel, maniküre, pediküre, gesichtsbehandlung,
      gesichtsreinigung, gesicht, haut, hautpflege, akne, pickel, mitesser, falten, augenbraue,
      braue, wimper, schminken, enthaarung, haarentfernung, epilieren, hornhaut, peeling,
      nagellack, haare entfernen, beine wachsen|enthaaren, nägel lackieren|schneiden,
      wimpern|augenbrauen färben|zupfen, poren, teint, augenringe, brautstyling,
      wimpernverlängerung, hühnerauge`,
    hints: `füße, lippen, zupfen, unrein, schönheit`,
  },
};

export const beauty = { hairdressing, beauty: skinAndNails };
