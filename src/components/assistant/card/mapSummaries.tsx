import type { ReactNode } from 'react';
import { formatValueRange } from '@/components/filters/formatValueRange';
import { StagePill } from '@/components/stages/StagePill';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { formatCustomerName } from '@/domain/contacts/names';
import { countActiveCriteria, type RecordFilter } from '@/domain/filters/recordFilter';
import { joinNonEmpty } from '@/domain/text';
import { useTags } from '@/hooks/useTags';
import { Caption, Heading, type SummaryProps, ValueRow } from './summaryParts';

export function RouteSummary({ command, records }: SummaryProps<'planRoute'>): ReactNode {
  const { t, formatLongDate, formatTime } = useI18n();
  const { contacts, visitRoute } = records;
  return (
    <>
      {command.date && <Heading title={formatLongDate(command.date)} />}
      {contacts.map((contact) => (
        <ValueRow
          key={contact.id}
          icon="location-outline"
          text={joinNonEmpty([formatCustomerName(contact), contact.address?.city])}
        />
      ))}
      {visitRoute?.visits.map(({ id, at, contact }) => (
        <ValueRow
          key={id}
          icon="location-outline"
          text={joinNonEmpty([formatTime(new Date(at)), formatCustomerName(contact)])}
        />
      ))}
      {visitRoute?.extendsRoute && visitRoute.visits.length > 0 && (
        <Caption text={t('assistant.card.existingRoute')} />
      )}
    </>
  );
}

export function FilterSummary({ filter }: { filter: RecordFilter }): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const { stageIds, tagIds, valueRange, ownerIds, hasOpenFollowUp } = filter;
  const tags = useTags().data?.filter(({ id }) => tagIds.includes(id));
  if (countActiveCriteria(filter) === 0) {
    return <Heading title={t('map.filters.clear')} />;
  }
  return (
    <>
      {stageIds.length + tagIds.length > 0 && (
        <Row wrap>
          {stageIds.map((id) => (
            <StagePill key={id} stageId={id} />
          ))}
          {tags?.map(({ id, name, color }) => (
            <Pill key={id} variant="badge" label={name} color={color} />
          ))}
        </Row>
      )}
      <ValueRow icon="cash-outline" text={valueRange && formatValueRange(valueRange, i18n)} />
      {ownerIds.length > 0 && (
        <ValueRow icon="person-outline" text={t('assistant.card.ownRecords')} />
      )}
      {hasOpenFollowUp && <ValueRow icon="alarm-outline" text={t('map.filters.openFollowUp')} />}
      <Caption text={t('assistant.card.replacesFilters')} />
    </>
  );
}
