// docs/privacy.md describes the file. A change to these tables needs a new FORMAT_VERSION, and
// files of every earlier version must still restore.

import { insertHeartSamples } from '../../database/heartSamples';
import { mergeProfileRows } from '../../database/profile';
import { mergeSleepRecordRows } from '../../database/sleep';
import { upsertStepBuckets } from '../../database/stepBuckets';

export const FORMAT_NAME = 'ringside-export';
export const FORMAT_VERSION = 1;
export const MAX_FILE_MEGABYTES = 256;
export const MAX_LINE_BYTES = 4 * 1024 * 1024;

/**
 * Parents come before their children. On a conflict the phone's row stays, unless `mergeRows`
 * decides. Tables with large rows have a small `pageSize`, which bounds a line's length.
 */
export const EXPORTED_TABLES = [
    { table: 'profile', mergeRows: mergeProfileRows },
    { table: 'weight_entries' },
    { table: 'settings', pageSize: 100 },
    { table: 'sync_gaps' },
    { table: 'heart_samples', pageSize: 2000, mergeRows: insertHeartSamples },
    { table: 'step_buckets', mergeRows: upsertStepBuckets },
    { table: 'sleep_records', pageSize: 100, mergeRows: mergeSleepRecordRows },
    { table: 'enrollments', pageSize: 10 },
    { table: 'workout_logs' },
    { table: 'workout_sets' },
    { table: 'workout_draft' },
    { table: 'meal_plans' },
    { table: 'planned_meals', pageSize: 100 },
    { table: 'food_entries' },
    { table: 'shopping_ticks' },
    { table: 'trainer_programmes', pageSize: 5 },
    // A new phone loads messages from the server, and must not send an old queue again.
    { table: 'messages', pageSize: 20, isExportOnly: true },
    { table: 'outbox_messages', pageSize: 20, isExportOnly: true },
];
