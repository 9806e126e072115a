import { memo, type ReactNode } from 'react';
import { StagePill } from '@/components/stages/StagePill';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { CheckMark } from '@/components/ui/CheckMark';
import { Icon } from '@/components/ui/Icon';
import { MAX_STATUS_PILL_WIDTH } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatAddress } from '@/domain/contacts/address';
import { formatContactName, getSecondaryName } from '@/domain/contacts/names';
import { joinNonEmpty } from '@/domain/text';
import { useLayout } from '@/hooks/useLayout';
import type { ContactSummary } from '@/services/database/repositories/contactList';

interface Props {
  contact: ContactSummary;
  isSelected?: boolean;
  /** Set it to true or false to show a checkbox. */
  isChecked?: boolean;
  /** For a wide list. Without it, the row names the city only. */
  hasAddressColumn?: boolean;
  onPress: (contact: ContactSummary) => void;
  onLongPress?: (contact: ContactSummary) => void;
}

export const ContactCard = memo(function ContactCard({
  contact,
  isSelected,
  isChecked,
  hasAddressColumn,
  onPress,
  onLongPress,
}: Props): ReactNode {
  const name = formatContactName(contact);
  const { hasLargeText } = useLayout();
  const { address } = contact;
  const description = joinNonEmpty([
    getSecondaryName(contact),
    hasAddressColumn ? null : address?.city,
  ]);
  const lineCount = hasLargeText ? 2 : 1;
  const stagePill = <StagePill stageId={contact.stageId} />;
  return (
    <Card
      isSelected={isSelected}
      isChecked={isChecked}
      onPress={() => onPress(contact)}
      onLongPress={onLongPress && (() => onLongPress(contact))}
    >
      <Row gap={12}>
        {isChecked !== undefined && <CheckMark isChecked={isChecked} />}
        <Avatar name={name} />
        <Column fill>
          <Row justify="space-between">
            <Text variant="bodyStrong" numberOfLines={lineCount} shrink>
              {name}
            </Text>
            {!hasAddressColumn && !hasLargeText && stagePill}
          </Row>
          {description !== '' && (
            <Text variant="secondary" color="textMuted" numberOfLines={lineCount}>
              {description}
            </Text>
          )}
          {hasLargeText && <Row>{stagePill}</Row>}
        </Column>
        {hasAddressColumn && (
          <>
            <Row gap={6} fill>
              {address && (
                <>
                  <Icon name="location-outline" size={16} color="textMuted" />
                  <Text variant="secondary" color="textMuted" numberOfLines={2} shrink>
                    {formatAddress(address)}
                  </Text>
                </>
              )}
            </Row>
            <Row justify="flex-end" style={{ width: MAX_STATUS_PILL_WIDTH }}>
              {stagePill}
            </Row>
          </>
        )}
      </Row>
    </Card>
  );
});
