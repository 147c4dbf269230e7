import { describe, expect, it } from 'vitest';
import { followSchedule, isPending, nextNotificationId, planReminder, withoutEnded } from './reminders';

const at = (time: string) => Date.parse(`2030-03-10T${time}Z`);
const film = (start: string, title = 'Film') => ({
  id: '1',
  channelId: 'one',
  title,
  start: new Date(at(start)).toISOString(),
  end: new Date(at(start) + 3_600_000).toISOString(),
  isSport: false,
});
const reminder = {
  programmeId: '1',
  fireAt: at('20:45'),
  localNotificationId: 7,
  programme: film('21:00'),
  channelName: 'One',
};

describe('planReminder', () => {
  it('rings 15 minutes before the start, unless that moment has come', () => {
    expect(planReminder(at('21:00'), at('20:44:59'), [])).toEqual({ fireAt: at('20:45') });
    expect(planReminder(at('21:00'), at('20:45'), [])).toEqual({ refused: 'too-late' });
  });

  it('refuses the 61st pending reminder, and does not count those that have rung', () => {
    const sixty = Array(60).fill(reminder);
    expect(planReminder(at('23:00'), at('20:00'), sixty.slice(1))).toEqual({ fireAt: at('22:45') });
    expect(planReminder(at('23:00'), at('20:00'), sixty)).toEqual({ refused: 'too-many' });
    expect(planReminder(at('23:00'), at('20:45'), sixty)).toEqual({ fireAt: at('22:45') });
  });
});

describe('followSchedule', () => {
  const follow = (held, found, time = '12:00', asked = ['1']) =>
    followSchedule([held], { asked, found, channelNames: new Map([['two', 'Two']]) }, at(time));
  const changed = (kind, to) => ({ reminders: [to], changes: [{ kind, reminder: to }] });
  const dropped = { ...reminder, dropped: true };

  it('moves a reminder with its programme, under the same notification id', () => {
    const moved = { ...reminder, fireAt: at('21:15'), programme: film('21:30') };
    expect(follow(reminder, [film('21:30')])).toEqual(changed('moved', moved));
  });

  it('rings again when the programme is put back after the reminder rang', () => {
    expect(follow(reminder, [film('21:30')], '21:05').reminders).toMatchObject([{ fireAt: at('21:15') }]);
  });

  it('rings at once, and once only, for a programme moved to within 15 minutes', () => {
    const [soon] = follow(reminder, [film('20:10')], '20:00').reminders;
    expect(soon.fireAt).toBe(at('20:00:05'));
    for (const time of ['20:00:01', '20:05'])
      expect(follow(soon, [film('20:10')], time)).toEqual({ reminders: [soon], changes: [] });
  });

  it('follows a programme to a sister channel, and says nothing of a label in its title', () => {
    const programme = { ...film('21:00'), channelId: 'two' };
    expect(follow(reminder, [programme])).toEqual(
      changed('moved-channel', { ...reminder, programme, channelName: 'Two' }),
    );
    expect(follow(reminder, [film('21:00', 'New: Film')]).changes).toEqual([]);
  });

  it('reports a dropped programme, also when its id now names another', () => {
    for (const found of [[], [film('21:00', 'Other')]])
      expect(follow(reminder, found)).toEqual(changed('dropped', dropped));
    const match = (subtitle) => ({ ...film('21:00'), subtitle });
    expect(follow({ ...reminder, programme: match('A v B') }, [match('C v D')]).changes).toMatchObject([
      { kind: 'dropped' },
    ]);
    expect(isPending(dropped, at('12:00'))).toBe(false);
  });

  it('reports a drop once, and brings the reminder back with its programme', () => {
    expect(follow(dropped, []).changes).toEqual([]);
    expect(follow(dropped, [film('21:00')])).toEqual(changed('back', reminder));
  });

  it('says nothing of a programme that stayed, or was not asked about', () => {
    const same = { reminders: [reminder], changes: [] };
    expect(follow(reminder, [film('21:00')])).toEqual(same);
    expect(follow(reminder, [], '12:00', [])).toEqual(same);
  });
});

it('forgets a reminder when its programme ends', () => {
  expect(withoutEnded([reminder], at('21:59'))).toEqual([reminder]);
  expect(withoutEnded([reminder], at('22:00'))).toEqual([]);
});

it('keeps notification ids within 32 bits', () => {
  expect([nextNotificationId([]), nextNotificationId([reminder])]).toEqual([1, 8]);
  expect(nextNotificationId([{ ...reminder, localNotificationId: 2 ** 31 - 1 }])).toBe(1);
});
