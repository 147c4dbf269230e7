import { expect, test, vi } from 'vitest';
import { startDemo } from './demo-server';
import { loadDemoContent } from './demo/content';

vi.mock('./demo/content');

test('the demo is ready only once its content is there', async () => {
  let meanwhile;
  vi.mocked(loadDemoContent).mockImplementation(async ({ url }) => {
    meanwhile = (await fetch(`${url}/readyz`)).status;
  });
  const demo = await startDemo({ port: 0 });
  const afterwards = (await fetch(`${demo.url}/readyz`).finally(demo.close)).status;
  expect([meanwhile, afterwards]).toEqual([503, 200]);
});
