import { inject, Pipe, type PipeTransform } from '@angular/core';
import { Translator } from '../../../shared/i18n/translator';

/** By Mollie's id: those that the texts name, and those that are brands. Any other shows its id. */
const NAMED_METHODS = ['creditcard', 'banktransfer', 'directdebit'];
const METHOD_BRANDS: Partial<Record<string, string>> = {
  applepay: 'Apple Pay',
  bancontact: 'Bancontact',
  eps: 'EPS',
  ideal: 'iDEAL',
  klarna: 'Klarna',
  paypal: 'PayPal',
  przelewy24: 'Przelewy24',
  twint: 'TWINT',
};

@Pipe({ name: 'paymentMethod', pure: false })
export class PaymentMethodPipe implements PipeTransform {
  private readonly translator = inject(Translator);

  transform(method: string): string {
    return NAMED_METHODS.includes(method)
      ? this.translator.t(`bills.method.${method}`)
      : (METHOD_BRANDS[method] ?? method);
  }
}
