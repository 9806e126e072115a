import { selectWorkspaceAfterSignIn } from './workspaceSelection';

const SOLO = { id: 'solo', isSolo: true };
const NORTH = { id: 'north', isSolo: false };
const WEST = { id: 'west', isSolo: false };

test('reopens the previous workspace', () => {
  expect(selectWorkspaceAfterSignIn([NORTH, WEST], 'west')).toBe('west');
});

test('opens the first shared workspace when the previous one is not visible', () => {
  expect(selectWorkspaceAfterSignIn([SOLO, NORTH, WEST], 'south')).toBe('north');
});

test('lets a user choose who comes from a solo workspace', () => {
  expect(selectWorkspaceAfterSignIn([SOLO, NORTH], 'solo')).toBeNull();
});

test('lets a user choose who has no shared workspace', () => {
  expect(selectWorkspaceAfterSignIn([SOLO], null)).toBeNull();
});
