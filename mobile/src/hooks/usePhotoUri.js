import { useAppContext } from './useAppContext';

/** Resolves a `photoUrl` of the API, which is null or relative to its base URL. */
export const usePhotoUri = (photoUrl) => {
    const { baseUrl } = useAppContext().adapters.server;
    return photoUrl && baseUrl + photoUrl;
};
