import { inject } from '@angular/core';
import { PaymentsStore } from '../../store/account/payments.store';

/** Follows up a payment after a deep link, a closed checkout, a resume or a cold start. */
export function startPayments(): void {
  inject(PaymentsStore).followReturns();
}
