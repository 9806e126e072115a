import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { createStyles } from '@/components/ui/createStyles';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { formatCustomerName } from '@/domain/contacts/names';
import type { LocalDate } from '@/domain/dates';
import { useMemberName } from '@/hooks/useMembers';
import type { DealSummary } from '@/services/database/repositories/dealSummaries';
import { FollowUpLabel } from './FollowUpLabel';

export interface BoardCardProps {
  deal: DealSummary;
  today: LocalDate;
}

export function BoardCardContent({ deal, today }: BoardCardProps): ReactNode {
  const { formatMoney, formatPercent } = useI18n();
  const styles = useStyles();
  const ownerName = useMemberName(deal.ownerId);
  return (
    <>
      <Text variant="bodyStrong" numberOfLines={3}>
        {deal.title}
      </Text>
      <Text variant="secondary" color="textMuted" numberOfLines={1}>
        {formatCustomerName(deal.contact)}
      </Text>
      <Row style={styles.valueRow}>
        <Text variant="title" fill style={styles.value}>
          {formatMoney(deal.value, deal.currency)}
        </Text>
        {deal.probabilityEdited && (
          <Text variant="secondary" color="textMuted">
            {formatPercent(deal.probability)}
          </Text>
        )}
      </Row>
      <Row style={styles.footer}>
        <FollowUpLabel deal={deal} today={today} />
        {ownerName !== null && <Avatar name={ownerName} size={26} />}
      </Row>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  valueRow: { marginVertical: 6 },
  value: { fontSize: 16 },
  footer: { minHeight: 32, paddingTop: 8, borderTopWidth: 1, borderTopColor: colors.border },
}));
