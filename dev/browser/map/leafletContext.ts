import { createRequiredContext } from '@/context/createRequiredContext';
import type { Map as LeafletMap } from 'leaflet';

export const [LeafletContext, useLeafletMap] = createRequiredContext<LeafletMap>('LeafletContext');
