const cleanups = [];

export const registerCleanup = (cleanup) => cleanups.push(cleanup);

export const runCleanups = async () => {
    for (const cleanup of cleanups.splice(0)) {
        await cleanup();
    }
};
