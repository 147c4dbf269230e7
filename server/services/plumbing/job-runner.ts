import { setTimeout as sleep } from 'node:timers/promises';
import { fromKysely, PgBoss, type JobResult } from 'pg-boss';
import type { Logger } from 'pino';
import type { Engine } from '../../storage/engine';
import { untilCalm } from '../../storage/strain';
import { DAY, SECOND } from '../../utils/durations';
import type { Context, Job, JobQueue } from './context';

const BATCH_SIZE = 25;
/** Started all at once, a batch takes the thread and the whole pool, and customers' requests wait behind it. */
const STAGGER_MS = 5;
/** A job whose process was killed is handed on once its heartbeat has been missing this long. */
const HEARTBEAT_SECONDS = 30;
const STOP_TIMEOUT_MS = 10 * SECOND;

export interface JobRunner extends JobQueue {
  /** Starts the schedules, and takes jobs from the queues. */
  work(context: Context): Promise<void>;
  stop(): Promise<void>;
}

export async function openJobRunner(engine: Engine, jobs: readonly Job[], log: Logger): Promise<JobRunner> {
  const boss = new PgBoss({
    ...engine.bossOptions,
    superviseIntervalSeconds: 15,
    monitorIntervalSeconds: 15,
  });
  boss.on('error', (err) => log.error({ err }, 'job queue failed'));
  await boss.start();
  for (const { name, cron, retry, timeoutSeconds } of jobs) {
    const options = {
      expireInSeconds: timeoutSeconds ?? 15 * 60,
      heartbeatSeconds: HEARTBEAT_SECONDS,
      deleteAfterSeconds: DAY / SECOND,
      retryLimit: retry?.limit ?? 0,
      ...(retry && {
        retryBackoff: true,
        retryDelay: retry.delaySeconds,
        retryDelayMax: retry.maxDelaySeconds,
      }),
    };
    await boss.createQueue(name, { ...options, policy: cron ? 'exclusive' : 'standard' });
    // A queue made by an earlier release keeps that release's options until told otherwise.
    await boss.updateQueue(name, options);
  }

  async function attempt(context: Context, job: Job, id: string, data: object | null): Promise<JobResult> {
    try {
      if (!job.isUrgent) await untilCalm(engine);
      await job.run(context, data ?? {});
      return { id, status: 'completed' };
    } catch (err) {
      log.warn({ err, job: job.name, jobId: id }, 'job failed');
      return { id, status: 'failed' };
    }
  }

  return {
    async enqueue(db, job, data, startAfter) {
      await boss.send(job.name, data, { db: fromKysely(db), ...(startAfter && { startAfter }) });
    },
    async work(context) {
      for (const job of jobs) {
        if (job.cron) await boss.schedule(job.name, job.cron, {}, { tz: context.operator.timeZone });
        const pace = job.cron
          ? { pollingIntervalSeconds: 15 }
          : { pollingIntervalSeconds: 1, batchSize: BATCH_SIZE, burstWhenBatchFull: true };
        await boss.work(
          job.name,
          { ...pace, perJobResults: true },
          (batch: { id: string; data: object | null }[]) =>
            Promise.all(
              batch.map(async ({ id, data }, index) => {
                await sleep(index * STAGGER_MS);
                return attempt(context, job, id, data);
              }),
            ),
        );
      }
    },
    stop: () => boss.stop({ timeout: STOP_TIMEOUT_MS }),
  };
}
