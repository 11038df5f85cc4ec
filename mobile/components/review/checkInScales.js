export const CHECK_IN_SCORES = [1, 2, 3, 4, 5];

export const CHECK_IN_SCALES = [
    { name: 'energy', icon: 'lightning-bolt', color: 'activity' },
    { name: 'soreness', icon: 'arm-flex', color: 'heart' },
];
