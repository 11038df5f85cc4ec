/** `name` is the key of the texts and of the recovery points, `field` that of a daily summary. */
export const HEART_METRICS = [
    {
        name: 'hrv',
        field: 'hrvMs',
        unitKey: 'common.units.ms',
        color: 'info',
        isHigherBetter: true,
    },
    {
        name: 'restingHr',
        field: 'restingHr',
        unitKey: 'common.units.bpm',
        color: 'heart',
        isHigherBetter: false,
    },
];
