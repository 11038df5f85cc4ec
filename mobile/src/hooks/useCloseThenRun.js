import { useRef } from 'react';

/** Defers an action until a sheet is hidden. Pass the returned `onHidden` to `BottomSheet`. */
export const useCloseThenRun = (onClose) => {
    const pendingAction = useRef(null);
    return {
        closeThenRun: (action) => {
            pendingAction.current = action;
            onClose();
        },
        onHidden: () => {
            const action = pendingAction.current;
            pendingAction.current = null;
            action?.();
        },
    };
};
