import BackgroundFetch from 'react-native-background-fetch';

const INTERVAL_MINUTES = 30;

export const backgroundTasks = {
    /** The system calls `runTask` periodically, and `abortTask` when a run's time is used up. */
    registerTask: ({ runTask, abortTask }) => {
        const handleEvent = ({ taskId, timeout }) =>
            (timeout ? abortTask() : runTask()).finally(() => BackgroundFetch.finish(taskId));

        BackgroundFetch.registerHeadlessTask(handleEvent);
        // Rejects on iOS when Background App Refresh is off. The app then syncs when it opens.
        BackgroundFetch.configure(
            {
                minimumFetchInterval: INTERVAL_MINUTES,
                stopOnTerminate: false,
                startOnBoot: true,
                enableHeadless: true,
            },
            (taskId) => handleEvent({ taskId, timeout: false }),
            (taskId) => handleEvent({ taskId, timeout: true }),
        ).catch(() => {});
    },
};
