import { useCallback, useEffect, useState } from 'react';

import { SECOND_MS } from '../utils/dates';

/** Returns the remaining seconds and a function that restarts the countdown. */
export const useCountdown = (initialSeconds) => {
    const [countdown, setCountdown] = useState({ totalSeconds: initialSeconds });
    const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);

    useEffect(() => {
        // Counting from the end time stays correct when timers pause in the background.
        const endTime = Date.now() + countdown.totalSeconds * SECOND_MS;
        const timer = setInterval(
            () => setRemainingSeconds(Math.max(0, Math.round((endTime - Date.now()) / SECOND_MS))),
            SECOND_MS,
        );
        return () => clearInterval(timer);
    }, [countdown]);

    const restartCountdown = useCallback((totalSeconds) => {
        setCountdown({ totalSeconds });
        setRemainingSeconds(totalSeconds);
    }, []);

    return [remainingSeconds, restartCountdown];
};
