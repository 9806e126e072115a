import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { joinNonEmpty } from '@/domain/text';
import type { UnplannedVisit, WeekProposal } from '@/domain/week/proposal';

interface Props {
  proposal: WeekProposal;
  onPressVisit: (visit: UnplannedVisit) => void;
}

/** The visits that are in no proposed route, each with the reason. */
export function UnplannedSection({ proposal, onPressVisit }: Props): ReactNode {
  const { t } = useI18n();
  const { unplannedVisits, omittedCount } = proposal;
  if (unplannedVisits.length + omittedCount === 0) {
    return null;
  }
  return (
    <Section title={t('visits.unplanned.title')}>
      {unplannedVisits.length > 0 && (
        <ListGroup>
          {unplannedVisits.map((visit, index) => (
            <ListRow
              key={index}
              title={visit.stop.name}
              subtitle={joinNonEmpty([
                visit.date ? t('routes.stop.appointment') : visit.stop.contact.address?.city,
                t(`visits.unplanned.reasons.${visit.reason}`),
              ])}
              leading={<Avatar name={visit.stop.name} size={32} />}
              hasChevron
              onPress={() => onPressVisit(visit)}
            />
          ))}
        </ListGroup>
      )}
      {omittedCount > 0 && (
        <Text variant="secondary" color="textMuted">
          {t('visits.unplanned.omitted', { count: omittedCount })}
        </Text>
      )}
    </Section>
  );
}
