import { useState } from 'react';

import { useServiceMutation } from './useService';

/** Runs `service(context, onProgress)` on `start()`, and tracks its progress in whole percent. */
export const useProgressMutation = (service, options) => {
    const [percent, setPercent] = useState(0);
    const mutation = useServiceMutation(service, { errorNamespace: 'settings', ...options });
    const start = () => {
        setPercent(0);
        mutation.mutate((fraction) => setPercent(Math.floor(100 * fraction)));
    };
    return { ...mutation, percent, start };
};
