import { loadConnections, refreshConnections } from '../services/chat/connections';
import { computeSum } from '../utils/math';
import { useServiceQuery } from './useService';

/**
 * The cached connections, latest activity first. While the cache is empty and the server has not
 * answered, `data` is undefined and either `isPending` or `error` is set.
 */
export const useConnections = () => {
    const cacheQuery = useServiceQuery(['connections'], loadConnections);
    // Live events keep the cache current. Invalidating this query refills an emptied cache.
    const syncQuery = useServiceQuery(['chatSync'], refreshConnections, { staleTime: Infinity });
    const isKnown =
        cacheQuery.data?.length > 0 || syncQuery.isSuccess || syncQuery.data?.length === 0;
    const data = isKnown ? cacheQuery.data : undefined;
    const error = data ? null : (cacheQuery.error ?? syncQuery.error);
    return {
        data,
        error,
        isError: error !== null,
        isPending: !data && !error,
        refetch: () => Promise.all([cacheQuery.refetch(), syncQuery.refetch()]),
    };
};

export const useUnreadCount = () =>
    computeSum((useConnections().data ?? []).map(({ unreadCount }) => unreadCount));
