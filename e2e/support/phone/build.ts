import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brandedFiles } from '../../../server/services/branding/branded-files';
import { packagePath, VERSION } from '../../../server/utils/package';
import type { Operator } from '../../../src/shared/contract/operator';

export const APP_DIR = packagePath('dist/app');

/** The files that `npm run native` would put on a phone, pointed at the test's server. */
export class PhoneBuild {
  private readonly branded = new Map<boolean, ReturnType<typeof brandedFiles>>();

  constructor(
    private readonly operator: Operator,
    readonly apiUrl: string,
  ) {}

  get urlScheme() {
    return this.operator.app.urlScheme;
  }

  get info() {
    const { name, app } = this.operator;
    return { name, id: app.id, build: String(app.buildNumber), version: VERSION };
  }

  async read(file: string, withFirebase: boolean) {
    if (!this.branded.has(withFirebase)) {
      const firebase = withFirebase ? { android: 'present', ios: 'present' } : {};
      const operator = { ...this.operator, app: { ...this.operator.app, firebase } };
      this.branded.set(withFirebase, brandedFiles(APP_DIR, operator, { apiUrl: this.apiUrl, native: true }));
    }
    const branded = await this.branded.get(withFirebase)!;
    return branded.get(file) ?? readFile(join(APP_DIR, file)).catch(() => undefined);
  }
}
