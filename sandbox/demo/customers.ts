import { importRecords } from '../../server/cli/import-client';
import { hashSecret } from '../../server/services/sign-in/password-hash';
import { DEMO_CUSTOMERS, DEMO_PASSWORD } from './people';
import type { Seed } from './seed';

export const seedCustomers: Seed = async ({ admin }) => {
  const passwordHash = await hashSecret(DEMO_PASSWORD);
  await importRecords(
    admin,
    'customers',
    DEMO_CUSTOMERS.map(({ username, name, address }) => ({
      ...address,
      username,
      name,
      email: `${username}@example.test`,
      passwordHash,
    })),
  );
  await importRecords(
    admin,
    'connections',
    DEMO_CUSTOMERS.flatMap(({ username, connections }) => connections.map((line) => ({ username, ...line }))),
  );
};
