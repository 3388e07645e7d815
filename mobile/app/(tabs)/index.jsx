import { HomeScreen } from '#mobile/features/home/HomeScreen';
import { deferred } from '#mobile/features/shell/deferred';

const SavedMatches = deferred('SavedMatches');

export default function Home() {
  return <HomeScreen SavedMatches={SavedMatches} />;
}
