export const startNoticeTasks = () => () => {};
