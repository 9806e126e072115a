import type { Instant } from '../records';

export type InviteStatus = 'open' | 'expired' | 'undelivered';

const INVITE_LINK_PATTERN = /pinroute:\/\/invite\/([a-z0-9-]+)/i;

/** Returns the code of the first invite link in `text`. */
export function parseInviteLink(text: string): string | null {
  return INVITE_LINK_PATTERN.exec(text)?.[1] ?? null;
}

export function getInviteStatus(
  invite: { mailStatus: string; expiresAt: Instant },
  nowMs: number,
): InviteStatus {
  if (invite.mailStatus === 'failed') {
    return 'undelivered';
  }
  return Date.parse(invite.expiresAt) <= nowMs ? 'expired' : 'open';
}
