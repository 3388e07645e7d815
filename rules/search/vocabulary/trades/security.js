export default {
  en: {
    sure: `alarm, surveillance, intruder, burglar_alarm, security_camera, video_doorbell,
      ring_doorbell, motion_sensor, motion_detector, access_control, panic_button, burglar,
      security_light,
      camera install|fit|door|driveway|outside|house|shop|monitor|watch|garden|gate|drive|
        property|doorbell, secure|protect|safer house|home|property|shop|premises,
      who door see|phone, security_system, alarm_system, ring_camera, smart_doorbell, nvr,
      dashcam, camera put_up|fitted|installed|wireless|night|record|phone|yard|farm|office|front,
      alarm going_off|beeping|sounding|fit|install|monitored|house|shop|service,
      feel unsafe|safe|safer home|house, break-ins, burglaries, deter, prowler, trespasser,
      watch|eye house|property away|holiday, entry_system, security_guard, fire_alarm,
      camera porch|parcels|missing|stolen|want|catch|thief|gate, parcels stolen|missing|stealing`,
    clear: `security, burglary, burgled, break-in, broken_into, sensor, siren, thieves, theft`,
    hints: `camera, secure, monitor, keypad, stolen, thief, robbed, unsafe, protect, footage,
      detector`,
  },
  de: {
    sure: `alarm, überwachungskamera, einbruchschutz, einbruchmeldeanlage, einbruchsicher,
      einbrecher, überwachung, zutrittskontrolle, videoklingel, videotürklingel,
      sicherheitssystem,
      kamera installieren|eingang|haustür|einfahrt|hof|grundstück|anbringen|haus|garten|montieren|
        laden, haus|wohnung|laden sichern|absichern|schützen|überwachen|sicherer,
      einbruch schutz|schützen|sichern|angst, einbrüche, einbruchsicherung, kameraüberwachung,
      außenkamera, videoanlage, alarmsystem, fehlalarm, kamera überwachen|aufzeichnen|handy|tür,
      sehen wer tür|klingelt, sicher|sicherer|unsicher fühle haus|zuhause|wohnung, abschrecken,
      brandmeldeanlage, objektschutz, eingebrochen nachbar|schützen|sichern|angst`,
    clear: `einbruch, eingebrochen, überwachen, sirene, diebe, diebstahl, sensor`,
    hints: `kamera, sicherheit, melder, schutz, schützen, absichern, aufzeichnen, geklaut`,
  },
};
