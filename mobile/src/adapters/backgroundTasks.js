import BackgroundFetch from 'react-native-background-fetch';

const SCHEDULE = {
    // Minutes.
    minimumFetchInterval: 30,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
};

let task = null;

const handleEvent = ({ taskId, timeout }) =>
    (timeout ? task.abortTask() : task.runTask()).finally(() => BackgroundFetch.finish(taskId));

export const backgroundTasks = {
    /** The system calls `runTask` periodically, and `abortTask` when a run times out. */
    registerTask: ({ runTask, abortTask }) => {
        task = { runTask, abortTask };
        BackgroundFetch.registerHeadlessTask(handleEvent);
    },

    /** Must not be called in a headless launch: on Android it ends the running job. */
    scheduleTask: () => {
        // Rejects on iOS when Background App Refresh is off. The app then syncs when it opens.
        BackgroundFetch.configure(
            SCHEDULE,
            (taskId) => handleEvent({ taskId, timeout: false }),
            (taskId) => handleEvent({ taskId, timeout: true }),
        ).catch(() => {});
    },
};
