export default {
  en: {
    sure: `reiki, hypnotherapy, hypnosis, homeopathic, naturopathic, herbal, holistic, ayurveda,
      ayurvedic, cupping, acupressure, kinesiology, craniosacral, chinese_medicine, healer,
      bach_flower, chakra,
      natural|alternative|complementary|herbal|holistic|traditional remedy|remedies|medicine|
        treatment|therapy|therapies|approach|cure|healing,
      needle treatment|therapy|pain|migraine|try, herbs sleep|menopause|remedy|medicine,
      hypnotist, hypnotised, shamanic, energy_healing, sound_healing, crystal_healing,
      essential_oils, moxibustion, bowen, iridology, herbalism, functional_medicine,
      natural|naturally|herbal|holistic|drug-free help|relief|way|treat|something|alternative,
      conventional|western|mainstream medicine, without|instead drugs|medication|tablets|pills,
      needles help|fertility|back|would`,
    clear: `remedy, remedies, healing, tincture, meridian`,
    hints: `natural, herbs, needles, alternative, crystal`,
  },
  de: {
    sure: `globuli, homöopathisch, naturheilverfahren, naturmedizin, naturheilkundlich,
      heilkräuter, kräuterheilkunde, bachblüten, schüßler, schröpfen, hypnose, akupressur,
      kinesiologie, bioresonanz, ganzheitlich, heiler, blutegel, schulmedizin, pflanzenheilkunde,
      heilpflanzen, reiki, ayurveda,
      chinesische|alternative|sanfte|natürliche|pflanzliche medizin|heilmethode|behandlung|mittel|
        therapie|behandeln|heilmittel, pflanzliches, naturheilmittel, heilpraktikerin, eigenblut,
      darmsanierung, entgiftung, ausleitung, heilfasten, energiearbeit, klangschale, craniosacral,
      irisdiagnose, moxa, hausmittel, ohne|statt medikamente|tabletten|chemie,
      natürlich|naturheilkundlich|alternativ behandeln|lindern|heilen|helfen, chinesische medizin`,
    clear: `pflanzlich, heilmethode, nadeln`,
    hints: `kräuter, natürlich, alternativ`,
  },
};
