import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

export const createNetwork = (apiUrl) => {
    const isOnlineStore = createStore(() => true);
    // Without its own URL, NetInfo probes a Google host on iOS. Configuring drops all listeners.
    NetInfo.configure({ reachabilityUrl: `${apiUrl}/reachability` });
    // Null means unknown, not offline.
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        isOnlineStore.setState(isConnected !== false && isInternetReachable !== false),
    );
    return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
};
