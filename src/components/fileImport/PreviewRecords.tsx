import type { ReactNode } from 'react';
import { DealStatusPill } from '@/components/deals/DealStatusPill';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { formatAddress } from '@/domain/contacts/address';
import { formatContactName, getSecondaryName } from '@/domain/contacts/names';
import { countRecords, type ImportPreview } from '@/domain/fileImport/importPreview';
import type { ImportedContact } from '@/domain/fileImport/records/readContact';
import type { ImportedDeal } from '@/domain/fileImport/records/readDeal';
import { joinNonEmpty } from '@/domain/text';
import { useContact } from '@/hooks/useContacts';
import { useLayout } from '@/hooks/useLayout';

/** The first records, as they will be stored. */
export function PreviewRecords({ preview }: { preview: ImportPreview }): ReactNode {
  const { t } = useI18n();
  const visibleCount = useLayout().isPhone ? 3 : 5;
  const recordCount = countRecords(preview);
  if (recordCount === 0) {
    return null;
  }
  return (
    <Section title={t('fileImport.preview.records')}>
      <ListGroup>
        {preview.contacts.slice(0, visibleCount).map((contact, index) => (
          <ContactRow key={index} contact={contact} />
        ))}
        {preview.deals.slice(0, visibleCount).map((deal, index) => (
          <DealRow key={index} deal={deal} />
        ))}
        {recordCount > visibleCount && (
          <Text variant="secondaryStrong" color="textMuted" align="center" style={{ padding: 12 }}>
            {t('fileImport.preview.moreRecords', { count: recordCount - visibleCount })}
          </Text>
        )}
      </ListGroup>
      <Text variant="secondary" color="textMuted">
        {t('fileImport.preview.duplicateNote')}
      </Text>
    </Section>
  );
}

function ContactRow({ contact }: { contact: ImportedContact }): ReactNode {
  const name = formatContactName(contact);
  const channels = joinNonEmpty([contact.phones[0], contact.emails[0]]);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={joinNonEmpty([name, getSecondaryName(contact)])}
      subtitle={joinNonEmpty([contact.address && formatAddress(contact.address), channels], '\n')}
    />
  );
}

function DealRow({ deal }: { deal: ImportedDeal }): ReactNode {
  const { formatDate, formatMoney } = useI18n();
  const contact = useContact(deal.contactId || null).data ?? deal.contact;
  return (
    <ListRow
      title={deal.title}
      subtitle={joinNonEmpty([
        formatMoney(deal.value, deal.currency),
        formatContactName(contact),
        deal.expectedClose && formatDate(deal.expectedClose),
      ])}
      value={<DealStatusPill deal={deal} />}
    />
  );
}
