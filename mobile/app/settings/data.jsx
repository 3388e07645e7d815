export { YourDataScreen as default } from '../../features/settings/YourDataScreen';
