import { RingErrorCode } from '../ring/ringTransport';
import { getRingStore } from '../stores/ringStore';
import { combineSubscriptions, subscribeToForeground } from './appEvents';
import { syncRing } from './syncRing';

/** Subscribes only after a sync found Bluetooth off, because on iOS that can show a prompt. */
const subscribeToBluetoothReturn = (context, listener) => {
    let unsubscribeFromState = null;
    const unsubscribeFromStore = getRingStore(context).subscribe(({ syncErrorCode }) => {
        if (syncErrorCode === RingErrorCode.BLUETOOTH_OFF) {
            unsubscribeFromState ??= context.adapters.ringTransport.subscribeToState(
                (state) => state === 'on' && listener(),
            );
        }
    });
    return combineSubscriptions([unsubscribeFromStore, () => unsubscribeFromState?.()]);
};

export const startRingSyncTasks = (context) => {
    const startSync = () => syncRing(context);
    startSync();
    return combineSubscriptions([
        subscribeToForeground(context, startSync),
        subscribeToBluetoothReturn(context, startSync),
    ]);
};
