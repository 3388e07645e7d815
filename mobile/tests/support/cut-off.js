/**
 * The next answer from an address that matches breaks off after `length` bytes. As in Expo's
 * NativeResponse.kt, the status and headers are whole and reading the body gives no error.
 */
export function cutOffOnce(address, length) {
  const { fetch } = globalThis;
  const spy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await fetch(url, options);
    if (!address.test(url)) return response;
    spy.mockRestore();
    return new Response((await response.arrayBuffer()).slice(0, length), response);
  });
}
