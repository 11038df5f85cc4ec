import { useMutation, useQuery } from '@tanstack/react-query';

import { reportError } from '../services/crashReports';
import { formatError } from '../utils/format';
import { useAppContext } from './useAppContext';
import { useToast } from './useToast';

/** Caches `loadData(context)`. The key's first item is the scope that services invalidate. */
export const useServiceQuery = (queryKey, loadData, options) => {
    const context = useAppContext();
    return useQuery({ queryKey, queryFn: () => loadData(context), ...options });
};

/**
 * Calls `service(context, variables)` on `mutate(variables)`. A failure shows as a toast, with
 * its text from `errorNamespace`, unless `showsErrorToast` is false.
 */
export const useServiceMutation = (
    service,
    { errorNamespace, showsErrorToast = true, onError, ...options } = {},
) => {
    const context = useAppContext();
    const showToast = useToast();
    return useMutation({
        mutationFn: (variables) => service(context, variables),
        onError: (error, variables) => {
            reportError(context, error);
            if (showsErrorToast) {
                showToast(formatError(error, errorNamespace), { tone: 'error' });
            }
            onError?.(error, variables);
        },
        ...options,
    });
};
