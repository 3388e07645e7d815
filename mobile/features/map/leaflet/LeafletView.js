export { default as LeafletView } from './LeafletMap';
