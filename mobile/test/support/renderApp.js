import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import App from '../../App';
import { flushPromises } from './timers';

const WINDOW_METRICS = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

// React Query notifies through a timer by default, which would fire outside act().
notifyManager.setScheduler(queueMicrotask);

/** Runs `action`, and waits for the database reads and renders that follow from it. */
export const runInAct = (action) =>
    act(async () => {
        await action();
        await flushPromises();
    });

export const renderApp = async (adapters) => {
    render(
        <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
            <App adapters={adapters} />
        </SafeAreaProvider>,
    );
    await runInAct(() => {});
};

/** Waits until the control is enabled. Of several matches, the last is the one in an open sheet. */
export const pressControl = async (name, role = 'button') => {
    const control = await waitFor(() =>
        screen.getAllByRole(role, { name, disabled: false }).at(-1),
    );
    await runInAct(() => {
        fireEvent.press(control);
    });
};

/** React Navigation gives a tab the role 'button' on iOS. */
export const openTab = (name) => pressControl(name, /^(tab|button)$/);

export const enterText = async (label, text) => {
    const input = await screen.findByLabelText(label);
    await runInAct(() => {
        fireEvent.changeText(input, text);
    });
};

export const pullToRefresh = () =>
    runInAct(() =>
        screen
            .UNSAFE_getAllByType(ScrollView)
            .findLast((view) => view.props.refreshControl)
            .props.refreshControl.props.onRefresh(),
    );

export const setDeviceState = (adapters, changes) =>
    runInAct(() => adapters.deviceStore.setState(changes));
