import { screen } from '@testing-library/react-native';

import { pairRingAndStartSync } from '../../src/services/ringPairing';
import { FAKE_RING } from '../fakes/ringTransport';
import {
    createMemberContext,
    createPairedContext,
    createTrainerContext,
    restartApp,
} from '../support/context';
import { pressControl, renderApp, runInAct, setDeviceState } from '../support/renderApp';

const openReminders = async ({ adapters }) => {
    await renderApp(adapters);
    await runInAct(() =>
        adapters.notifications.pressNotification({ route: { name: 'Reminders' } }),
    );
    await screen.findByRole('heading', { name: 'Reminders' });
};

const returnFromSystemSettings = async ({ adapters }) => {
    await setDeviceState(adapters, { isAppActive: false });
    await setDeviceState(adapters, { isAppActive: true });
};

test('a notice that launches the app opens its screen above Today', async () => {
    const adapters = restartApp(await createPairedContext());
    adapters.notifications.pressNotification({ route: { name: 'Ring' } });

    await renderApp(adapters);

    expect(await screen.findByText(FAKE_RING.name)).toBeOnTheScreen();
    await pressControl('Back');
    expect(await screen.findByLabelText('Today')).toBeOnTheScreen();
});

test("a notice that launches the app waits for the trainer's navigator", async () => {
    const adapters = restartApp(await createTrainerContext());
    adapters.notifications.pressNotification({ route: { name: 'Reminders' } });

    await renderApp(adapters);

    expect(await screen.findByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
});

test('the permission is requested after the first sync, and not at launch', async () => {
    const context = await createMemberContext({
        device: { notificationPermission: 'undetermined' },
    });
    const { notifications } = context.adapters;
    await renderApp(context.adapters);
    expect(await notifications.hasPermission()).toBe(false);

    await runInAct(() => pairRingAndStartSync(context, FAKE_RING));

    expect(await notifications.hasPermission()).toBe(true);
});

test('a switch cancels its scheduled notice, and restores it', async () => {
    const context = await createPairedContext();
    const { notifications } = context.adapters;
    await openReminders(context);

    await pressControl("Ring hasn't synced", 'switch');
    expect(screen.getByRole('switch', { name: "Ring hasn't synced" })).not.toBeChecked();
    expect(notifications.listScheduled()).toEqual([]);

    await pressControl("Ring hasn't synced", 'switch');
    expect(notifications.listScheduled()).toMatchObject([{ kind: 'syncOverdue' }]);
});

test('a denied permission is explained until it is granted in the system settings', async () => {
    const context = await createPairedContext({ device: { notificationPermission: 'denied' } });
    await openReminders(context);
    expect(await screen.findByText('Notifications are turned off')).toBeOnTheScreen();

    await pressControl('Open Settings');
    await returnFromSystemSettings(context);

    expect(screen.queryByText('Notifications are turned off')).toBeNull();
});

test('the rest timer offers exact alarms until they are allowed', async () => {
    const context = await createMemberContext({ device: { canScheduleExactly: false } });
    await openReminders(context);

    await pressControl('Allow');
    await returnFromSystemSettings(context);

    expect(screen.queryByRole('button', { name: 'Allow' })).toBeNull();
});

test('a trainer has only the coaching switch', async () => {
    await openReminders(await createTrainerContext());

    expect(screen.getByRole('switch')).toHaveAccessibleName('Messages and requests');
});
