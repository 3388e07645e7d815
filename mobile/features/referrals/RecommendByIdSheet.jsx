import { useProfile } from '#mobile/entities/professional/queries';
import { FreshRecommendSheet } from '#mobile/features/recommendations/FreshRecommendSheet';

/** The Recommend sheet for a `professional` whose services have yet to be loaded. */
export function RecommendByIdSheet({ professional: { id, displayName }, ...sheet }) {
  return <FreshRecommendSheet query={useProfile(id)} name={displayName} {...sheet} />;
}
