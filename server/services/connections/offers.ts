import { fold } from '../../../src/utils/fold';
import { partMonthCharge } from '../../../src/utils/service-price';
import type { ConnectionRow } from '../../storage/connections/connections.queries';
import type { Db } from '../../storage/database';
import { selectPlansAndPacks, type CatalogueRow } from '../../storage/services/services.queries';
import type { Context } from '../plumbing/context';
import { operatorDay } from '../services/quote';

export interface Offers {
  /** Of the present plan: as imported, or else as in the catalogue. */
  price: number | undefined;
  /** The present plan, if the catalogue has it. */
  present: CatalogueRow | undefined;
  packs: CatalogueRow[];
  /** None unless the present price is known, since the difference could not be shown. */
  plans: (CatalogueRow & { difference: number; partMonth: number })[];
}

/** What the operator offers for this connection today. */
export async function offersFor(context: Context, db: Db, connection: ConnectionRow): Promise<Offers> {
  const { dataPacks, planChange } = context.operator.features;
  const catalogue = await selectPlansAndPacks(db, connection.kind);
  const isPresent = ({ type, name, code }: CatalogueRow): boolean =>
    type === 'plan' && [name, code].some((text) => fold(text) === fold(connection.plan));
  const present = catalogue.find(isPresent);
  const price = connection.monthlyPrice ?? present?.monthlyPrice;
  const onSale = (type: CatalogueRow['type']): CatalogueRow[] =>
    catalogue.filter((item) => item.type === type && item.onSale && !isPresent(item));
  const today = operatorDay(context, context.now());
  return {
    price,
    present,
    packs: dataPacks ? onSale('one-off') : [],
    plans:
      planChange && price !== undefined
        ? onSale('plan').map((plan) => ({
            ...plan,
            difference: plan.monthlyPrice - price,
            partMonth: partMonthCharge(plan.monthlyPrice, today) - partMonthCharge(price, today),
          }))
        : [],
  };
}
