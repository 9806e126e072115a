import type { StoreApi } from 'zustand';
import { createRequiredContext } from './createRequiredContext';
import type { SyncActivity } from '@/domain/sync/syncStatus';

export interface SyncControls {
  activity: StoreApi<SyncActivity>;
  requestSync: () => Promise<void>;
}

export const [SyncContext, useSyncControls] = createRequiredContext<SyncControls>('SyncContext');
