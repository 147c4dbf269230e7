import { describe, expect, it } from 'vitest';
import { followSchedule, nextNotificationId, planReminder, withoutEnded } from './reminders';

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
  it('moves a reminder with its programme, under the same notification id', () => {
    const moved = { ...reminder, fireAt: at('21:15'), programme: film('21:30') };
    expect(followSchedule([reminder], ['1'], [film('21:30')], at('12:00'))).toEqual({
      reminders: [moved],
      changes: [{ kind: 'moved', reminder: moved }],
    });
  });

  it('rings again when the programme is put back after the reminder rang', () => {
    expect(followSchedule([reminder], ['1'], [film('21:30')], at('21:05')).reminders).toMatchObject([
      { fireAt: at('21:15') },
    ]);
  });

  it('reports a dropped programme, also when its id now names another', () => {
    for (const found of [[], [film('21:00', 'Other')]]) {
      expect(followSchedule([reminder], ['1'], found, at('12:00'))).toEqual({
        reminders: [],
        changes: [{ kind: 'dropped', reminder }],
      });
    }
  });

  it('says nothing of a programme that stayed, or was not asked about', () => {
    const same = { reminders: [reminder], changes: [] };
    expect(followSchedule([reminder], ['1'], [film('21:00')], at('12:00'))).toEqual(same);
    expect(followSchedule([reminder], [], [], at('12:00'))).toEqual(same);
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
