/** Tests and the dev panel act as the system, by calling `runTask` and `abortTask`. */
export const createBackgroundTasksStandIn = () => {
    let task = null;
    return {
        registerTask: (newTask) => {
            task = newTask;
        },
        runTask: () => task.runTask(),
        abortTask: () => task.abortTask(),
    };
};
