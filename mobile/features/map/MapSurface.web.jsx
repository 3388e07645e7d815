export { BundledMap as MapSurface } from './BundledMap';
