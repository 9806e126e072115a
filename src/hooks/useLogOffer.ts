import type { ActivityFields } from '@/domain/activities/activity';
import { useWorkspacePreference } from './useWorkspacePreference';

/** A call or an e-mail that was started from the app and has not been logged. */
export interface LogOffer extends Pick<ActivityFields, 'contactId' | 'dealId' | 'at'> {
  type: 'call' | 'email';
}

/** The offer is persisted, because the system may terminate the app during a long call. */
export function useLogOffer(): [LogOffer | null, (offer: LogOffer | null) => void] {
  return useWorkspacePreference<LogOffer>('logOffer');
}
