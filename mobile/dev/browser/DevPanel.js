import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { createSessionApi } from '../../src/services/session';
import { TEST_LOGINS } from '../testLogins';

const CODE_POLL_INTERVAL_MS = 1000;

const SWITCHES = [
    { name: 'isOnline', label: 'Airplane mode', isInverted: true },
    { name: 'isBluetoothOn', label: 'Bluetooth on', isInverted: false },
    { name: 'hasBluetoothPermission', label: 'Bluetooth permission', isInverted: false },
    { name: 'isRingInRange', label: 'Ring in range', isInverted: false },
    { name: 'isAppActive', label: 'App in the foreground', isInverted: false },
];

const PURCHASE_OUTCOMES = [
    'active',
    'cancelled',
    'pending',
    'expired',
    'unavailable',
    'unavailable-once',
    'billing-unavailable',
];

const LatestCode = ({ appContext }) => {
    const [code, setCode] = useState(null);
    useEffect(() => {
        const loadCode = () =>
            createSessionApi(appContext)
                .get('/dev/latest-code')
                .then(
                    ({ data }) => setCode(data.code),
                    () => setCode(null),
                );
        const timer = setInterval(loadCode, CODE_POLL_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [appContext]);

    return <output>{code ?? 'None'}</output>;
};

const ShownNotices = ({ notifications }) => {
    const { shown } = useStore(notifications.store);

    return shown.length === 0
        ? 'None'
        : shown.map((notice) => (
              <button
                  key={notice.id}
                  title={notice.body}
                  onClick={() => notifications.pressNotification(notice)}
              >
                  {notice.title}
              </button>
          ));
};

const PanelContent = ({ devTools }) => {
    const device = useStore(devTools.deviceStore);
    const [error, setError] = useState(null);
    const runAction = (action) => action().then(() => setError(null), setError);

    return (
        <>
            <h2>Test logins</h2>
            {TEST_LOGINS.map((login) => (
                <button key={login.label} onClick={() => runAction(() => devTools.signIn(login))}>
                    {login.label}
                </button>
            ))}
            <h2>Last e-mailed code</h2>
            <LatestCode appContext={devTools.appContext} />
            <h2>Phone</h2>
            {SWITCHES.map(({ name, label, isInverted }) => (
                <label key={name}>
                    {label}
                    <input
                        type="checkbox"
                        checked={device[name] !== isInverted}
                        onChange={() => devTools.deviceStore.setState({ [name]: !device[name] })}
                    />
                </label>
            ))}
            <button onClick={() => runAction(devTools.adapters.backgroundTasks.runTask)}>
                Run background sync
            </button>
            <h2>Store</h2>
            <label>
                Next purchase
                <select
                    value={device.purchaseOutcome}
                    onChange={({ target }) =>
                        devTools.deviceStore.setState({ purchaseOutcome: target.value })
                    }
                >
                    {PURCHASE_OUTCOMES.map((outcome) => (
                        <option key={outcome}>{outcome}</option>
                    ))}
                </select>
            </label>
            <button onClick={devTools.adapters.billing.approvePendingPurchases}>
                Approve pending purchase
            </button>
            <h2>Notices</h2>
            <ShownNotices notifications={devTools.adapters.notifications} />
            {error && <p role="alert">{error.message}</p>}
        </>
    );
};

const DevPanel = ({ devTools }) => {
    const panelRef = useRef(null);
    const [isOpen, setIsOpen] = useState(false);

    useEffect(() => {
        const wideWindow = matchMedia('(min-width: 800px)');
        const togglePanel = () => panelRef.current.togglePopover(wideWindow.matches);
        togglePanel();
        wideWindow.addEventListener('change', togglePanel);
        return () => wideWindow.removeEventListener('change', togglePanel);
    }, []);

    return (
        <>
            <button id="dev-handle" popoverTarget="dev-panel" aria-label="Dev panel" />
            <aside
                id="dev-panel"
                ref={panelRef}
                popover="manual"
                onToggle={(event) => setIsOpen(event.newState === 'open')}
            >
                {isOpen && <PanelContent devTools={devTools} />}
            </aside>
        </>
    );
};

export default DevPanel;
