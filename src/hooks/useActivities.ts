import type { UseQueryResult } from '@tanstack/react-query';
import type { Activity, ActivitySummary } from '@/domain/activities/activity';
import type { FollowUp } from '@/domain/activities/followUps';
import {
  type ActivityUpdate,
  createActivity,
  deleteActivity,
  type NewActivity,
  restoreActivity,
  updateActivity,
} from '@/services/database/repositories/activities';
import {
  type ActivityScope,
  listOpenFollowUps,
  listTimeline,
} from '@/services/database/repositories/activityList';
import { type StoreMutation, useStoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';

/** The tables that an `ActivitySummary` is read from. */
export const ACTIVITY_TOPICS = ['activity', 'contact', 'deal'] as const;

const activityQueryKeys = {
  timeline: (scope: ActivityScope, limit: number) => ['activities', 'timeline', scope, limit],
  openFollowUps: (scope: ActivityScope) => ['activities', 'openFollowUps', scope],
};

export function useTimeline(
  scope: ActivityScope,
  limit: number,
): UseQueryResult<ActivitySummary[]> {
  return useStoreQuery({
    queryKey: activityQueryKeys.timeline(scope, limit),
    topics: ACTIVITY_TOPICS,
    queryFn: (store) => listTimeline(store, scope, limit),
    keepsPreviousData: true,
  });
}

export function useOpenFollowUps(scope: ActivityScope): UseQueryResult<FollowUp[]> {
  return useStoreQuery({
    queryKey: activityQueryKeys.openFollowUps(scope),
    topics: ACTIVITY_TOPICS,
    queryFn: (store) => listOpenFollowUps(store, scope),
  });
}

export function useCreateActivity(): StoreMutation<NewActivity, Activity> {
  return useStoreMutation(createActivity);
}

export function useUpdateActivity(): StoreMutation<ActivityUpdate> {
  return useStoreMutation(updateActivity);
}

export function useDeleteActivity(): StoreMutation<string> {
  return useStoreMutation(deleteActivity);
}

export function useRestoreActivity(): StoreMutation<string> {
  return useStoreMutation(restoreActivity);
}
