import { loadTrainerProfile } from '../services/coaching/trainerProfile';
import { useServiceQuery } from './useService';
import { useSetting } from './useSettings';

/** The signed-in trainer's own profile. */
export const useTrainerProfile = () =>
    useServiceQuery(['trainerProfile'], loadTrainerProfile, {
        initialData: useSetting('trainerProfile'),
    });
