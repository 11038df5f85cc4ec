export const crashReporter = { recordError: (error) => console.error(error.name) };
