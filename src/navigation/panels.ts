import type { ComponentProps } from 'react';
import { ActivityFormPanel } from '@/screens/activities/ActivityFormPanel';
import { ContactFormPanel } from '@/screens/contacts/ContactFormPanel';
import { ContactPanel } from '@/screens/contacts/ContactPanel';
import { DealFormPanel } from '@/screens/deals/DealFormPanel';
import { DealPanel } from '@/screens/deals/DealPanel';
import { WriteBackPanel } from '@/screens/deviceContacts/WriteBackPanel';
import { MergeContactsPanel } from '@/screens/duplicates/MergeContactsPanel';
import { FigureActivitiesPanel } from '@/screens/insights/FigureActivitiesPanel';
import { FigureDealsPanel } from '@/screens/insights/FigureDealsPanel';
import { NearbyPanel } from '@/screens/map/NearbyPanel';
import { PinListPanel } from '@/screens/map/PinListPanel';
import { UnplacedPanel } from '@/screens/map/UnplacedPanel';

/** On a phone these open as a bottom sheet over the map, and full screen elsewhere. */
const DETAIL_PANELS = {
  Contact: ContactPanel,
  Deal: DealPanel,
  FigureActivities: FigureActivitiesPanel,
  FigureDeals: FigureDealsPanel,
  Nearby: NearbyPanel,
  PinList: PinListPanel,
  Unplaced: UnplacedPanel,
};

/** On a phone these always open full screen. */
export const FORM_PANELS = {
  ActivityForm: ActivityFormPanel,
  ContactForm: ContactFormPanel,
  DealForm: DealFormPanel,
  MergeContacts: MergeContactsPanel,
  WriteBack: WriteBackPanel,
};

export const PANELS = { ...DETAIL_PANELS, ...FORM_PANELS };

export type PanelName = keyof typeof PANELS;
export type PanelProps<Name extends PanelName> = ComponentProps<(typeof PANELS)[Name]> & object;
