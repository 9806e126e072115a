import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useI18n } from '@/context/I18nContext';
import { useInviteLink } from '@/context/InviteLinkContext';
import { useActiveWorkspace, useHasValidSession } from '@/hooks/useSession';
import { useIsSigningIn } from '@/hooks/useSignIn';
import { JoinWorkspaceSheet } from './WorkspaceSheets';

/** Offers to join the team of an opened invite link, after sign-in if necessary. */
export function InviteLinkPrompt(): ReactNode {
  const { inviteLink, clearInviteLink } = useInviteLink();
  const hasValidSession = useHasValidSession();
  const isSigningIn = useIsSigningIn();
  const isWorkspaceOpen = useActiveWorkspace() !== null;

  if (!inviteLink) {
    return null;
  }
  if (hasValidSession && !isSigningIn) {
    const { code } = inviteLink;
    return <JoinWorkspaceSheet key={code} code={code} onClose={clearInviteLink} />;
  }
  // Without a workspace, the sign-in screen is open already and mentions the invite.
  return isWorkspaceOpen && !hasValidSession && <SignInPrompt />;
}

function SignInPrompt(): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { inviteLink, clearInviteLink } = useInviteLink();
  const [acceptedLink, setAcceptedLink] = useState<typeof inviteLink>(null);

  function openSignIn(): void {
    setAcceptedLink(inviteLink);
    navigation.navigate('SignIn');
  }

  return (
    acceptedLink !== inviteLink && (
      <ConfirmDialog
        title={t('workspaces.join.action')}
        message={t('signIn.invitePending')}
        confirmLabel={t('common.continue')}
        onAnswer={(isConfirmed) => (isConfirmed ? openSignIn() : clearInviteLink())}
      />
    )
  );
}
