import { lazy } from 'react';

// Leaflet is fetched when the first map opens.
export const LeafletView = lazy(() => import('./LeafletMap'));
