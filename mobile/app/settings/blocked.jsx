export { BlockedScreen as default } from '../../features/safety/BlockedScreen';
