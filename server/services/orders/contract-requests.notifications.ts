import type { ContractRequest } from '../../../src/shared/contract/contract-requests';
import type { Formats } from '../../utils/formats';
import { CONTRACT_TEXTS } from '../../utils/texts/contract.texts';
import { ORDER_DONE_TEXTS, ORDER_FAILED_TEXTS, ORDER_TEXTS } from '../../utils/texts/order.texts';
import type { Text } from '../../utils/texts/text';
import type { NotificationKind } from '../notifications/kind';

function sentences(request: ContractRequest, formats: Formats): (Text | undefined)[] {
  const { id, action, state, displayNumber: number, newAddress: to, wantedOn, effectiveOn, reason } = request;
  const received = CONTRACT_TEXTS.received(id, formats.timestamp(request.receivedAt));
  if (state === 'pending') {
    return [
      to
        ? CONTRACT_TEXTS.move(number, `${to.address}, ${to.postcode} ${to.city}`)
        : CONTRACT_TEXTS.cancel(number),
      wantedOn ? CONTRACT_TEXTS.wantedOn(formats.day(wantedOn)) : CONTRACT_TEXTS.earliest,
      received,
    ];
  }
  return [
    (state === 'done' ? ORDER_DONE_TEXTS : ORDER_FAILED_TEXTS)[action]('', number),
    effectiveOn ? CONTRACT_TEXTS.effectiveOn(formats.day(effectiveOn)) : undefined,
    reason ? { en: reason, de: reason } : undefined,
    received,
  ];
}

const TITLES = {
  pending: CONTRACT_TEXTS.receivedTitle,
  done: ORDER_TEXTS.finishedTitle,
  failed: ORDER_TEXTS.failedTitle,
};

export const contractRequestConfirmed: NotificationKind<ContractRequest> = {
  name: 'contract-request',
  subject: 'requests',
  audience: 'billing',
  alwaysMailed: true,
  title: ({ state }) => TITLES[state],
  body(request, formats) {
    const parts = sentences(request, formats).filter((part) => part !== undefined);
    return { en: parts.map(({ en }) => en).join(' '), de: parts.map(({ de }) => de).join(' ') };
  },
  path: () => '/account/contract',
};
