import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WEIGHT_KG_RANGE } from '../../src/domain/profile';
import { fromKilograms, toKilograms } from '../../src/domain/units';
import { useToday } from '../../src/hooks/useClock';
import { formatWeightError } from '../../src/hooks/useProfileForm';
import { useServiceMutation } from '../../src/hooks/useService';
import { useUnits } from '../../src/hooks/useSettings';
import { useToast } from '../../src/hooks/useToast';
import { useWeightEntry } from '../../src/hooks/useWeight';
import { deleteWeight, saveWeight } from '../../src/services/review/weight';
import { formatDate, formatWeight } from '../../src/utils/format';
import { isInRange, roundToDecimals } from '../../src/utils/math';
import { parseDecimal } from '../../src/utils/numberInput';
import { formatWeightUnit } from '../../src/utils/weightText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import FormField from '../FormField';
import EntryDatePicker from './EntryDatePicker';

const INCREMENTS = { metric: [-0.5, -0.1, 0.1, 0.5], imperial: [-1, -0.2, 0.2, 1] };

const IncrementButtons = ({ form: { control, setValue }, units }) => {
    const { t } = useTranslation();
    const weight = parseDecimal(useWatch({ control, name: 'weight' }));

    return (
        <View style={styles.increments}>
            {INCREMENTS[units].map((increment) => (
                <Button
                    key={increment}
                    variant="secondary"
                    isSmall
                    isDisabled={!(weight + increment > 0)}
                    title={t(increment > 0 ? 'review.weight.increase' : 'review.weight.decrease', {
                        amount: Math.abs(increment),
                    })}
                    onPress={() =>
                        setValue('weight', String(roundToDecimals(weight + increment, 2)), {
                            shouldValidate: true,
                        })
                    }
                    style={styles.increment}
                />
            ))}
        </View>
    );
};

/** Edits `editedEntry`, or without it adds an entry that starts from `latestEntry`'s weight. */
const WeightSheet = ({ editedEntry, latestEntry, isVisible, onClose }) => {
    const { t } = useTranslation();
    const showToast = useToast();
    const units = useUnits();
    const today = useToday();
    const [date, setDate] = useState(editedEntry?.date ?? today);
    const { data: storedEntry } = useWeightEntry(date);
    const previousWeightKg = (editedEntry ?? latestEntry)?.weightKg;
    const form = useForm({
        mode: 'onChange',
        defaultValues: {
            weight: previousWeightKg ? String(fromKilograms(previousWeightKg, units)) : '',
        },
    });

    const saving = useServiceMutation(saveWeight, {
        onSuccess: (_, { weightKg }) =>
            showToast(t('review.weight.saved', { weight: formatWeight(weightKg, units) })),
    });
    const deletion = useServiceMutation(deleteWeight, {
        errorNamespace: 'review',
        onSuccess: (_, entry) =>
            showToast(t('review.weight.deleted'), { onUndo: () => saving.mutate(entry) }),
    });

    const parseField = (weight) => toKilograms(parseDecimal(weight), units);
    const validateField = (weight) =>
        isInRange(parseField(weight), WEIGHT_KG_RANGE) || formatWeightError(units);
    const submitForm = form.handleSubmit(({ weight }) =>
        saving.mutate({ date, weightKg: parseField(weight) }, { onSuccess: onClose }),
    );
    const isReplacing = storedEntry && !editedEntry && saving.isIdle;

    return (
        <BottomSheet
            title={t(editedEntry ? 'review.weight.edit' : 'review.weight.log')}
            text={editedEntry && formatDate(date, 'dddd D MMMM YYYY')}
            isVisible={isVisible}
            onClose={onClose}
            footer={
                <>
                    <Button
                        title={t('common.actions.save')}
                        isLoading={saving.isPending}
                        onPress={submitForm}
                    />
                    {editedEntry && (
                        <Button
                            variant="dangerText"
                            title={t('review.weight.delete')}
                            isLoading={deletion.isPending}
                            onPress={() => deletion.mutate(editedEntry, { onSuccess: onClose })}
                        />
                    )}
                </>
            }
        >
            {!editedEntry && <EntryDatePicker date={date} onChange={setDate} />}
            <FormField
                control={form.control}
                name="weight"
                rules={{ validate: validateField }}
                label={t('profile.fields.weight')}
                unit={formatWeightUnit(units)}
                hint={
                    isReplacing
                        ? t('review.weight.replaces', {
                              weight: formatWeight(storedEntry.weightKg, units),
                          })
                        : t('review.weight.hint')
                }
                inputMode="decimal"
                returnKeyType="done"
                selectTextOnFocus
                onSubmitEditing={submitForm}
            />
            <IncrementButtons form={form} units={units} />
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    increments: { flexDirection: 'row', gap: 8 },
    increment: { flex: 1, paddingHorizontal: 0 },
});

export default WeightSheet;
