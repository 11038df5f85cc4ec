import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DURATION_MIN_RANGE, RPE_RANGE } from '../../src/domain/training/setInput';
import { isInRange } from '../../src/utils/math';
import { parseInteger } from '../../src/utils/numberInput';
import AppText from '../AppText';
import FieldError from '../FieldError';
import FormField from '../FormField';
import NumberGrid from './NumberGrid';

const RPE_VALUES = Array.from({ length: RPE_RANGE.max }, (_, index) => index + 1);

export const parseEffort = ({ rpe, duration }) => ({ rpe, durationMin: parseInteger(duration) });

/** The `rpe` and `duration` fields of a form. */
const EffortFields = ({ control }) => {
    const { t } = useTranslation();
    const { field, fieldState } = useController({
        control,
        name: 'rpe',
        rules: { required: t('training.errors.invalid_rpe') },
    });
    const validateDuration = (text) =>
        isInRange(parseInteger(text), DURATION_MIN_RANGE) ||
        t('training.effort.durationError', { ...DURATION_MIN_RANGE });

    return (
        <>
            <View style={styles.field}>
                <NumberGrid
                    label={t('training.effort.label')}
                    numbers={RPE_VALUES}
                    columnCount={5}
                    value={field.value}
                    onChange={field.onChange}
                />
                {fieldState.error ? (
                    <FieldError message={fieldState.error.message} />
                ) : (
                    <AppText variant="detail" color="textMedium" aria-live="polite">
                        {t(`training.effort.scale.${field.value ?? 'hint'}`)}
                    </AppText>
                )}
            </View>
            <FormField
                control={control}
                name="duration"
                label={t('training.effort.duration')}
                unit={t('common.units.min')}
                inputMode="numeric"
                rules={{ validate: validateDuration }}
            />
        </>
    );
};

const styles = StyleSheet.create({
    field: { gap: 8 },
});

export default EffortFields;
