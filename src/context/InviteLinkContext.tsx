import * as Linking from 'expo-linking';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { parseInviteLink } from '@/domain/workspaces/invites';
import { createRequiredContext } from './createRequiredContext';

interface InviteLinkState {
  /** The link that opened the app, until the user accepts or dismisses it. New for each tap. */
  inviteLink: { code: string } | null;
  clearInviteLink: () => void;
}

const [InviteLinkContext, useInviteLink] =
  createRequiredContext<InviteLinkState>('InviteLinkContext');

export { useInviteLink };

export function InviteLinkProvider({ children }: { children: ReactNode }): ReactNode {
  const [inviteLink, setInviteLink] = useState<InviteLinkState['inviteLink']>(null);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const code = url && parseInviteLink(url);
      if (code) {
        setInviteLink({ code });
      }
    }
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  const state = useMemo(
    () => ({ inviteLink, clearInviteLink: () => setInviteLink(null) }),
    [inviteLink],
  );
  return <InviteLinkContext value={state}>{children}</InviteLinkContext>;
}
