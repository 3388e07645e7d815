export { CircleScreen as default } from '../../features/circle/CircleScreen';
