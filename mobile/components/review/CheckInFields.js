import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_BODY_LENGTH } from '../../src/domain/messages';
import { createLengthValidator } from '../../src/utils/coachingText';
import AppText from '../AppText';
import Button from '../Button';
import ChipSelector from '../ChipSelector';
import FieldError from '../FieldError';
import FormField from '../FormField';
import OfflineBanner from '../OfflineBanner';
import { CHECK_IN_SCALES, CHECK_IN_SCORES } from './checkInScales';

const RecipientField = ({ control, connections }) => {
    const { t } = useTranslation();
    const { field, fieldState } = useController({
        control,
        name: 'connectionId',
        rules: {
            validate: (connectionId) =>
                connections.some(({ id }) => id === connectionId) ||
                t('review.checkIn.recipientRequired'),
        },
    });

    return (
        <View style={styles.field}>
            <ChipSelector
                label={t('review.checkIn.recipient')}
                options={connections.map(({ id, otherParty }) => ({
                    value: id,
                    label: otherParty.displayName,
                }))}
                value={field.value}
                onChange={field.onChange}
            />
            <FieldError message={fieldState.error?.message} />
        </View>
    );
};

const ScaleField = ({ control, name }) => {
    const { t } = useTranslation();
    const getText = (key) => t(`review.checkIn.${name}.${key}`);
    const { field, fieldState } = useController({
        control,
        name,
        rules: { required: getText('required') },
    });

    return (
        <View role="radiogroup" aria-label={getText('title')} style={styles.field}>
            <View style={styles.labels}>
                <AppText variant="detailStrong" color="textMedium">
                    {getText('title')}
                </AppText>
                <AppText
                    variant={field.value ? 'detailStrong' : 'detail'}
                    color={field.value ? 'brand' : 'textLow'}
                >
                    {getText(field.value ?? 'range')}
                </AppText>
            </View>
            <View style={styles.scores}>
                {CHECK_IN_SCORES.map((score) => (
                    <Button
                        key={score}
                        role="radio"
                        aria-checked={score === field.value}
                        aria-label={`${getText('title')} ${score}, ${getText(score)}`}
                        variant={score === field.value ? 'primary' : 'secondary'}
                        isSmall
                        title={String(score)}
                        onPress={() => field.onChange(score)}
                        style={styles.score}
                    />
                ))}
            </View>
            <FieldError message={fieldState.error?.message} />
        </View>
    );
};

const CheckInFields = ({ control, connections }) => {
    const { t } = useTranslation();

    return (
        <>
            <OfflineBanner text={t('review.checkIn.offline')} />
            <FieldError message={connections.length === 0 && t('review.checkIn.ended')} />
            {connections.length > 1 && (
                <RecipientField control={control} connections={connections} />
            )}
            {CHECK_IN_SCALES.map(({ name }) => (
                <ScaleField key={name} control={control} name={name} />
            ))}
            <FormField
                control={control}
                name="note"
                rules={{ validate: createLengthValidator(MAX_BODY_LENGTH) }}
                label={t('review.checkIn.note')}
                placeholder={t('review.checkIn.notePlaceholder')}
                multiline
            />
        </>
    );
};

const styles = StyleSheet.create({
    field: { gap: 6 },
    labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    scores: { flexDirection: 'row', gap: 6 },
    score: { flex: 1, paddingHorizontal: 0 },
});

export default CheckInFields;
