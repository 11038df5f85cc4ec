import { useCallback } from 'react';

import { useAppContext } from './useAppContext';

/** @returns {(text: string, options?: {tone?: 'success' | 'error', onUndo?: () => void}) => void} */
export const useToast = () => {
    const { toastStore } = useAppContext();
    return useCallback(
        (text, options) => toastStore.setState({ toast: { text, ...options } }),
        [toastStore],
    );
};
