import { expect, test } from 'vitest';
import { commitmentTo, drawTickets, faultsOfDraw } from './draw';

const tickets = ['AAAA', 'BBBB', 'CCCC', 'DDDD'];

test('every ticket wins about equally often', async () => {
  const wins = new Map();
  for (let seed = 0; seed < 2000; seed++) {
    const [winner] = (await drawTickets(String(seed), tickets, 1)).winningTickets;
    wins.set(winner, (wins.get(winner) ?? 0) + 1);
  }
  for (const ticket of tickets) expect(Math.abs(wins.get(ticket) - 500)).toBeLessThan(70);
});

test('the order of entry does not matter, however many there are', async () => {
  const many = Array.from({ length: 25_000 }, (_, index) => `T${index}`);
  expect(await drawTickets('seed', many.toReversed(), 3)).toEqual(await drawTickets('seed', many, 3));
});

test('a record shows a changed seed, ticket list or winner', async () => {
  const outcome = await drawTickets('seed', tickets, 2);
  const record = {
    contestId: 'c',
    drawnAt: '',
    seed: 'seed',
    commitment: commitmentTo('seed'),
    winnerCount: 2,
    tickets,
    ...outcome,
  };
  expect(await faultsOfDraw(record)).toEqual([]);
  expect((await faultsOfDraw({ ...record, seed: 'other' }))[0]).toContain('seed');
  expect((await faultsOfDraw({ ...record, tickets: tickets.slice(1) }))[0]).toContain('tickets');
  expect(
    (await faultsOfDraw({ ...record, winningTickets: outcome.winningTickets.toReversed() }))[0],
  ).toContain('winners');
});
