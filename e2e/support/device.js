export const isApi = (url) => !url.pathname.startsWith('/app/');

/** From now on the page loads the app's files, and nothing else reaches the server. */
export async function cutOff(page) {
  await page.route(isApi, (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
}

export const storedKeys = (page) => page.evaluate(() => Object.keys(localStorage));

export const unsentKeys = async (page) =>
  (await storedKeys(page)).filter((key) => key.includes(':outbox:'));

/** The texts in the browser's offline cache. With `cutTo`, each is left cut to that length. */
export const cachedTexts = (page, { cutTo } = {}) =>
  page.evaluate(async (length) => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const name = 'goodword-cache';
    if (!(await indexedDB.databases()).some((database) => database.name === name)) return [];
    const database = await result(indexedDB.open(name));
    const store = database.transaction('queries', 'readwrite').objectStore('queries');
    const [keys, texts] = await Promise.all([store.getAllKeys(), store.getAll()].map(result));
    if (length) {
      await Promise.all(keys.map((key, at) => result(store.put(texts[at].slice(0, length), key))));
    }
    database.close();
    return texts;
  }, cutTo);

/** Whether the text is anywhere in what the app keeps in this browser. */
export async function isKept(page, text) {
  const small = await page.evaluate(() => Object.values(localStorage));
  return [...small, ...(await cachedTexts(page))].some((kept) => kept.includes(text));
}

/** Puts `[key, value]` pairs into local storage and the cache, as an earlier start would have. */
export const leaveOnDevice = (page, { stored = [], cached = [] }) =>
  page.evaluate(
    async ([small, large]) => {
      small.forEach(([key, value]) => localStorage.setItem(key, JSON.stringify(value)));
      const opening = indexedDB.open('goodword-cache');
      opening.onupgradeneeded = () => {
        const store = opening.result.createObjectStore('queries');
        large.forEach(([key, value]) => store.put(JSON.stringify(value), key));
      };
      await new Promise((resolve) => (opening.onsuccess = resolve));
      opening.result.close();
    },
    [stored, cached],
  );
