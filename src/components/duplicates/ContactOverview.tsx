import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatAddress } from '@/domain/contacts/address';
import type { ContactDetails } from '@/domain/contacts/contact';
import { formatContactName, getSecondaryName } from '@/domain/contacts/names';

/** Every detail of a contact in compact form, for comparing it with another. */
export function ContactOverview({ contact }: { contact: ContactDetails }): ReactNode {
  const name = formatContactName(contact);
  const lines = compact([
    getSecondaryName(contact),
    contact.address && formatAddress(contact.address),
    ...contact.phones,
    ...contact.emails,
  ]);
  return (
    <Row gap={12} align={lines.length > 1 ? 'flex-start' : 'center'}>
      <Avatar name={name} />
      <Column fill gap={2}>
        <Text variant="bodyStrong">{name}</Text>
        {lines.map((line, index) => (
          <Text key={index} variant="secondary" color="textMuted">
            {line}
          </Text>
        ))}
      </Column>
    </Row>
  );
}
