import { api } from '#mobile/platform/api';
import { setMe } from '#mobile/platform/session';

export const changeMe = async (changes) => setMe(await api.patch('/me', changes));

export const homeFields = ({ lat, lng, label }) => ({
  homeLat: lat,
  homeLng: lng,
  homeLabel: label,
});
