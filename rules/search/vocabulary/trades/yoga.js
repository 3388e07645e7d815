export default {
  en: {
    sure: `hatha, vinyasa, ashtanga, iyengar, kundalini, reformer, meditation, meditate,
      mindfulness, breathwork, asana, pranayama, tai_chi, qigong, sun_salutation, downward_dog,
      yogi, barre, yoga|pilates pregnancy|pregnant|prenatal|back|class|beginner|postnatal|stress,
      stretch|flexibility|flexible|breathing class|mat|gentle|improve|more|poses|session,
      more_flexible, touch_my_toes, restorative, yoga_nidra, mat_class, stretch_class,
      flexible|flexibility|supple stiff|get|work|become,
      calm|quiet mind breathing|practice|stretch, sun_salutations, headstand, bikram,
      poses|postures mat|breathing|learn|class`,
    clear: `flexibility, stretching, yin, poses, breathing exercises, supple, bendy, zen, mindful`,
    hints: `mat, stretch, flexible, breathing, core`,
  },
  de: {
    sure: `meditation, meditieren, achtsamkeit, atemübungen, sonnengruß, qigong, qi_gong, asana,
      herabschauender_hund, yoga|pilates schwanger|schwangere|rücken|kurs|anfänger,
      dehnen|beweglicher|gelenkiger kurs|matte|atmen|werden|atmung, atemtechnik, yogastunde,
      yogaunterricht, pilateskurs, beweglicher, entspannungstechnik, entspannungsübungen,
      autogenes_training, muskelentspannung, feldenkrais, innere ruhe|mitte|balance, körper geist,
      übungen matte`,
    clear: `dehnen, dehnübungen, dehnung, gelenkig, entspannungskurs`,
    hints: `matte, atmung, atmen, beweglich`,
  },
};
