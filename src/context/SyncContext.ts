import type { StoreApi } from 'zustand';
import type { SyncActivity } from '@/domain/sync/syncStatus';
import { createRequiredContext } from './createRequiredContext';

export interface SyncControls {
  activity: StoreApi<SyncActivity>;
  requestSync: () => Promise<void>;
}

export const [SyncContext, useSyncControls] = createRequiredContext<SyncControls>('SyncContext');
