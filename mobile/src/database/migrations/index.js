import { PROFILE_AND_RING } from './001_profileAndRing';

/** Append only: a migration's position is its schema version, and a released one never changes. */
export const MIGRATIONS = [PROFILE_AND_RING];
