import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AMOUNT_RANGES } from '../../src/domain/training/setInput';
import SegmentedControl from '../SegmentedControl';
import TextField from '../TextField';

/** The sets, amount and rest of a draft exercise. */
const TargetFields = ({ exercise, violations, onChange }) => {
    const { t } = useTranslation();
    const getText = (key, values) => t(`programmeBuilder.exercise.${key}`, values);
    const unit = getText(`units.${exercise.amountUnit}`);

    const getFieldProps = (field) => ({
        value: exercise[field],
        onChangeText: (text) => onChange({ [field]: text }),
        isInvalid: violations.some((violation) => violation.field === field),
        inputMode: 'numeric',
        selectTextOnFocus: true,
        style: styles.field,
    });

    return (
        <>
            <SegmentedControl
                label={getText('unit')}
                options={Object.keys(AMOUNT_RANGES).map((value) => ({
                    value,
                    label: getText(`units.${value}`),
                }))}
                value={exercise.amountUnit}
                onChange={(amountUnit) => onChange({ amountUnit })}
            />
            <View style={styles.fields}>
                <TextField {...getFieldProps('setsText')} label={getText('sets')} />
                <TextField
                    {...getFieldProps('amountText')}
                    label={unit}
                    aria-label={getText('amountLabel', { unit })}
                    inputMode={exercise.amountUnit === 'minutes' ? 'decimal' : 'numeric'}
                />
                <TextField
                    {...getFieldProps('restText')}
                    label={getText('rest')}
                    aria-label={getText('restLabel')}
                    placeholder="0"
                />
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    fields: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
    field: { flex: 1 },
});

export default TargetFields;
