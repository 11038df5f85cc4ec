import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_LANGUAGE_COUNT, MAX_LENGTHS, SPECIALTIES } from '../../src/domain/trainerProfile';
import { useSheet } from '../../src/hooks/useSheet';
import {
    createLengthValidator,
    formatLanguages,
    formatSpecialty,
} from '../../src/utils/coachingText';
import Button from '../Button';
import ChipSelector from '../ChipSelector';
import LanguageSheet from '../coaching/LanguageSheet';
import FieldError from '../FieldError';
import FormField from '../FormField';
import ListRow from '../ListRow';
import NameField from '../profile/NameField';
import RowGroup from '../RowGroup';
import ToggleRow from '../ToggleRow';

const SpecialtiesField = () => {
    const { t } = useTranslation();
    const { field, fieldState } = useController({
        name: 'specialties',
        rules: { required: t('trainer.form.specialtiesRequired') },
    });

    return (
        <View>
            <ChipSelector
                label={t('trainer.form.specialties')}
                options={SPECIALTIES.map((value) => ({ value, label: formatSpecialty(value) }))}
                value={field.value}
                onChange={field.onChange}
            />
            <FieldError message={fieldState.error?.message} />
        </View>
    );
};

const LanguagesField = () => {
    const { t } = useTranslation();
    const sheet = useSheet();
    const { field, fieldState } = useController({
        name: 'languages',
        rules: {
            required: t('trainer.form.languagesRequired'),
            validate: (codes) =>
                codes.length <= MAX_LANGUAGE_COUNT ||
                t('trainer.form.tooManyLanguages', { max: MAX_LANGUAGE_COUNT }),
        },
    });

    return (
        <View style={styles.field}>
            <RowGroup>
                <ListRow
                    icon="translate"
                    title={t('trainer.form.languages')}
                    subtitle={formatLanguages(field.value) || t('trainer.form.chooseLanguages')}
                    onPress={sheet.open}
                />
            </RowGroup>
            <FieldError message={fieldState.error?.message} />
            <LanguageSheet
                {...sheet.props}
                title={t('trainer.form.languages')}
                value={field.value}
                onChange={field.onChange}
                footer={<Button title={t('common.actions.done')} onPress={sheet.close} />}
            />
        </View>
    );
};

const PublicProfileFields = () => {
    const { t } = useTranslation();
    const { field: acceptingField } = useController({ name: 'isAcceptingClients' });

    return (
        <>
            <NameField />
            <SpecialtiesField />
            <LanguagesField />
            <FormField
                name="bio"
                rules={{ validate: createLengthValidator(MAX_LENGTHS.bio) }}
                label={t('trainer.form.bio')}
                placeholder={t('trainer.form.bioPlaceholder')}
                multiline
            />
            <FormField
                name="priceNote"
                rules={{ validate: createLengthValidator(MAX_LENGTHS.priceNote) }}
                label={t('trainer.form.priceNote')}
                placeholder={t('trainer.form.pricePlaceholder')}
                hint={t('trainer.form.priceHint')}
            />
            <RowGroup>
                <ToggleRow
                    title={t('trainer.form.accepting')}
                    subtitle={t('trainer.form.acceptingText')}
                    isOn={acceptingField.value}
                    onChange={acceptingField.onChange}
                />
            </RowGroup>
        </>
    );
};

const styles = StyleSheet.create({
    field: { gap: 6 },
});

export default PublicProfileFields;
