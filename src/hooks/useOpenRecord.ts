import { useInspector } from '@/context/InspectorContext';
import type { RecordReference } from '@/domain/map/pins';

/** Opens a pin's deal or contact. Resolves to false when the user keeps editing a form. */
export function useOpenRecord(): (reference: RecordReference) => Promise<boolean> {
  const { openPanel } = useInspector();
  return ({ contactId, dealId }) =>
    dealId ? openPanel('Deal', { dealId }) : openPanel('Contact', { contactId });
}
