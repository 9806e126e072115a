import type { Map as LeafletMap } from 'leaflet';
import { createRequiredContext } from '@/context/createRequiredContext';

export const [LeafletContext, useLeafletMap] = createRequiredContext<LeafletMap>('LeafletContext');
