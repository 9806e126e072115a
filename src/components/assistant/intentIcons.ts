import type { IconName } from '@/components/ui/Icon';
import type { Intent } from '@/domain/assistant/command';

export const INTENT_ICONS: Record<Intent, IconName> = {
  logActivity: 'call-outline',
  planRoute: 'navigate-outline',
  filterMap: 'funnel-outline',
  moveDeal: 'arrow-forward',
  addFollowUp: 'alarm-outline',
  addTag: 'pricetag-outline',
  createContact: 'person-add-outline',
  createDeal: 'briefcase-outline',
  closeDeal: 'trophy-outline',
};
