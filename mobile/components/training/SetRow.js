import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { updateSet } from '../../src/domain/training/draftEdits';
import {
    AMOUNT_RANGES,
    MAX_WEIGHT,
    getWeightText,
    isAmountValid,
    isSetValid,
    isWeightValid,
} from '../../src/domain/training/setInput';
import { clearTimer, completeSet, startSetTimer } from '../../src/domain/training/timer';
import { useDraftValue, useWorkoutEditor } from '../../src/hooks/useWorkoutEditor';
import { useThemedStyles } from '../../src/theme';
import { getTint } from '../../src/theme/colors';
import { MISSING_VALUE, formatNumber } from '../../src/utils/format';
import { formatSet, formatWeightUnit } from '../../src/utils/trainingText';
import AppText from '../AppText';
import FieldError from '../FieldError';
import IconButton from '../IconButton';
import { hasPreviousColumn, setColumns } from './setColumns';
import SetInput from './SetInput';

const SetRow = ({ entry, setId, number, units }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const { updateDraft, isLive } = useWorkoutEditor();
    const set = useDraftValue(({ sets }) => sets[setId]);
    const isTiming = useDraftValue(({ timer }) => timer?.phase === 'work' && timer.setId === setId);
    // A field that was just emptied is about to be retyped, so its error waits for the blur.
    const [isAmountCleared, setIsAmountCleared] = useState(false);
    const { amountUnit, weightUnits, isDone, previous } = set;

    const weightError =
        !isWeightValid(set) &&
        t('training.set.errors.weight', {
            max: formatNumber(MAX_WEIGHT[weightUnits]),
            unit: formatWeightUnit(weightUnits),
        });
    const amountError =
        !isAmountValid(set) &&
        !isAmountCleared &&
        t(`training.set.errors.${amountUnit}`, {
            max: formatNumber(AMOUNT_RANGES[amountUnit].max),
        });

    const changeSet = (changes) => updateDraft((draft) => updateSet(draft, setId, changes));

    const changeAmount = (amountText) => {
        setIsAmountCleared(amountText === '');
        changeSet({ amountText });
    };

    const submitSet = (editDraft) => {
        setIsAmountCleared(false);
        if (isSetValid(set)) {
            Keyboard.dismiss();
            updateDraft((draft, now) => editDraft(draft, setId, now));
        }
    };

    return (
        <View style={[styles.set, isLive && isDone && styles.doneSet]}>
            <View style={setColumns.row}>
                <AppText variant="row" maxFontSizeMultiplier={1.2} style={setColumns.number}>
                    {number}
                </AppText>
                <AppText
                    variant="detail"
                    color="textMedium"
                    maxFontSizeMultiplier={1.2}
                    style={setColumns.previous}
                >
                    {isLive &&
                        hasPreviousColumn(entry) &&
                        (previous ? formatSet(previous, units) : MISSING_VALUE)}
                </AppText>
                {entry.hasWeight && (
                    <SetInput
                        label={t('training.set.labels.weight', { number })}
                        inputMode="decimal"
                        value={getWeightText(set, units)}
                        isInvalid={Boolean(weightError)}
                        onChangeText={(weightText) => changeSet({ weightText, weightUnits: units })}
                    />
                )}
                <SetInput
                    label={t(`training.set.labels.${amountUnit}`, { number })}
                    inputMode={amountUnit === 'minutes' ? 'decimal' : 'numeric'}
                    value={set.amountText}
                    isInvalid={Boolean(amountError)}
                    readOnly={isTiming}
                    onChangeText={changeAmount}
                    onBlur={() => setIsAmountCleared(false)}
                />
                {isLive && amountUnit !== 'reps' && (
                    <IconButton
                        icon={isTiming ? 'stop' : 'play'}
                        color="brand"
                        label={t(`training.set.labels.${isTiming ? 'cancelTimer' : 'startTimer'}`, {
                            number,
                        })}
                        isDisabled={isDone}
                        onPress={() => submitSet(isTiming ? clearTimer : startSetTimer)}
                        style={[setColumns.button, styles.button]}
                    />
                )}
                {isLive && (
                    <IconButton
                        role="checkbox"
                        aria-checked={isDone}
                        icon="check-bold"
                        size={20}
                        color={isDone ? 'background' : 'textLow'}
                        label={t('training.set.labels.done', { number })}
                        onPress={() =>
                            isDone ? changeSet({ isDone: false }) : submitSet(completeSet)
                        }
                        style={[setColumns.button, styles.button, isDone && styles.doneButton]}
                    />
                )}
            </View>
            {Boolean(weightError || amountError) && (
                <View style={styles.errors}>
                    <FieldError message={weightError} />
                    <FieldError message={amountError} />
                </View>
            )}
        </View>
    );
};

const createStyles = ({ colors, fills }) =>
    StyleSheet.create({
        set: { paddingVertical: 3 },
        doneSet: { backgroundColor: getTint(fills.positive) },
        button: { borderRadius: 11, backgroundColor: colors.surfaceVariant },
        doneButton: { backgroundColor: fills.positive },
        errors: { gap: 2, paddingHorizontal: 14, paddingVertical: 4 },
    });

export default SetRow;
