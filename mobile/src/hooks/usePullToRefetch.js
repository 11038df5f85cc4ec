import { useServiceMutation } from './useService';

/** Returns the props of `Screen` that make pull to refresh refetch `queries`. */
export const usePullToRefetch = (...queries) => {
    const { mutate, isPending } = useServiceMutation(() =>
        Promise.all(queries.map((query) => query.refetch())),
    );
    return { isRefreshing: isPending, onRefresh: () => mutate() };
};
