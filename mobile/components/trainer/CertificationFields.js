import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_LENGTHS, MAX_UPLOAD_MEGABYTES, parseExpiry } from '../../src/domain/trainerProfile';
import { useToday } from '../../src/hooks/useClock';
import { useFileField } from '../../src/hooks/useFileField';
import { createLengthValidator } from '../../src/utils/coachingText';
import { formatNumber } from '../../src/utils/format';
import AppText from '../AppText';
import FieldError from '../FieldError';
import FormField from '../FormField';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import SectionHeader from '../SectionHeader';
import TextField from '../TextField';

const TEXT_FIELD_NAMES = ['issuer', 'number'];
const EXPIRY_PART_LENGTHS = { day: 2, month: 2, year: 4 };

/** An unchanged `storedExpiry` is valid, so an expired profile's other fields stay editable. */
const ExpiryField = ({ storedExpiry }) => {
    const { t } = useTranslation();
    const today = useToday();
    const validateExpiry = (parts) => {
        const date = parseExpiry(parts);
        if (!date) {
            return t('trainer.form.expiryInvalid');
        }
        return date >= today || date === storedExpiry || t('trainer.form.expiryPast');
    };
    const { field, fieldState } = useController({
        name: 'expiry',
        rules: { validate: validateExpiry },
    });

    return (
        <View role="group" aria-label={t('trainer.form.expiry')} style={styles.field}>
            <View style={styles.parts}>
                {Object.entries(EXPIRY_PART_LENGTHS).map(([part, maxLength]) => (
                    <TextField
                        key={part}
                        label={t(`trainer.form.expiryParts.${part}.label`)}
                        placeholder={t(`trainer.form.expiryParts.${part}.placeholder`)}
                        value={field.value[part]}
                        onChangeText={(text) => field.onChange({ ...field.value, [part]: text })}
                        isInvalid={fieldState.invalid}
                        inputMode="numeric"
                        maxLength={maxLength}
                        style={styles.part}
                    />
                ))}
            </View>
            <FieldError message={fieldState.error?.message} />
        </View>
    );
};

const CertificateField = ({ hasStoredFile }) => {
    const { t } = useTranslation();
    const { value, errorMessage, pickFile } = useFileField('certificate', {
        required: !hasStoredFile && t('trainer.form.certificateRequired'),
    });
    const hasFile = hasStoredFile || value !== null;
    const subtitle = value
        ? t('trainer.form.certificateChosen', {
              size: formatNumber(Math.ceil(value.byteCount / 1024)),
          })
        : t(hasStoredFile ? 'trainer.form.certificateStored' : 'trainer.form.certificateHint', {
              max: MAX_UPLOAD_MEGABYTES,
          });

    return (
        <View style={styles.field}>
            <RowGroup>
                <ListRow
                    leading={
                        <IconTile
                            icon={hasFile ? 'file-check-outline' : 'file-upload-outline'}
                            color={hasFile ? 'positive' : 'brand'}
                        />
                    }
                    title={t('trainer.form.certificate')}
                    subtitle={subtitle}
                    onPress={pickFile}
                />
            </RowGroup>
            <FieldError message={errorMessage} />
        </View>
    );
};

const CertificationFields = ({ profile }) => {
    const { t } = useTranslation();

    return (
        <>
            <SectionHeader title={t('trainer.form.certification')} />
            <AppText variant="detail" color="textMedium">
                {t('trainer.form.certificationText')}
            </AppText>
            {TEXT_FIELD_NAMES.map((name) => (
                <FormField
                    key={name}
                    name={name}
                    rules={{
                        validate: {
                            required: (text) =>
                                text.trim() !== '' || t(`trainer.form.${name}Required`),
                            maxLength: createLengthValidator(MAX_LENGTHS[name]),
                        },
                    }}
                    label={t(`trainer.form.${name}`)}
                    placeholder={t(`trainer.form.${name}Placeholder`)}
                    autoCorrect={false}
                />
            ))}
            <ExpiryField storedExpiry={profile.certification?.expiresOn} />
            <CertificateField hasStoredFile={profile.hasCertificateFile} />
        </>
    );
};

const styles = StyleSheet.create({
    field: { gap: 6 },
    parts: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
    part: { flex: 1 },
});

export default CertificationFields;
