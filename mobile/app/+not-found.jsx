export { MissingScreen as default } from '#mobile/features/shell/Fallbacks';
