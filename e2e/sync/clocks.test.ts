import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { createTeam, editContact, syncInOrder } from './support/team';

test.each([-millisecondsInDay, millisecondsInDay])(
  'stamps an edit with server time when the device clock is off by %d ms',
  async (clockSkewMs) => {
    const { member, contactId } = await createTeam();
    member.clockSkewMs = clockSkewMs;
    const syncStartTime = Date.now();
    await member.syncWorkspace();

    await editContact(member, contactId, { company: 'Harbor Tools' });

    const editTime = Date.parse((await member.readRecord('contact', contactId))!.updatedAt);
    expect(editTime).toBeGreaterThanOrEqual(syncStartTime);
    expect(editTime).toBeLessThanOrEqual(Date.now());
  },
);

test('replaces the value that an edit saw although the clock was set back', async () => {
  const { owner, member, contactId } = await createTeam({ company: 'Seen' });
  member.clockSkewMs = -millisecondsInDay;

  await editContact(member, contactId, { company: 'Replacement' });
  await syncInOrder(member, owner);

  expect(await owner.readRecord('contact', contactId)).toMatchObject({ company: 'Replacement' });
});

test('takes the clamped time of an edit that was stamped in the future', async () => {
  const { member, contactId } = await createTeam();
  member.clockSkewMs = millisecondsInHour;

  await editContact(member, contactId, { company: 'Harbor Tools' });
  await member.syncWorkspace();

  const { updatedAt } = (await member.readRecord('contact', contactId))!;
  expect(Date.parse(updatedAt)).toBeLessThanOrEqual(Date.now());
});
