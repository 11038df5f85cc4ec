const STEPS_PER_ACTIVE_MINUTE = 100;

/** The ring logs no active minutes per hour. */
export const estimateActiveMinutes = (hourSteps) =>
    Math.min(60, Math.round(hourSteps / STEPS_PER_ACTIVE_MINUTE));
