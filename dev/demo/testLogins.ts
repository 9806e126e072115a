/** The accounts that the dev server seeds. */
export const DEMO_OWNER = { name: 'Maya', email: 'maya@pinroute.test' };
export const TEST_LOGINS = [
  DEMO_OWNER,
  { name: 'Luis', email: 'luis@pinroute.test' },
  { name: 'Priya', email: 'priya@pinroute.test' },
];
export const DEMO_PASSWORD = 'pinroute-demo';
export const DEMO_WORKSPACE_ID = '00000000-0000-4000-8000-000000000100';
