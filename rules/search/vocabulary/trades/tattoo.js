export default {
  en: {
    sure: `pierce, inked, tatt, septum, helix, tragus, fine_line, blackwork, cover-up,
      ear|nose|belly|navel|tongue|lip|eyebrow|nipple|cartilage pierce|stud|ring|hoop,
      ink arm|forearm|sleeve|skin|back|wrist|shoulder|first|new|ankle|leg,
      tattoo cover|design|name|sleeve|remove, ears|ear|nose done|holes|hole earrings|stud|ring,
      earrings first|wear|wants, nose_ring, nose_stud, belly_bar, belly_button ring|bar|done,
      body_art, flash_design,
      design|name|portrait|quote|symbol|dragon|rose|butterfly|anchor|date|script forearm|ribs|
        shoulder_blade|wrist|bicep|skin|collarbone|ankle|calf, daith, conch, lobe, lobes,
      permanently skin|arm|body, stick_and_poke, hole|holes second|third|extra|another ear|ears`,
    clear: `half_sleeve, full_sleeve, henna`,
    hints: `ink, stud, forearm, earring`,
  },
  de: {
    sure: `tätowieren, piercen, ohrloch, ohrlöcher, nasenring, bauchnabelpiercing, arschgeweih,
      stechen|gestochen motiv|unterarm|ohr|nase|namen|schriftzug|bauchnabel|lassen|oberarm|haut,
      überstechen, nachstechen, ohrstecker, ohrringe stechen|schießen|tragen, nasenstecker,
      zungenpiercing, körperkunst, unter_die_haut, verewigen haut|arm,
      schriftzug|namen|motiv|anker|drache|rose unterarm|oberarm|handgelenk|schulterblatt|wade|
        haut|rippen, ring|stecker|loch nase|ohr|lippe|zunge|bauchnabel|augenbraue,
      sticht|stechen mandala|motiv|motive|fineline|realistic|blumen|porträt, mandala`,
    clear: `motiv unterarm|oberarm|haut|arm|rücken`,
    hints: `motiv, tinte, ohrring, stechen`,
  },
};
