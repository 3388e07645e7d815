export default {
  en: {
    sure: `parquet, laminate, lino, linoleum, lvt, underlay, floorboard, screed, herringbone,
      recarpet,
      floor|floorboard sand|lay|laid|refinish|varnish|creak|squeak|wooden|wood|hardwood|oak|vinyl|
        level|new|scratch|warp|restore|engineered,
      carpet lay|laid|fit|new|replace|stairs|rip|worn|threadbare|stretch, stair_runner,
      wooden_floor, wood_floor, floor_boards, karndean, amtico, carpeted, carpet_tiles,
      resin_floor,
      floor dull|worn|damaged|buckled|lifting|uneven|bouncy|replace|covering|sealed|oiled|polish,
      carpet ruck|loose|lifting|bedroom|landing out|new|fit, sanded, cork_floor, epoxy floor`,
    clear: `floor, carpet, hardwood, vinyl, subfloor`,
    hints: `plank, sand, boards, lacquer, oak, creaky, squeaky, underfoot, runner, ground_floor,
      first_floor, second_floor, third_floor, top_floor, fourth_floor`,
  },
  de: {
    sure: `parkett, laminat, linoleum, vinylboden, teppichboden, bodenbelag, estrich, diele,
      dielenboden, holzboden, korkboden, designboden, klickvinyl, trittschall, auslegware,
      fischgrät,
      boden|fußboden|parkett|dielen|vinyl|pvc|teppich abschleifen|schleifen|verlegen|versiegeln|
        ölen|neuen|knarrt|zerkratzt|erneuern,
      dielen|diele|parkett|laminat knarren|knarzen|aufgequollen|kratzer|wellt,
      teppich raus|rausreißen|entfernen|verlegen|austauschen,
      boden neu|ausgleichen|uneben|abgenutzt|aufgequollen, parkettboden, landhausdiele,
      stäbchenparkett, pvc-boden, bodenausgleich, abgeschliffen`,
    clear: `fußboden, vinyl, pvc`,
    hints: `boden, teppich, schleifen, abschleifen, verlegen, versiegeln, ölen, belag, kork`,
  },
};
