/** One run goes at a time, and all who ask meanwhile share the next. The work must not reject. */
export function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  let latest = Promise.resolve();
  let isOneWaiting = false;

  function run(): Promise<void> {
    isOneWaiting = false;
    return work();
  }

  return () => {
    if (!isOneWaiting) latest = latest.then(run);
    isOneWaiting = true;
    return latest;
  };
}
