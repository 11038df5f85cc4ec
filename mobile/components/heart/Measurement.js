import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppContext } from '../../src/hooks/useAppContext';
import { useCountdown } from '../../src/hooks/useCountdown';
import { useHeartRateMeasurement } from '../../src/hooks/useHeartRateMeasurement';
import { RingErrorCode } from '../../src/ring/ringTransport';
import AppText from '../AppText';
import Button from '../Button';
import ConcentricCircles from '../ConcentricCircles';
import Icon from '../Icon';
import IconTile from '../IconTile';
import ProgressRing from '../ProgressRing';
import { BLUETOOTH_PROBLEMS } from '../ring/bluetoothProblems';

const MEASUREMENT_SECONDS = 30;
const GRAPHIC_SIZE = 168;

/** `children` are the graphic. An error code without its own texts gets those of 'failed'. */
const MeasurementStatus = ({ status, children }) => {
    const { t } = useTranslation();
    const getText = (part) =>
        t([status, 'failed'].map((key) => `tracking.measure.statuses.${key}.${part}`));

    return (
        <View style={styles.status}>
            {children}
            <View aria-live="polite" style={styles.texts}>
                <AppText role="heading" variant="section" align="center">
                    {getText('title')}
                </AppText>
                <AppText color="textMedium" align="center">
                    {getText('text')}
                </AppText>
            </View>
        </View>
    );
};

const ValueRing = ({ progress, value, unit }) => (
    <ProgressRing progress={progress} size={GRAPHIC_SIZE} thickness={10} color="heart">
        <Icon name="heart-pulse" color="heart" size={26} />
        <AppText isTabular variant="display" maxFontSizeMultiplier={1}>
            {value}
        </AppText>
        <AppText variant="detail" color="textMedium" maxFontSizeMultiplier={1.2}>
            {unit}
        </AppText>
    </ProgressRing>
);

const PendingStatus = ({ status }) => (
    <MeasurementStatus status={status}>
        <ConcentricCircles isPulsing size={GRAPHIC_SIZE} color="heart">
            <IconTile icon="heart-pulse" color="heart" size={60} />
        </ConcentricCircles>
    </MeasurementStatus>
);

const Countdown = () => {
    const { t } = useTranslation();
    const [remainingSeconds] = useCountdown(MEASUREMENT_SECONDS);

    if (remainingSeconds === 0) {
        return <PendingStatus status="finishing" />;
    }

    return (
        <MeasurementStatus status="measuring">
            <ValueRing
                progress={1 - remainingSeconds / MEASUREMENT_SECONDS}
                value={remainingSeconds}
                unit={t('tracking.measure.secondsLeft', { count: remainingSeconds })}
            />
        </MeasurementStatus>
    );
};

const MeasurementError = ({ code, onRestart }) => {
    const { t } = useTranslation();
    const { system } = useAppContext().adapters;
    const problem = BLUETOOTH_PROBLEMS[code];
    const icon = code === RingErrorCode.NOT_WORN ? 'hand-back-left-outline' : 'sync-alert';

    return (
        <>
            <MeasurementStatus status={code}>
                <ConcentricCircles size={GRAPHIC_SIZE} color="warning">
                    <IconTile icon={problem?.icon ?? icon} color="warning" size={60} />
                </ConcentricCircles>
            </MeasurementStatus>
            {problem && (
                <Button
                    title={t('common.actions.openSettings')}
                    onPress={() => problem.openSettings(system)}
                />
            )}
            <Button
                variant={problem ? 'secondary' : 'primary'}
                title={t('tracking.measure.tryAgain')}
                onPress={onRestart}
            />
        </>
    );
};

const Measurement = ({ onRestart, onClose }) => {
    const { t } = useTranslation();
    const { hasStarted, bpm, error } = useHeartRateMeasurement();

    if (error) {
        return <MeasurementError code={error.code} onRestart={onRestart} />;
    }

    if (bpm) {
        return (
            <>
                <MeasurementStatus status="done">
                    <ValueRing progress={1} value={bpm} unit={t('common.units.bpm')} />
                </MeasurementStatus>
                <Button title={t('common.actions.done')} onPress={onClose} />
                <Button
                    variant="secondary"
                    title={t('tracking.measure.again')}
                    onPress={onRestart}
                />
            </>
        );
    }

    return (
        <>
            {hasStarted ? <Countdown /> : <PendingStatus status="connecting" />}
            <Button variant="secondary" title={t('common.actions.cancel')} onPress={onClose} />
        </>
    );
};

const styles = StyleSheet.create({
    status: { alignItems: 'center', gap: 18, paddingVertical: 10 },
    texts: { gap: 4 },
});

export default Measurement;
