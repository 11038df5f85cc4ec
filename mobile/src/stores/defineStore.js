import { createStore } from 'zustand/vanilla';

/**
 * Returns `getStore(context)`, which gives each account context its own zustand store.
 * State therefore ends with the sign-in and never reaches the next account.
 */
export const defineStore = (initialState) => {
    const stores = new WeakMap();
    return (context) => {
        if (!stores.has(context)) {
            stores.set(
                context,
                createStore(() => initialState),
            );
        }
        return stores.get(context);
    };
};
