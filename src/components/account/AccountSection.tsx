import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useI18n } from '@/context/I18nContext';
import { useSession } from '@/hooks/useSession';
import { AccountRow } from './AccountRow';
import { ExpiredSessionBanner } from './ConnectionBanner';

export function AccountSection(): ReactNode {
  const { t } = useI18n();
  const { isExpired } = useSession();
  return (
    <Section title={t('account.title')}>
      {isExpired && <ExpiredSessionBanner />}
      <ListGroup>
        <AccountRow />
      </ListGroup>
    </Section>
  );
}
