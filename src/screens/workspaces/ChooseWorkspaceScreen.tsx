import type { ReactNode } from 'react';
import { AccountLayout } from '@/components/account/AccountLayout';
import { AccountRow } from '@/components/account/AccountRow';
import { ListGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { WorkspaceChooser } from '@/components/workspaces/WorkspaceChooser';
import { useI18n } from '@/context/I18nContext';
import { useVisibleWorkspaces } from '@/hooks/useSession';

/** The first screen of a signed-in user who has no open workspace. */
export function ChooseWorkspaceScreen(): ReactNode {
  const { t } = useI18n();
  const hasWorkspaces = Boolean(useVisibleWorkspaces().data?.length);
  return (
    <AccountLayout
      title={t(hasWorkspaces ? 'workspaces.chooser.title' : 'workspaces.chooser.firstTitle')}
      explanation={t('workspaces.chooser.explanation')}
    >
      <WorkspaceChooser />
      <Section title={t('account.title')}>
        <ListGroup>
          <AccountRow />
        </ListGroup>
      </Section>
    </AccountLayout>
  );
}
