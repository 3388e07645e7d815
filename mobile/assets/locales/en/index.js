import common from './common.json';
import saved from './saved.json';
import lists from './lists.json';
import home from './home.json';
import profile from './profile.json';
import recommendations from './recommendations.json';
import referrals from './referrals.json';
import places from './places.json';
import map from './map.json';
import signIn from './sign-in.json';
import onboarding from './onboarding.json';
import circle from './circle.json';
import settings from './settings.json';
import safety from './safety.json';
import chat from './chat.json';
import media from './media.json';
import notifications from './notifications.json';
import money from './money.json';
import editor from './editor.json';
import asks from './asks.json';
import plans from './plans.json';

export default {
  common,
  saved,
  lists,
  home,
  profile,
  recommendations,
  referrals,
  places,
  map,
  'sign-in': signIn,
  onboarding,
  circle,
  settings,
  safety,
  chat,
  media,
  notifications,
  money,
  editor,
  asks,
  plans,
};
