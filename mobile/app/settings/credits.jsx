export { CreditsScreen as default } from '../../features/settings/CreditsScreen';
