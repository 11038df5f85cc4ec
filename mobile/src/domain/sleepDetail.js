export const SLEEP_STAGES = ['awake', 'rem', 'light', 'deep'];
