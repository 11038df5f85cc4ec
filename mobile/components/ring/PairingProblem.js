import { useTranslation } from 'react-i18next';

import { useAppContext } from '../../src/hooks/useAppContext';
import { RingErrorCode } from '../../src/ring/ringTransport';
import StatusScreen from '../StatusScreen';
import { BLUETOOTH_PROBLEMS } from './bluetoothProblems';

const PROBLEMS = {
    ...BLUETOOTH_PROBLEMS,
    [RingErrorCode.BLUETOOTH_UNSUPPORTED]: { icon: 'bluetooth-off', isPermanent: true },
    [RingErrorCode.UNSUPPORTED]: { icon: 'cancel', color: 'warning' },
    ring_not_found: { icon: 'radar' },
    pairing_failed: { icon: 'link-variant-off', color: 'warning' },
};

const PairingProblem = ({ errorCode, header, onRetry, onSkip, onHelp }) => {
    const { t } = useTranslation();
    const { system } = useAppContext().adapters;
    const name = errorCode in PROBLEMS ? errorCode : 'pairing_failed';
    const { icon, color, openSettings, isPermanent } = PROBLEMS[name];

    const listActions = () => {
        if (openSettings) {
            return [
                { title: t('common.actions.openSettings'), onPress: () => openSettings(system) },
                { title: t('common.actions.notNow'), onPress: onSkip },
            ];
        }
        if (isPermanent) {
            return [{ title: t('ring.pair.continueWithout'), onPress: onSkip }];
        }
        return [
            { title: t('common.actions.retry'), onPress: onRetry },
            { title: t('ring.supported.title'), onPress: onHelp },
        ];
    };
    const [primaryAction, ...secondaryActions] = listActions();

    return (
        <StatusScreen
            header={header}
            icon={icon}
            color={color}
            title={t(`ring.problems.${name}.title`)}
            text={t(`ring.problems.${name}.text`)}
            primaryAction={primaryAction}
            secondaryActions={secondaryActions}
        />
    );
};

export default PairingProblem;
