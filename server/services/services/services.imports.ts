import { subscriptionRules } from '../../storage/services/subscriptions-import';
import { keepRecentResults } from '../../storage/services/subscriptions.queries';
import type { ServiceType, SubscriptionState } from '../../storage/services/services.tables';
import { after, DAY } from '../../utils/durations';
import { boolean, identifier, money, oneOf, refined, text } from '../imports/cells';
import { allowanceField, connectionField, connectionKindField } from '../imports/common-fields';
import type { ImportKind } from '../imports/kind';
import { tableKind } from '../imports/table-kind';

const codeField = {
  type: refined(identifier(64), (code) => code.toUpperCase()),
  aliases: ['service code', 'product code', 'option code', 'sku', 'service', 'artikelnummer'],
};

const priceField = {
  type: money({ negative: false }),
  aliases: ['price', 'price per month', 'monthly fee', 'monatspreis', 'preis'],
};

const services = tableKind({
  name: 'services',
  scope: 'content',
  table: 'services',
  noun: ['service', 'services'],
  key: ['code'],
  fields: {
    code: codeField,
    kind: connectionKindField,
    name: { type: text(), aliases: ['service name', 'title', 'bezeichnung'] },
    description: { type: text(2000, { multiline: true }), aliases: ['details', 'beschreibung'] },
    monthlyPrice: priceField,
    // In a catalogue, "service type" or "allowance" may mean anything, so these two have no aliases.
    type: {
      type: oneOf<ServiceType>({ 'add-on': [], plan: ['tarif'], 'one-off': ['einmalig'] }),
      optional: true,
    },
    allowanceMb: { ...allowanceField, aliases: [] },
    onSale: { type: boolean, default: 'yes' },
  },
  refine(row) {
    // Not a `default`, with which a file that lacks the column would turn every plan into an add-on.
    row.type ??= 'add-on';
    return undefined;
  },
  notices: [
    { what: 'price', columns: ['monthly_price'] },
    { what: 'name, kind or description', columns: ['name', 'kind', 'description'] },
    { what: 'between on and off sale', columns: ['on_sale'] },
  ],
});

const subscriptions = tableKind({
  ...subscriptionRules,
  name: 'subscriptions',
  scope: 'customers',
  table: 'subscriptions',
  noun: ['subscription', 'subscriptions'],
  key: ['number', 'code'],
  fields: {
    number: connectionField,
    code: {
      ...codeField,
      references: {
        table: 'services',
        column: 'code',
        as: 'service_id',
        unknown: 'is not in the catalogue. Import the services first',
      },
    },
    state: {
      type: oneOf<SubscriptionState>({
        active: ['aktiv'],
        pending: ['ordered', 'beauftragt'],
        ended: ['available', 'inactive', 'cancelled', 'canceled', 'failed', 'inaktiv', 'beendet'],
      }),
      default: 'active',
      aliases: ['status'],
    },
    monthlyPrice: { ...priceField, optional: true },
  },
  async match(trx, { absent, options, staging, notes, context }) {
    // Being listed means active, also for a service that the customer once ended.
    absent.delete('state');
    absent.delete('monthly_price');
    const since = after(context.now(), -DAY);
    const kept = await keepRecentResults(trx, staging.table('subscriptions'), since, options.replace);
    if (kept > 0) notes.push(`Started or ended in the app within a day, and left that way: ${kept}.`);
  },
});

export const servicesImports: ImportKind[] = [services, subscriptions];
