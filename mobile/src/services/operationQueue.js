import { defineStore } from '../stores/defineStore';

/**
 * Returns `enqueueOperation(context, operation)`, which runs `operation(context)` after the
 * account's earlier operations. A call joins the last one if that is the same function and has
 * not started, so a burst of events causes one more run.
 */
export const defineOperationQueue = () => {
    const getStore = defineStore({ lastResult: Promise.resolve(), pendingOperation: null });
    return (context, operation) => {
        const store = getStore(context);
        const { lastResult, pendingOperation } = store.getState();
        if (operation === pendingOperation) {
            return lastResult;
        }
        const startOperation = () => {
            if (store.getState().pendingOperation === operation) {
                store.setState({ pendingOperation: null });
            }
            return operation(context);
        };
        const result = lastResult.then(startOperation, startOperation);
        store.setState({ lastResult: result, pendingOperation: operation });
        return result;
    };
};
