// Every screen but Home. In a browser they arrive together, as one script: with a script for each
// route, all that two of them share would have to load before Home.
export { ChatsScreen } from '../chat/ChatsScreen';
export { ConversationScreen } from '../chat/ConversationScreen';
export { CircleScreen } from '../circle/CircleScreen';
export { InvitationScreen } from '../circle/InvitationScreen';
export { EditorScreen } from '../editor/EditorScreen';
export { OnboardingScreen } from '../onboarding/OnboardingScreen';
export { PlansScreen } from '../plans/PlansScreen';
export { ProfileScreen } from '../profile/ProfileScreen';
export { FindScreen } from '../recommendations/FindScreen';
export { MyRecommendationsScreen } from '../recommendations/MyRecommendationsScreen';
export { PersonScreen } from '../recommendations/PersonScreen';
export { BlockedScreen } from '../safety/BlockedScreen';
export { SavedScreen } from '../saved/SavedScreen';
export { CreditsScreen } from '../settings/CreditsScreen';
export { DeleteAccountScreen } from '../settings/DeleteAccountScreen';
export { NotificationsScreen } from '../settings/NotificationsScreen';
export { SettingsScreen } from '../settings/SettingsScreen';
export { YourDataScreen } from '../settings/YourDataScreen';
export { DeletionStatusScreen } from '../sign-in/DeletionStatusScreen';
export { WelcomeScreen } from '../sign-in/WelcomeScreen';

// Part of Home, but it brings the search vocabulary, which only a search needs.
export { SavedMatches } from '../saved/SavedMatches';
