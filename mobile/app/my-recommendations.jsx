export { MyRecommendationsScreen as default } from '../features/recommendations/MyRecommendationsScreen';
