import type { ConnectionKind } from '../../../src/shared/contract/common';
import { LIMITS } from '../../../src/shared/limits';
import { normaliseUsername } from '../../utils/username';
import { number, identifier, lineNumber, oneOf, refined } from './cells';
import type { CellType } from './cells/cell-type';
import type { StoredField } from './fields';

// Fields that the files of several kinds share.

export const usernameField = {
  type: refined(identifier(LIMITS.username.max), normaliseUsername),
  aliases: [
    'user',
    'login',
    'login name',
    'benutzername',
    'customer id',
    'customer number',
    'account',
    'account number',
    'kundennummer',
  ],
} as const satisfies StoredField;

/** A `username` that is stored as `account_id`. */
export const customerField = {
  ...usernameField,
  aliases: [...usernameField.aliases, 'customer'],
  references: {
    table: 'accounts',
    column: 'username',
    as: 'account_id',
    unknown: 'is not a customer. Import the customers first',
    erasedAs: 'username',
  },
} as const satisfies StoredField;

export const numberField = {
  type: lineNumber,
  aliases: [
    'connection',
    'connection number',
    'msisdn',
    'phone number',
    'line number',
    'phone',
    'line',
    'rufnummer',
    'nummer',
  ],
} as const satisfies StoredField;

/** A `number` that is stored as `connection_id`. */
export const connectionField = {
  ...numberField,
  references: {
    table: 'connections',
    column: 'number',
    as: 'connection_id',
    unknown: 'is not a connection. Import the connections first',
    erasedAs: 'number',
  },
} as const satisfies StoredField;

export const connectionKindField = {
  type: oneOf<ConnectionKind>({
    fixed: ['landline', 'fixed line', 'telephony', 'festnetz'],
    mobile: ['cell', 'cellular', 'mobil', 'mobilfunk'],
    internet: ['broadband', 'dsl', 'fibre', 'fiber'],
    tv: ['television', 'iptv', 'fernsehen'],
  }),
  aliases: ['type', 'connection type', 'art', 'typ'],
} as const satisfies StoredField;

const UNLIMITED = /^(unlimited|unbegrenzt|flat(rate)?|∞|[-−]1)$/i;
export const megabytes = number({ min: -1e12, max: 1e12, unit: 'MB' });
const allowance: CellType<number | null> = {
  ...megabytes,
  parse: (cell, context) => (UNLIMITED.test(String(cell)) ? null : megabytes.parse(cell, context)),
};

export const allowanceField = {
  type: allowance,
  optional: true,
  aliases: ['allowance', 'limit mb', 'quota mb', 'volumen mb'],
} as const;
