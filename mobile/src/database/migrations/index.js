import { PROFILE_AND_RING } from './001_profileAndRing';
import { TRAINING } from './002_training';
import { MEALS } from './003_meals';
import { CHAT } from './004_chat';
import { SHARING } from './005_sharing';
import { WEIGHT } from './006_weight';
import { TRAINER_PROGRAMMES } from './007_trainerProgrammes';

/** Append only: a migration's position is its schema version, and a released one never changes. */
export const MIGRATIONS = [
    PROFILE_AND_RING,
    TRAINING,
    MEALS,
    CHAT,
    SHARING,
    WEIGHT,
    TRAINER_PROGRAMMES,
];
