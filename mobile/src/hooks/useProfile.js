import { getProfile } from '../database/profile';
import { useServiceQuery } from './useService';

/** `data` is null when the member has no profile, as after deleting local data. */
export const useProfile = () =>
    useServiceQuery(['profile'], ({ database }) => getProfile(database));
