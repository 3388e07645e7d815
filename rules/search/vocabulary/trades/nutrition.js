import { de } from '../choices.js';

export default {
  en: {
    sure: `meal_plan, meal_planning, eating_plan, fodmap, coeliac, celiac, intolerance,
      intolerant, ibs, macros, nutritional, eating_habits, what_to_eat,
      eat|eating|food healthy|healthier|healthily|better|properly|bloated|cholesterol|diabetes|
        allergy|avoid|fussy|picky|weight|balanced,
      diet plan|advice|change|diabetes|cholesterol|vegan|weight|balanced|improve|pressure,
      fussy_eater, picky_eater, fussy_eating, gluten_free, gluten-free, dairy_free, food_diary,
      food_allergy, portion, elimination_diet, plant_based, plant-based, cravings, prediabetes,
      prediabetic, what eat should|can|know,
      eat|eating less|right|well|wrong|junk|sugar|enough|vegetables|training|pregnancy|kidney|
        gout, going|gone|turned|become vegan|vegetarian, foods trigger|avoid|upset|react|disagree,
      gain|put_on weight healthy|healthily|need, dieting, yo-yo, nutrients, carbs, fibre, fiber`,
    clear: `diet, dietary, bloating, bloated, gluten, lactose, calories, cholesterol, supplements,
      underweight, keto, gut`,
    hints: `eat, food, protein, sugar, vitamin, weight, vegan, meal, snack, appetite, digestion,
      dairy, wheat, iron, healthy, vegetarian, recipes`,
  },
  de: {
    sure: `ernährung, ernähren, ernährungsplan, ernährungsumstellung, essensplan, diät,
      unverträglichkeit, intoleranz, laktoseintoleranz, zöliakie, reizdarm, essgewohnheiten,
      essverhalten, speiseplan,
      essen gesund|gesünder|cholesterin|diabetes|abnehmen|blähungen|ausgewogen|darf,
      ernährung umstellen|abnehmen|diabetes, vertrage, vertragen, nahrungsmittelallergie,
      lebensmittelallergie, glutenfrei, laktosefrei, fettleber, jojo-effekt, intervallfasten,
      nahrungsergänzung, ernährungstagebuch, mäkelig, wählerisch isst|essen, ${de.child} isst,
      vegan|vegetarisch leben|mangel|umsteigen|werden,
      essen weniger|richtig|zucker|falsch|soll|sollte, zunehmen gesund, kohlenhydrate, verdauung,
      blutfettwerte, mangelernährung,
      essen tipps|beratung|anders|umstellen|übergewichtig|übergewicht`,
    clear: `cholesterin, gluten, laktose, fruktose, histamin, kalorien, blähbauch, blähungen,
      untergewicht, nährstoffe, heißhunger`,
    hints: `essen, zucker, vitamin, eiweiß, abnehmen, vegan, lebensmittel, gesund, gemüse,
      mahlzeit, appetit, rezepte, süßes`,
  },
};
