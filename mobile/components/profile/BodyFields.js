import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SEXES } from '../../src/domain/profile';
import { formatBodyFields, fromProfileFields } from '../../src/domain/profileForm';
import { UNIT_SYSTEMS, getWeightUnit } from '../../src/domain/units';
import { useFieldError } from '../../src/hooks/useFieldError';
import { sizes } from '../../src/theme/tokens';
import ChipSelector from '../ChipSelector';
import FieldError from '../FieldError';
import FormField from '../FormField';
import SegmentedControl from '../SegmentedControl';

const ImperialHeightFields = () => {
    const { t } = useTranslation();
    const error = useFieldError(useController({ name: 'heightCm' }));
    const sharedProps = {
        rules: { deps: ['heightCm'] },
        inputMode: 'numeric',
        isInvalid: Boolean(error),
        style: styles.half,
    };

    return (
        <View style={styles.height}>
            <View style={styles.row}>
                <FormField
                    name="heightFeet"
                    label={t('profile.fields.height')}
                    aria-label={t('profile.fields.heightFeet')}
                    unit={t('common.units.ft')}
                    {...sharedProps}
                />
                <FormField
                    name="heightInches"
                    aria-label={t('profile.fields.heightInches')}
                    unit={t('common.units.in')}
                    {...sharedProps}
                />
            </View>
            <FieldError message={error} />
        </View>
    );
};

const BodyFields = () => {
    const { t } = useTranslation();
    const { formState, getValues, setValue, trigger } = useFormContext();
    const units = useWatch({ name: 'units' });
    const { field: sexField } = useController({ name: 'sex' });
    const invalidFieldNames = Object.keys(formState.errors);

    const convertFields = (newUnits) => {
        const fields = formatBodyFields(fromProfileFields(getValues()), newUnits);
        Object.entries(fields).forEach(([name, value]) =>
            setValue(name, value, { shouldDirty: true }),
        );
        trigger(invalidFieldNames);
    };

    return (
        <>
            <SegmentedControl
                label={t('profile.fields.units')}
                options={UNIT_SYSTEMS.map((value) => ({
                    value,
                    label: t(`profile.units.${value}`),
                }))}
                value={units}
                onChange={convertFields}
            />
            {units === 'metric' ? (
                <FormField
                    name="heightCm"
                    label={t('profile.fields.height')}
                    unit={t('common.units.cm')}
                    inputMode="decimal"
                />
            ) : (
                <ImperialHeightFields />
            )}
            <FormField
                name="weight"
                label={t('profile.fields.weight')}
                unit={t(`common.units.${getWeightUnit(units)}`)}
                inputMode="decimal"
            />
            <FormField
                name="birthYear"
                label={t('profile.fields.birthYear')}
                inputMode="numeric"
                autoComplete="birthdate-year"
            />
            <ChipSelector
                label={t('profile.fields.sex')}
                options={SEXES.map((value) => ({ value, label: t(`profile.sexes.${value}`) }))}
                value={sexField.value}
                onChange={sexField.onChange}
            />
        </>
    );
};

const styles = StyleSheet.create({
    height: { gap: 6 },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: sizes.gap },
    half: { flex: 1 },
});

export default BodyFields;
