export { PersonScreen as default } from '../../features/recommendations/PersonScreen';
