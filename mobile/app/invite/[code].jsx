export { InvitationScreen as default } from '../../features/circle/InvitationScreen';
