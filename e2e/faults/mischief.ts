import { setTimeout as sleep } from 'node:timers/promises';
import type { Sandbox } from '../../sandbox/sandbox';
import type { Fault } from '../../sandbox/stand-ins/mollie';
import type { WebhookFate } from '../../sandbox/stand-ins/mollie/webhooks';
import { usualResult } from '../../sandbox/stand-ins/provisioning';
import { diceFor } from './dice';

/** Longer than the server waits for the operator's webhook. */
const HANG_MS = 16_000;

/** Makes the stand-ins misbehave. Without `hangs`, nothing has to wait for a timeout. */
export function startMischief({ mollie, backOffice, provisioning }: Sandbox, seed: number, hangs: boolean) {
  const struck: Record<string, number> = {};
  function faults<T>(subject: string, ...cards: [count: number, name: string, fault: T][]) {
    const usable = cards.filter(([, name]) => hangs || !name.includes('hang'));
    const draw = diceFor(seed, subject).deck(...usable.map(([count, ...card]) => [count, card] as const));
    return (): T => {
      const [name, fault] = draw();
      if (name) struck[`${subject}: ${name}`] = (struck[`${subject}: ${name}`] ?? 0) + 1;
      return fault;
    };
  }

  const create = faults<Fault | undefined>(
    'Mollie, creating',
    [14, '', undefined],
    [1, '429', { answer: 429 }],
    [1, '503', { answer: 503 }],
    [1, '500 after taking effect', { answer: 500, afterEffect: true }],
    [1, 'cut off after taking effect', { answer: 'reset', afterEffect: true }],
    [1, 'hang after taking effect', { answer: 'hang', afterEffect: true }],
    [1, 'late', { wait: 700 }],
  );
  const read = faults<Fault | undefined>(
    'Mollie, reading',
    [50, '', undefined],
    [1, '429', { answer: 429 }],
    [3, '500', { answer: 500 }],
    [1, 'hang', { answer: 'hang' }],
    [5, 'late and stale', { wait: 700 }],
  );
  mollie.fault = (operation) => (operation === 'create' || operation === 'refund' ? create() : read());
  mollie.webhooks.fate = faults<WebhookFate>(
    "Mollie's webhook",
    [5, '', 'deliver'],
    [2, 'dropped', 'drop'],
    [2, 'repeated', { times: 3 }],
    [1, 'overtaken', { delayMs: 1500, times: 2 }],
  );

  const answer = faults<() => number | undefined | Promise<undefined>>(
    'Back office',
    [36, '', () => undefined],
    [4, '500', () => 500],
    [2, '429', () => 429],
    [1, 'hang, then taken', () => sleep(HANG_MS, undefined, { ref: false })],
  );
  backOffice.refuse = () => answer()();
  const isLost = faults('Provisioning', [9, '', false], [1, 'result lost', true]);
  provisioning.decide = (order) => (isLost() ? undefined : usualResult(order));
  provisioning.delayMs = 200;

  return {
    struck,
    heal() {
      mollie.heal();
      backOffice.refuse = () => undefined;
      provisioning.decide = usualResult;
    },
  };
}
