import { memo, type ReactNode } from 'react';
import { StagePill } from '@/components/stages/StagePill';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { CheckMark } from '@/components/ui/CheckMark';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatContactName, getSecondaryName } from '@/domain/contacts/names';
import { joinNonEmpty } from '@/domain/text';
import type { ContactSummary } from '@/services/database/repositories/contactList';

interface Props {
  contact: ContactSummary;
  isSelected?: boolean;
  /** Set it to true or false to show a checkbox. */
  isChecked?: boolean;
  onPress: (contact: ContactSummary) => void;
  onLongPress?: (contact: ContactSummary) => void;
}

export const ContactCard = memo(function ContactCard({
  contact,
  isSelected,
  isChecked,
  onPress,
  onLongPress,
}: Props): ReactNode {
  const name = formatContactName(contact);
  const description = joinNonEmpty([getSecondaryName(contact), contact.address?.city]);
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
          <Text variant="bodyStrong" numberOfLines={1}>
            {name}
          </Text>
          {description !== '' && (
            <Text variant="secondary" color="textMuted" numberOfLines={1}>
              {description}
            </Text>
          )}
        </Column>
        <StagePill stageId={contact.stageId} />
      </Row>
    </Card>
  );
});
