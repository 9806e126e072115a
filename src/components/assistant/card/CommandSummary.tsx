import type { ReactNode } from 'react';
import { ActivitySummary, NewContactSummary, TagSummary } from './contactSummaries';
import { DealChangeSummary, NewDealSummary } from './dealSummaries';
import { FilterSummary, RouteSummary } from './mapSummaries';
import type { SummaryProps } from './summaryParts';

/** Shows exactly what Confirm will change. */
export function CommandSummary({ command, records }: SummaryProps): ReactNode {
  switch (command.intent) {
    case 'logActivity':
    case 'addFollowUp':
      return <ActivitySummary command={command} records={records} />;
    case 'moveDeal':
    case 'closeDeal':
      return <DealChangeSummary command={command} records={records} />;
    case 'createDeal':
      return <NewDealSummary command={command} records={records} />;
    case 'createContact':
      return <NewContactSummary contact={command} />;
    case 'addTag':
      return <TagSummary command={command} records={records} />;
    case 'planRoute':
      return <RouteSummary command={command} records={records} />;
    case 'filterMap':
      return <FilterSummary filter={command} />;
  }
}
