import { signOut } from '../../src/services/authentication';
import {
    cancelNotice,
    requestNoticePermission,
    scheduleNotice,
    setNoticeEnabled,
    showNotice,
} from '../../src/services/notices/notices';
import { TODAY, createMemberContext } from '../support/context';

const createNotice = (kind, time = '18:00') => ({
    kind,
    id: kind,
    title: 'Title',
    body: 'Body',
    route: { name: 'Settings' },
    timestamp: Date.parse(`${TODAY}T${time}:00Z`),
});

const listScheduledKinds = ({ adapters }) =>
    adapters.notifications.listScheduled().map(({ kind }) => kind);

test('the workout reminder is off by default', async () => {
    const context = await createMemberContext();

    await scheduleNotice(context, createNotice('workoutReminder'));
    await scheduleNotice(context, createNotice('restTimer'));

    expect(listScheduledKinds(context)).toEqual(['restTimer']);
});

test('a kind that is off shows nothing', async () => {
    const context = await createMemberContext();
    await setNoticeEnabled(context, { kind: 'coaching', isEnabled: false });

    await showNotice(context, createNotice('coaching'));

    expect(context.adapters.notifications.listShown()).toEqual([]);
});

test('turning a kind off cancels only its scheduled notices', async () => {
    const context = await createMemberContext();
    await scheduleNotice(context, createNotice('restTimer'));
    await scheduleNotice(context, createNotice('syncOverdue'));

    await setNoticeEnabled(context, { kind: 'restTimer', isEnabled: false });

    expect(listScheduledKinds(context)).toEqual(['syncOverdue']);
});

test('a cancellation does not overtake a notice that is still being scheduled', async () => {
    const context = await createMemberContext();

    await Promise.all([
        scheduleNotice(context, createNotice('restTimer')),
        cancelNotice(context, 'restTimer'),
    ]);

    expect(listScheduledKinds(context)).toEqual([]);
});

test('a past timestamp cancels the earlier notice with that id', async () => {
    const context = await createMemberContext();
    await scheduleNotice(context, createNotice('restTimer'));

    await scheduleNotice(context, createNotice('restTimer', '06:00'));

    expect(listScheduledKinds(context)).toEqual([]);
});

test('a failing notice is reported and does not block the next one', async () => {
    const context = await createMemberContext();
    const error = new Error('displayNotification failed');
    jest.spyOn(context.adapters.notifications, 'showNotification').mockRejectedValue(error);

    await showNotice(context, createNotice('coaching'));
    await scheduleNotice(context, createNotice('restTimer'));

    expect(context.adapters.crashReporter.errors.splice(0)).toEqual([error]);
    expect(listScheduledKinds(context)).toEqual(['restTimer']);
});

test('sign-out removes all notices and accepts no late one', async () => {
    const context = await createMemberContext();
    await showNotice(context, createNotice('coaching'));
    await scheduleNotice(context, createNotice('syncOverdue'));

    await signOut(context);
    await scheduleNotice(context, createNotice('restTimer'));

    expect(context.adapters.notifications.store.getState()).toEqual({ shown: [], scheduled: [] });
});

test('a refused permission is not requested again', async () => {
    const context = await createMemberContext({ device: { notificationPermission: 'denied' } });
    const requestPermission = jest.spyOn(context.adapters.notifications, 'requestPermission');

    expect(await requestNoticePermission(context)).toBe(false);
    expect(await requestNoticePermission(context)).toBe(false);

    expect(requestPermission).toHaveBeenCalledTimes(1);
});
