export { MainTabs as default } from '#mobile/features/shell/MainTabs';
