import { categorySearch } from '#mobile/entities/category/category-search';
import { provideCategorySearch } from '#mobile/entities/category/useSuggestedCategories';

// Every screen but Home. In a browser they arrive together, as one script: with a script for each
// route, all that two of them share would have to load before Home.
export { AskLinkScreen } from '#mobile/features/asks/AskLinkScreen';
export { AskScreen } from '#mobile/features/asks/AskScreen';
export { AsksScreen } from '#mobile/features/asks/AsksScreen';
export { ChatsScreen } from '#mobile/features/chat/ChatsScreen';
export { ConversationScreen } from '#mobile/features/chat/ConversationScreen';
export { CircleScreen } from '#mobile/features/circle/CircleScreen';
export { InvitationScreen } from '#mobile/features/circle/InvitationScreen';
export { EditorScreen } from '#mobile/features/editor/EditorScreen';
export { ReceivedListScreen } from '#mobile/features/lists/ReceivedListScreen';
export { OnboardingScreen } from '#mobile/features/onboarding/OnboardingScreen';
export { PlansScreen } from '#mobile/features/plans/PlansScreen';
export { ProfileScreen } from '#mobile/features/profile/ProfileScreen';
export { FindScreen } from '#mobile/features/recommendations/FindScreen';
export { MyRecommendationsScreen } from '#mobile/features/recommendations/MyRecommendationsScreen';
export { PersonScreen } from '#mobile/features/person/PersonScreen';
export { ClaimScreen } from '#mobile/features/referrals/ClaimScreen';
export { RootSheets } from './RootSheets';
export { BlockedScreen } from '#mobile/features/safety/BlockedScreen';
export { SavedScreen } from '#mobile/features/saved/SavedScreen';
export { CreditsScreen } from '#mobile/features/settings/CreditsScreen';
export { DeleteAccountScreen } from '#mobile/features/settings/DeleteAccountScreen';
export { NotificationsScreen } from '#mobile/features/settings/NotificationsScreen';
export { SettingsScreen } from '#mobile/features/settings/SettingsScreen';
export { DeletionStatusScreen } from '#mobile/features/sign-in/DeletionStatusScreen';
export { WelcomeScreen } from '#mobile/features/sign-in/WelcomeScreen';

// Parts of Home that bring the map.
export { FeedMap } from '#mobile/features/map/FeedMap';
export { PlacePicker } from '#mobile/features/places/PlacePicker';

// Part of Home, but it brings the search vocabulary, which only a search needs.
export { SavedMatches } from '#mobile/features/saved/SavedMatches';
provideCategorySearch(categorySearch);
