export { FindScreen as default } from '../features/recommendations/FindScreen';
