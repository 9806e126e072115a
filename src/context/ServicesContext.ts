import type { Adapters } from '@/services/device/adapters';
import type { Services } from '@/services/services';
import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');

export function useAdapters(): Adapters {
  return useServices().adapters;
}
