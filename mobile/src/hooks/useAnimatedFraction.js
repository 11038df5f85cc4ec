import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { ENTRY_ANIMATION_MS } from '../theme/tokens';

/** A shared value that grows from 0 to `fraction`. With reduced motion, Reanimated jumps there. */
export const useAnimatedFraction = (fraction) => {
    const animatedFraction = useSharedValue(0);
    useEffect(() => {
        animatedFraction.set(withTiming(fraction, { duration: ENTRY_ANIMATION_MS }));
    }, [animatedFraction, fraction]);
    return animatedFraction;
};
