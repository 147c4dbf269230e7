import { importFile } from '../cli/import-client';
import type { TestServer } from './test-server';

type Row = Record<string, string | number>;

/** A new customer, with the billing system, the app and Mollie at hand. Bills go by short names, such as "R-1". */
export async function openAccount(server: TestServer) {
  const customer = await server.addCustomer();
  const { username, token } = customer;
  const { mollie } = server.sandbox;
  const numberOf = (bill: string | number) => `${bill}/${username}`;
  const get = async (path: string) => (await server.call('GET', `/v1${path}`, { token })).body;
  const post = async (path: string, body?: object) =>
    (await server.call('POST', `/v1${path}`, { token, body })).body;
  const balance = async () => (await get('/balance')).items[0];
  const listed = async (name: string) =>
    (await get('/bills?limit=200')).items.find(({ number }) => number === numberOf(name));

  function load(kind: string, rows: Row[], options = {}) {
    const columns = [...new Set(rows.flatMap(Object.keys))];
    const lines = rows.map((row) => columns.map((name) => `"${row[name] ?? ''}"`).join(','));
    return importFile(server.admin, kind, [columns.join(','), ...lines].join('\n'), options);
  }

  /** Opens a checkout for one bill, or for all that is due. */
  const start = async (name?: string) =>
    name
      ? post(`/bills/${(await listed(name)).id}/payments`)
      : post('/payments', { amount: (await balance()).due });

  return {
    ...{ customer, get, post, balance, listed, start, numberOf },
    detail: async (name: string) => get(`/bills/${(await listed(name)).id}`),
    /** One export. A row is a bill's line, for October unless it says otherwise. */
    export(rows: Row[], options = {}) {
      const usual = {
        username,
        period: '2026-10',
        dueDate: '2026-11-20',
        currency: 'EUR',
        description: 'Fibre 300',
      };
      return load(
        'bills',
        rows.map((row) => ({ ...usual, ...row, bill: numberOf(row.bill) })),
        options,
      );
    },
    importPayments(rows: Row[]) {
      const date = server.clock.now().toISOString().slice(0, 10);
      return load(
        'payments',
        rows.map((row) => ({
          username,
          currency: 'EUR',
          date,
          ...row,
          ...(row.bill && { bill: numberOf(row.bill) }),
        })),
      );
    },
    /** Gives Mollie's id. */
    async pay(name?: string): Promise<string> {
      const { providerPaymentId } = await start(name);
      await mollie.setStatus(providerPaymentId, 'paid');
      return providerPaymentId;
    },
    refund: (id: string, amount: string, key?: string) =>
      server.call('POST', `/admin/v1/payments/${id}/refunds`, {
        token: server.admin.token,
        body: { amount, reason: 'Goodwill' },
        headers: key ? { 'idempotency-key': key } : {},
      }),
    /** Due and credit, as numbers. */
    async owes() {
      const { due, credit } = await balance();
      return { due: Number(due), credit: Number(credit) };
    },
    async reviews() {
      const all = await server.admin.all<{ username: string; billId: string; reason: string }>(
        '/bill-reviews',
      );
      return all.filter((review) => review.username === username);
    },
  };
}
