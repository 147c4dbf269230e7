import type { AccountState } from '../../../src/shared/contract/accounts';
import type { Language } from '../../../src/shared/contract/common';
import { LIMITS } from '../../../src/shared/limits';
import {
  changedAddresses,
  customerRules,
  withdrawImportedPasswords,
} from '../../storage/accounts/accounts-import';
import { alignHolders } from '../../storage/accounts/holders.queries';
import { recountDiscussionsOf } from '../../storage/forum/discussions.queries';
import { joinedName, languageNamed, plainPostcode } from '../../utils/personal-details';
import { boolean, day, email, identifier, money, oneOf, refined, text } from '../imports/cells';
import { connectionKindField, customerField, numberField, usernameField } from '../imports/common-fields';
import type { ImportKind } from '../imports/kind';
import { Invalid, RowProblem } from '../imports/problems';
import { tableKind } from '../imports/table-kind';
import { undrawable } from '../../utils/pdf-scripts';
import { emailChanged } from '../sign-in/security.notifications';

const UNPRINTABLE_NAME =
  'Some names are in a script that our PDF of a bill cannot print. The app shows them.';
const ARGON2ID = /^\$argon2id\$v=19\$((?:[mtp]=\d{1,7},?){3})\$[A-Za-z0-9+/]{11,}\$[A-Za-z0-9+/]{16,}$/;
/** Every sign-in pays what the hash asks for, so a file must not be able to ask for everything. */
const MAX_COST: Readonly<Record<string, number>> = { m: 262_144, t: 16, p: 16 };

const passwordHash = refined(text(500), (hash) => {
  const costs = new Map(
    ARGON2ID.exec(hash)?.[1]
      ?.split(',')
      .map((cost) => [cost[0], Number(cost.slice(2))]),
  );
  if (costs.size !== 3)
    return new Invalid('is not an Argon2id hash. Leave it empty, and the customer sets a password by e-mail');
  const isAffordable = Object.entries(MAX_COST).every(
    ([name, max]) => (costs.get(name) ?? 0) >= 1 && (costs.get(name) ?? 0) <= max,
  );
  return isAffordable ? hash : new Invalid('asks for over 256 MB, 16 passes or 16 lanes. Leave it empty');
});

const state = oneOf<AccountState>({
  active: ['aktiv', 'enabled', 'live', 'open', 'current'],
  suspended: ['gesperrt', 'blocked', 'barred', 'locked', 'on hold', 'ruhend'],
  closed: [
    'geschlossen',
    'beendet',
    'inactive',
    'inaktiv',
    'terminated',
    'ceased',
    'disconnected',
    'cancelled',
    'canceled',
  ],
});

const postcodeField = {
  type: refined(identifier(LIMITS.postcode.max), plainPostcode),
  optional: true,
  aliases: ['postal code', 'zip', 'zip code', 'plz', 'postleitzahl'],
} as const;
const cityField = {
  type: text(LIMITS.city.max),
  optional: true,
  aliases: ['town', 'ort', 'stadt', 'wohnort'],
} as const;
const part = { type: text(), optional: true, column: false } as const;

const customers = tableKind({
  name: 'customers',
  scope: 'customers',
  table: 'accounts',
  noun: ['customer', 'customers'],
  key: ['username'],
  fields: {
    username: usernameField,
    name: {
      type: text(LIMITS.name.max),
      optional: true,
      neededWithout: 'lastName',
      aliases: [
        'full name',
        'customer name',
        'display name',
        'kundenname',
        'company',
        'company name',
        'firma',
      ],
    },
    firstName: { ...part, aliases: ['given name', 'forename', 'vorname'] },
    lastName: { ...part, aliases: ['surname', 'family name', 'nachname', 'familienname'] },
    email: { type: email, optional: true, aliases: ['email address', 'mail', 'e-mail-adresse'] },
    language: { type: text(), optional: true, aliases: ['preferred language', 'locale', 'lang', 'sprache'] },
    state: {
      type: state,
      default: 'active',
      aliases: ['account state', 'account status', 'customer status', 'kundenstatus', 'status'],
    },
    address: {
      type: text(LIMITS.address.max),
      optional: true,
      aliases: [
        'street address',
        'street',
        'address line 1',
        'address 1',
        'straße',
        'straße und hausnummer',
        'adresse',
        'anschrift',
      ],
    },
    houseNumber: { ...part, aliases: ['hausnummer', 'hausnr'] },
    postcode: postcodeField,
    city: cityField,
    passwordHash: { type: passwordHash, optional: true, secret: true },
  },
  ...customerRules,
  refine(row, { absent, notes }) {
    row.name = joinedName(row);
    if (row.name === null) return new RowProblem('name', 'is empty. Fill it in');
    absent.delete('name');
    if (undrawable(row.name) && !notes.includes(UNPRINTABLE_NAME)) notes.push(UNPRINTABLE_NAME);
    if (row.address && row.houseNumber) row.address += ` ${row.houseNumber}`;
    // Billing systems know languages that the app does not, and those customers get the operator's.
    row.language &&= languageNamed(row.language) satisfies Language | null;
    return undefined;
  },
  async afterChange(trx, usernames, _context, { importId, isUndo }) {
    if (isUndo) await withdrawImportedPasswords(trx, importId);
    await alignHolders(trx, usernames);
  },
  tells: (rows, { now }) => [{ kind: emailChanged, causes: changedAddresses(rows, now()) }],
  afterUndo: recountDiscussionsOf,
});

const connections = tableKind({
  name: 'connections',
  scope: 'customers',
  table: 'connections',
  noun: ['connection', 'connections'],
  key: ['number'],
  fields: {
    username: customerField,
    number: numberField,
    kind: connectionKindField,
    plan: { type: text(), aliases: ['plan name', 'tariff', 'package', 'product', 'tarif'] },
    postcode: postcodeField,
    city: cityField,
    monthlyPrice: {
      type: money({ negative: false }),
      optional: true,
      aliases: ['price', 'monthly fee', 'monthly charge', 'grundgebühr', 'grundpreis', 'monatspreis'],
    },
    contractEnd: {
      type: day,
      optional: true,
      aliases: ['contract end date', 'contract ends', 'minimum term end', 'vertragsende', 'laufzeitende'],
    },
    discountEnd: { type: day, optional: true, aliases: ['discount ends', 'promotion end', 'rabattende'] },
    blocked: { type: boolean, optional: true, aliases: ['sim blocked', 'sim gesperrt'] },
    roaming: { type: boolean, optional: true, aliases: ['roaming allowed'] },
    spendingCap: {
      type: money({ negative: false }),
      optional: true,
      aliases: ['cap', 'spending limit', 'kostenlimit'],
    },
  },
  correctable: ['plan', 'monthly_price', 'blocked', 'roaming', 'spending_cap'],
  shared: ['blocked', 'roaming', 'spending_cap'],
  notices: [
    { what: 'owner', columns: ['account_id'] },
    { what: 'plan', columns: ['plan', 'kind'] },
    { what: 'price', columns: ['monthly_price'] },
    { what: 'contract end', columns: ['contract_end'] },
    { what: 'place', columns: ['postcode', 'city'] },
  ],
});

export const accountsImports: ImportKind[] = [customers, connections];
