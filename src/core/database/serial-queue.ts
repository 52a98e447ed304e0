export type Enqueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each job after the previous one has settled. */
export function createSerialQueue(): Enqueue {
  let lastJob: Promise<unknown> = Promise.resolve();

  return (job) => {
    const result = lastJob.then(job, job);
    lastJob = result;
    return result;
  };
}
