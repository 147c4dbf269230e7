import type { BillDetail } from '../../../src/shared/contract/bills';
import type { Language, List, PageQuery } from '../../../src/shared/contract/common';
import type { CustomerLine, CustomerSummary } from '../../../src/shared/contract/customers';
import { MAX_PAGE_SIZE } from '../../../src/shared/limits';
import { selectHouseholdSessions } from '../../storage/customers/sessions.queries';
import { findSecondFactor } from '../../storage/sign-in/second-factors.queries';
import { readCustomerDetails, requireAccount } from '../accounts/corrections';
import { readHousehold } from '../accounts/household';
import { listBills, readBill } from '../bills/bills';
import { listConnections } from '../connections/connections';
import { readBalance } from '../ledger/balance';
import type { Context } from '../plumbing/context';
import { listReports } from '../reports/answering';
import { listServices } from '../services/services';
import type { Staff } from '../staff/staff';
import { readAccountStatus } from '../status/reach';
import { readVerification } from './verifications';

const MOST_SESSIONS = 20;
const MOST_CONVERSATIONS = 5;

async function readLatestBill(
  context: Context,
  accountId: number,
  language: Language,
): Promise<BillDetail | undefined> {
  const [latest] = (await listBills(context, accountId, { limit: 1 })).items;
  return latest && readBill(context, accountId, Number(latest.id), language);
}

/** Each part comes from the function that serves the customer's own app, so the two cannot disagree. */
export async function readSummary(
  context: Context,
  staff: Staff,
  typed: string,
  language: Language,
): Promise<CustomerSummary> {
  const { id: accountId, username } = await requireAccount(context, typed);
  const [details, factor, verification, balances, latestBill, outages, conversations, household, sessions] =
    await Promise.all([
      readCustomerDetails(context, username),
      findSecondFactor(context.db, accountId),
      readVerification(context, staff, accountId),
      readBalance(context, accountId),
      readLatestBill(context, accountId, language),
      readAccountStatus(context, accountId),
      listReports(context, staff, { username, limit: MOST_CONVERSATIONS }),
      readHousehold(context, accountId),
      selectHouseholdSessions(context.db, accountId, context.now(), MOST_SESSIONS),
    ]);
  return {
    details,
    hasSecondStep: Boolean(factor?.enabledAt),
    verification,
    balances: balances.items,
    latestBill,
    outages: outages.items.filter(({ resolvedAt }) => !resolvedAt),
    conversations,
    household: household.people,
    devices: sessions.map(({ id, person, name, lastSeenAt }) => ({
      id: String(id),
      person,
      name: name ?? undefined,
      lastSeenAt: lastSeenAt.toISOString(),
    })),
  };
}

export async function listLines(
  context: Context,
  accountId: number,
  page: PageQuery,
): Promise<List<CustomerLine>> {
  const { items, next } = await listConnections(context, { accountId }, page);
  const lines: CustomerLine[] = [];
  for (const connection of items) {
    const scope = { accountId, onlyConnectionId: Number(connection.id) };
    const line: CustomerLine = { ...connection, services: [] };
    let cursor: string | undefined;
    do {
      const services = await listServices(context, scope, { cursor, limit: MAX_PAGE_SIZE });
      line.services.push(...services.items.filter(({ state }) => state !== 'available'));
      cursor = services.next;
    } while (cursor);
    lines.push(line);
  }
  return { items: lines, next };
}
