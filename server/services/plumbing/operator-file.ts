import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { z } from 'zod';
import { Operator } from '../../../src/shared/contract/operator';
import { packagePath } from '../../utils/package';
import { SetupError } from '../../utils/setup-error';
import { scheduleOf } from '../places/shop-hours';

export const EXAMPLE_OPERATOR_FILE: string = packagePath('operator.json');

/** The named file, else `operator.json` in the current folder, else the package's made-up operator. */
export function findOperatorFile(named: string | undefined): string {
  return resolve(named ?? (existsSync('operator.json') ? 'operator.json' : EXAMPLE_OPERATOR_FILE));
}

/** Validates the file, and gives `logo` as SVG markup and the Firebase files as absolute paths. */
export async function loadOperator(file: string): Promise<Operator> {
  const fromFile = (path: string | undefined): string | undefined => path && resolve(dirname(file), path);
  try {
    const operator = Operator.parse(JSON.parse(new TextDecoder().decode(await readFile(file))));
    const { logo, app } = operator;
    const svg = logo.includes('<svg') ? logo : await readFile(resolve(dirname(file), logo), 'utf8');
    if (!svg.includes('<svg')) throw new Error(`The logo ${logo} is not an SVG file.`);
    const { hours } = operator.support;
    if (hours !== undefined && !scheduleOf(hours, { country: operator.country, region: null }, new Date())) {
      throw new Error(
        'support.hours cannot be read. Write them as "Mo-Fr 08:00-20:00; Sa 09:00-16:00; PH off".',
      );
    }
    const firebase = { android: fromFile(app.firebase.android), ios: fromFile(app.firebase.ios) };
    return { ...operator, logo: svg, app: { ...app, firebase } };
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : (cause as Error).message;
    throw new SetupError(`Cannot use the operator file ${file}:\n${reason}`, { cause });
  }
}
