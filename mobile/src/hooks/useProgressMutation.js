import { useState } from 'react';

import { useServiceMutation } from './useService';

/** Runs `service(context, onProgress)` on `startMutation()`. `percent` is its integer progress. */
export const useProgressMutation = (service, options) => {
    const [percent, setPercent] = useState(0);
    const mutation = useServiceMutation(service, { errorNamespace: 'settings', ...options });
    const startMutation = () => {
        setPercent(0);
        mutation.mutate((fraction) => setPercent(Math.floor(100 * fraction)));
    };
    return { ...mutation, percent, startMutation };
};
