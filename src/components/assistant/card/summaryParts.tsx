import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import type { Command, Intent } from '@/domain/assistant/command';
import type { CardRecords } from '@/domain/assistant/conversation';
import type { ContactName } from '@/domain/contacts/contact';
import { formatContactName, formatCustomerName, getSecondaryName } from '@/domain/contacts/names';
import type { Deal } from '@/domain/deals/deal';
import { joinNonEmpty } from '@/domain/text';

export interface SummaryProps<Name extends Intent = Intent> {
  command: Command<Name>;
  records: CardRecords;
}

type OptionalText = string | null | undefined;

export function Caption({ text }: { text: OptionalText }): ReactNode {
  return text ? (
    <Text variant="secondary" color="textMuted">
      {text}
    </Text>
  ) : null;
}

export function ValueRow({ icon, text }: { icon: IconName; text: OptionalText }): ReactNode {
  return text ? (
    <Row gap={10}>
      <Icon name={icon} size={18} color="textMuted" />
      <Text fill>{text}</Text>
    </Row>
  ) : null;
}

export function Heading({
  title,
  subtitle,
}: {
  title: string;
  subtitle?: OptionalText;
}): ReactNode {
  return (
    <Column gap={2}>
      <Text variant="title">{title}</Text>
      <Caption text={subtitle} />
    </Column>
  );
}

interface RecordHeadingProps {
  contact: ContactName | undefined;
  deal?: Pick<Deal, 'title' | 'value' | 'currency'> | null;
}

export function RecordHeading({ contact, deal }: RecordHeadingProps): ReactNode {
  const { formatMoney } = useI18n();
  if (!contact) {
    return null;
  }
  return deal ? (
    <Heading
      title={deal.title}
      subtitle={joinNonEmpty([formatCustomerName(contact), formatMoney(deal.value, deal.currency)])}
    />
  ) : (
    <Heading title={formatContactName(contact)} subtitle={getSecondaryName(contact)} />
  );
}
