export const createCrashReporterStandIn = () => {
    const errors = [];
    return { errors, recordError: (error) => errors.push(error) };
};
