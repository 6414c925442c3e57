import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

export interface BackgroundSync {
  /** For an entry's top level: the system may load the app for this alone, and draw nothing. */
  define(work: () => Promise<void>): void;
  /** Asks the system to run the work now and then. It chooses when. */
  enable(): Promise<void>;
}

const TASK = 'sync';
/** The shortest that Android allows. */
const INTERVAL_MINUTES = 15;

export const backgroundSync: BackgroundSync = {
  define: (work) =>
    defineTask(TASK, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    ),
  enable: () => registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }),
};
