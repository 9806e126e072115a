import { findRecord } from '@/services/database/recordReads';
import { setVisitInterval } from '@/services/database/repositories/contactVisits';
import { createTeam, syncInOrder } from './support/team';

test('a visit interval reaches a second member', async () => {
  const { owner, member, contactId } = await createTeam();
  await setVisitInterval(owner.store, { ids: [contactId], visitIntervalWeeks: 6 });

  await syncInOrder(owner, member);

  expect((await findRecord(member.store, 'contact', contactId))?.visitIntervalWeeks).toBe(6);
});
