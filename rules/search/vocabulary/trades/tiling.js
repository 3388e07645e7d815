export default {
  en: {
    sure: `retile, regrout, grout, splashback, backsplash, mosaic, terrazzo,
      tile bathroom|kitchen|shower|floor|wall|hall|hallway|lay|laid|porcelain|ceramic|metro|
        subway|marble|ensuite, tiled, wall_tiles, floor_tiles, quarry_tile, subway_tile,
      tiles came|fallen|falling|coming|lifting|loose|hollow wall|bathroom|shower|floor|kitchen,
      lay|laid porcelain|marble|travertine|slate_floor|ceramic,
      splashback cooker|hob|sink|kitchen, grout mould|black|shower|clean`,
    clear: `tile, porcelain, ceramic, travertine, crack|broken|loose|chip tile`,
    hints: `marble`,
  },
  de: {
    sure: `fliese, fliesen, gefliest, verfliesen, fliesenspiegel, verfugen, feinsteinzeug, mosaik,
      kachel, kacheln, bodenfliese, wandfliese,
      fliese|kachel bad|küche|dusche|boden|verlegen|gesprungen|locker|terrasse|balkon,
      fuge bad|dusche|erneuern|bröckeln|schimmel, großformatfliese, fliesenfuge, terrassenfliese,
      fliesenboden, überfliesen, fliesenschaden, fuge undicht|schwarz|rissig|dusche`,
    clear: `fuge, naturstein verlegen, granit boden|verlegen, terrakotta, zementfliese`,
    hints: `marmor, keramik`,
  },
};
