import type { IconName } from '@/components/ui/Icon';
import type { ActivityType } from '@/domain/activities/activity';

export const ACTIVITY_ICONS: Record<ActivityType, IconName> = {
  call: 'call-outline',
  meeting: 'people-outline',
  visit: 'walk-outline',
  email: 'mail-outline',
  note: 'document-text-outline',
};
