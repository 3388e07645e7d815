import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

// Hermes has no global `crypto` for uuid to draw from.
export const newId = () => v4({ random: getRandomBytes(16) });
