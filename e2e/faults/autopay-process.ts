import { startServer } from '../../server/server';
import { autopayJobs } from '../../server/services/autopay/autopay.jobs';
import { paymentsJobs } from '../../server/services/payments/payments.jobs';
import { findOperatorFile, loadOperator } from '../../server/services/plumbing/operator-file';
import { readSettings } from '../../server/services/plumbing/settings';

// A server whose clock its parent moves, and which runs the jobs about money when it is told to.

let aheadMs = Number(process.argv[2]);
const { url, context } = await startServer({
  settings: readSettings(process.env),
  operator: await loadOperator(findOperatorFile(undefined)),
  port: 0,
  clock: () => new Date(Date.now() + aheadMs),
});

process.on('disconnect', () => process.exit());
process.on('message', async (order: { aheadMs: number; work: boolean }) => {
  aheadMs = order.aheadMs;
  for (const job of order.work ? [...paymentsJobs, ...autopayJobs] : [])
    await job.run(context, {}).catch((err) => context.log.warn({ err }, 'job failed'));
  process.send!('done');
});
process.send!(url);
