const KM_PER_DEGREE = 111.195;
let towns = 0;

/** Makes people in a town of their own, so that tests on one server are not local to each other. */
export function newTown(server) {
  towns += 1;
  const home = { lat: 10, lng: towns * 5 };
  const north = (km) => ({ ...home, lat: home.lat + km / KM_PER_DEGREE });
  const resident = (name, options) => server.signUp({ name, home, ...options });

  async function friendOf(viewer, name, options) {
    const friend = await resident(name, options);
    await server.connect(viewer, friend);
    return friend;
  }

  const professional = (name, fields) =>
    server.signUpProfessional({ name, home, ...home, ...fields });

  /** A new professional whom all the `authors` recommend. */
  async function recommended(authors, name, fields) {
    const pro = await professional(name, fields);
    for (const author of authors) await server.recommend(author, pro);
    return pro;
  }

  return { north, resident, friendOf, professional, recommended };
}

export const service = (name, price, unit = 'fixed') => ({ name, price, currency: 'EUR', unit });

export const cards = (page) => page.getByTestId('professional-card').filter({ visible: true });

export const card = (page, name) => cards(page).filter({ hasText: name });

/** The names on the cards, from the top. A recycling list keeps its rows in no order. */
export const listedNames = (page) =>
  cards(page).evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.querySelector('[data-testid=professional-name]').textContent),
  );
