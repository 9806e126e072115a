import { getInviteStatus, parseInviteLink } from './invites';

test.each([
  ['pinroute://invite/7KQ2M-XW9TB', '7KQ2M-XW9TB'],
  ['PINROUTE://INVITE/7KQ2M-XW9TB/', '7KQ2M-XW9TB'],
  ['Open pinroute://invite/7KQ2M-XW9TB?source=mail', '7KQ2M-XW9TB'],
  ['pinroute://invite/', null],
  ['pinroute://expo-development-client/?url=invite', null],
])('parses %s as %s', (text, expected) => {
  expect(parseInviteLink(text)).toBe(expected);
});

test.each([
  ['sent', '2027-01-15T00:00:00.000Z', 'open'],
  ['pending', '2027-01-15T00:00:00.000Z', 'open'],
  ['sent', '2027-01-09T00:00:00.000Z', 'expired'],
  ['failed', '2027-01-15T00:00:00.000Z', 'undelivered'],
])('an invite with %s mail that expires at %s is %s', (mailStatus, expiresAt, expected) => {
  const nowMs = Date.parse('2027-01-10T00:00:00.000Z');

  expect(getInviteStatus({ mailStatus, expiresAt }, nowMs)).toBe(expected);
});
