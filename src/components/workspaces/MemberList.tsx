import { type ReactNode, useState } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { useI18n } from '@/context/I18nContext';
import { useTheme } from '@/context/ThemeContext';
import type { Member } from '@/domain/workspaces/workspace';
import { useMembers } from '@/hooks/useMembers';
import { useTransferOwnership } from '@/hooks/useWorkspaceManagement';
import { RemoveMemberSheet } from './RemoveMemberSheet';
import { RequestMenu } from './RequestRow';

export function MemberList(): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const query = useMembers();
  return (
    <Section title={t('workspaces.members.title')}>
      <QueryView query={query}>
        {(members) => (
          <ListGroup>
            {members.map((member) => (
              <ListRow
                key={member.userId}
                leading={<Avatar name={member.name} />}
                title={member.name}
                subtitle={member.email}
                value={
                  member.role === 'owner' && (
                    <Pill label={t('workspaces.members.owner')} color={colors.primary} />
                  )
                }
                trailing={member.role !== 'owner' && <MemberMenu member={member} />}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </Section>
  );
}

function MemberMenu({ member }: { member: Member }): ReactNode {
  const { t } = useI18n();
  const transferOwnership = useTransferOwnership(member);
  const [isRemoving, setIsRemoving] = useState(false);
  return (
    <>
      <RequestMenu
        name={member.name}
        isPending={transferOwnership.isPending}
        items={[
          {
            label: t('workspaces.transfer.action'),
            icon: 'key-outline',
            onPress: () => transferOwnership.mutate(),
          },
          {
            label: t('workspaces.members.remove'),
            icon: 'person-remove-outline',
            isDestructive: true,
            onPress: () => setIsRemoving(true),
          },
        ]}
      />
      {isRemoving && <RemoveMemberSheet member={member} onClose={() => setIsRemoving(false)} />}
    </>
  );
}
