export const startChatTasks = () => () => {};

export const syncChatInBackground = async () => {};
