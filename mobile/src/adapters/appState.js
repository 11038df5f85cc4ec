import { AppState } from 'react-native';

export const appState = {
    // iOS reports 'inactive' under a system dialog, while the app is still on screen.
    isActive: () => AppState.currentState !== 'background',
    subscribe: (listener) => {
        let wasActive = appState.isActive();
        const subscription = AppState.addEventListener('change', () => {
            if (appState.isActive() !== wasActive) {
                wasActive = !wasActive;
                listener();
            }
        });
        return () => subscription.remove();
    },
};
