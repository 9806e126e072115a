import { useInspector } from '@/context/InspectorContext';
import type { LinkedRecord } from '@/domain/activities/activity';

export function useOpenLinkedRecord(): (record: LinkedRecord) => void {
  const inspector = useInspector();
  return ({ entity, id }) =>
    entity === 'deal'
      ? inspector.openPanel('Deal', { dealId: id })
      : inspector.openPanel('Contact', { contactId: id });
}
