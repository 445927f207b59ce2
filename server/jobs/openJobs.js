import { fromKysely, PgBoss } from "pg-boss";

// A job whose worker has died is noticed within a heartbeat and a monitor pass, and runs again after its retry delay.
const MONITOR_SECONDS = 5;
const HEARTBEAT_REFRESH_SECONDS = 4;
const QUEUE_DEFAULTS = {
  heartbeatSeconds: 20,
  retryLimit: 500,
  retryDelay: 1,
  retryBackoff: true,
  retryDelayMax: 15,
  deleteAfterSeconds: 3600,
};
const STOP_TIMEOUT_MS = 10_000;

/** Every queue that the jobs need. A job with `giveUp` has a second one, which gets it when its retries run out. */
function queuesFor({ name, run, giveUp, cron, queue }) {
  if (!giveUp) return [{ name, run, cron, options: queue }];
  const deadLetter = `${name}-given-up`;
  return [
    { name: deadLetter, run: giveUp },
    { name, run, cron, options: { ...queue, deadLetter } },
  ];
}

/** Opens the queue. Any process may `send`; one that calls `work` also runs jobs, one of each kind at a time. */
export async function openJobs({ queueConnection }, jobList, log) {
  const boss = new PgBoss({
    ...queueConnection,
    useListenNotify: true,
    superviseIntervalSeconds: MONITOR_SECONDS,
    monitorIntervalSeconds: MONITOR_SECONDS,
    maintenanceIntervalSeconds: 600,
    registerInstance: false,
    openTelemetry: { enabled: false },
  });
  boss.on("error", (err) => log.warn({ err }, "the job queue met an error"));
  await boss.start();

  const queues = jobList.flatMap(queuesFor);
  for (const { name, options } of queues) {
    const { policy = "standard", ...changeable } = { ...QUEUE_DEFAULTS, notify: true, ...options };
    await boss.createQueue(name, { policy, ...changeable });
    await boss.updateQueue(name, changeable);
  }

  const stopping = new AbortController();

  async function workOn({ name, run, cron }, services) {
    const options = {
      includeMetadata: true,
      notifyPollingIntervalSeconds: 3,
      heartbeatRefreshSeconds: HEARTBEAT_REFRESH_SECONDS,
    };
    const workerId = await boss.work(name, options, async ([job]) => {
      const signal = AbortSignal.any([job.signal, stopping.signal]);
      try {
        await run(job.data, services, { id: job.sourceId ?? job.id, signal });
      } catch (err) {
        if (!signal.aborted) log.error({ err, job: name }, "a job failed");
        throw new Error(err.message);
      } finally {
        // Looks for the next job at once, where pg-boss would wait out its polling interval.
        boss.notifyWorker(workerId);
      }
    });
    if (cron) await boss.schedule(name, cron, {}, { missed: "once" });
  }

  return {
    /** Queues a job as part of `trx`, so that it exists only if the transaction commits. */
    send: (trx, name, data, options) => boss.send(name, data, { ...options, db: fromKysely(trx) }),

    async work(services) {
      for (const queue of queues) await workOn(queue, services);
    },

    async close() {
      const stopped = boss.stop({ timeout: STOP_TIMEOUT_MS });
      stopping.abort();
      await stopped;
    },
  };
}
