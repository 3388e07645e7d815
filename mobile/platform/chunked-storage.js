import AsyncStorage from '@react-native-async-storage/async-storage';
import { keysUnder, removeKeys } from './storage';

// Android can't read back a value of over 2 MB, and a character takes up to three bytes.
const CHUNK_LENGTH = 300_000;

const isFirstHalfOfPair = (code) => code >= 0xd800 && code <= 0xdbff;

function split(text) {
  const chunks = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = start + CHUNK_LENGTH;
    if (isFirstHalfOfPair(text.charCodeAt(end - 1))) end -= 1;
    chunks.push(text.slice(start, end));
  }
  return chunks;
}

const chunkKey = (name, index) => `${name}#${index}`;
const nameOf = (key) => key.slice(0, key.lastIndexOf('#'));
const keysOf = async (name) => (await keysUnder(name)).filter((key) => nameOf(key) === name);

export async function writeChunked(name, text) {
  const pairs = split(text).map((chunk, index) => [chunkKey(name, index), chunk]);
  await AsyncStorage.multiSet(pairs);
  const written = new Set(pairs.map(([key]) => key));
  await removeKeys((await keysOf(name)).filter((key) => !written.has(key)));
}

export const removeChunked = async (name) => removeKeys(await keysOf(name));

/** Every text under the prefix as `[name, text]`. One that can't be read back comes empty. */
export async function readAllChunked(prefix) {
  const chunkCounts = new Map();
  for (const name of (await keysUnder(prefix)).map(nameOf)) {
    chunkCounts.set(name, (chunkCounts.get(name) ?? 0) + 1);
  }
  return Promise.all(
    [...chunkCounts].map(async ([name, length]) => {
      const reads = Array.from({ length }, (_, at) => AsyncStorage.getItem(chunkKey(name, at)));
      return [name, (await Promise.all(reads).catch(() => [])).join('')];
    }),
  );
}
