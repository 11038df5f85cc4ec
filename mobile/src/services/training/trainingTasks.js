export const startTrainingTasks = () => () => {};
