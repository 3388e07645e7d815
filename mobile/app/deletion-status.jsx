export { DeletionStatusScreen as default } from '../features/sign-in/DeletionStatusScreen';
