import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Vibration, View } from 'react-native';

import {
    REST_EXTENSION_SECONDS,
    advanceTimer,
    endSetEarly,
    extendRest,
    getRemainingSeconds,
    skipRest,
} from '../../src/domain/training/timer';
import { useNow } from '../../src/hooks/useClock';
import { useWorkoutEditor } from '../../src/hooks/useWorkoutEditor';
import { useThemedStyles } from '../../src/theme';
import { formatClock } from '../../src/utils/trainingText';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Icon from '../Icon';
import ProgressRing from '../ProgressRing';

// A timer starts between two whole seconds, so a tick per second would show it late.
const TICK_MS = 250;

const PHASE_APPEARANCES = {
    rest: { icon: 'timer-sand', color: 'brand' },
    work: { icon: 'lightning-bolt', color: 'positive' },
};

const Countdown = ({ timer }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const { updateDraft } = useWorkoutEditor();
    const remainingSeconds = getRemainingSeconds(timer, useNow(TICK_MS));
    const { icon, color } = PHASE_APPEARANCES[timer.phase];

    useEffect(() => {
        if (remainingSeconds === 0) {
            Vibration.vibrate();
            updateDraft(advanceTimer);
        }
    }, [remainingSeconds, timer.endsAt, updateDraft]);

    return (
        <>
            <ProgressRing progress={remainingSeconds / timer.totalSeconds} size={46} color={color}>
                <Icon name={icon} size={18} color={color} />
            </ProgressRing>
            <View accessible role="timer" style={styles.texts}>
                <AppText variant="label" color="textLow" maxFontSizeMultiplier={1.3}>
                    {t(`training.timer.${timer.phase}`)}
                </AppText>
                <AppText variant="value" isTabular>
                    {formatClock(remainingSeconds)}
                </AppText>
            </View>
        </>
    );
};

const TimerBar = ({ timer }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const { updateDraft } = useWorkoutEditor();

    return (
        <Card style={styles.bar}>
            <Countdown timer={timer} />
            {timer.phase === 'rest' ? (
                <>
                    <Button
                        variant="secondary"
                        isSmall
                        title={t('training.timer.extend', { seconds: REST_EXTENSION_SECONDS })}
                        onPress={() => updateDraft(extendRest)}
                        style={styles.button}
                    />
                    <Button
                        isSmall
                        title={t('common.actions.skip')}
                        onPress={() => updateDraft(skipRest)}
                        style={styles.button}
                    />
                </>
            ) : (
                <Button
                    isSmall
                    title={t('training.timer.endSet')}
                    onPress={() => updateDraft(endSetEarly)}
                />
            )}
        </Card>
    );
};

const createStyles = ({ sizes }) =>
    StyleSheet.create({
        bar: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            gap: 8,
            padding: 12,
            borderRadius: sizes.heroRadius,
            boxShadow: '0 4px 18px rgba(0, 0, 0, 0.14)',
        },
        texts: { flexGrow: 1, marginLeft: 2 },
        button: { paddingHorizontal: 13 },
    });

export default TimerBar;
