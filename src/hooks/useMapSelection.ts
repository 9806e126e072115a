import { useI18n } from '@/context/I18nContext';
import { useInspectedId } from '@/context/InspectorContext';
import { formatContactName, formatCustomerName } from '@/domain/contacts/names';
import { getCoordinates } from '@/domain/geo/coordinates';
import type { PinRecord } from '@/domain/map/pins';
import { findMostAdvancedDeal } from '@/domain/map/stageMix';
import type { Stage } from '@/domain/stages/stage';
import { joinNonEmpty } from '@/domain/text';
import { useContact } from './useContacts';
import { useContactDeals, useDeal } from './useDeals';

export interface MapSelection {
  record: PinRecord;
  /** The customer, and the value of the deal that gives the pin its color. */
  caption: string;
}

/** The pin of the contact or deal in the inspector, even if the layer or the filter excludes it. */
export function useMapSelection(stages: Stage[]): MapSelection | null {
  const { formatMoney } = useI18n();
  const inspectedContactId = useInspectedId('contactId');
  const inspectedDeal = useDeal(useInspectedId('dealId')).data;
  const contactId = inspectedDeal?.contactId ?? inspectedContactId;
  const contact = useContact(contactId).data;
  const contactDeals = useContactDeals(contactId).data;
  const coordinates = contact && getCoordinates(contact);
  if (!coordinates || !contactDeals) {
    return null;
  }

  const deal = inspectedDeal ?? findMostAdvancedDeal(contactDeals, stages);
  return {
    record: {
      ...coordinates,
      contactId: contact.id,
      dealId: inspectedDeal?.id ?? null,
      label: inspectedDeal?.title ?? formatContactName(contact),
      stageId: deal?.status === 'open' ? deal.stageId : null,
    },
    caption: joinNonEmpty([
      formatCustomerName(contact),
      deal && formatMoney(deal.value, deal.currency),
    ]),
  };
}
