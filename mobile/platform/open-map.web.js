import { mapLink } from '#rules/map-links.js';

// On the web, expo-linking would put the map in place of the app.
export async function openMap(place) {
  window.open(mapLink('web', place), '_blank', 'noopener,noreferrer');
}
