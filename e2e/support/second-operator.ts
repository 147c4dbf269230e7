import { join } from 'node:path';

/** Unlike the demo's in every way: a pale colour, Swiss francs, German first, and a name that needs escaping. */
export const SECOND_OPERATOR_FILE = join(import.meta.dirname, '../fixtures/second-operator/operator.json');
