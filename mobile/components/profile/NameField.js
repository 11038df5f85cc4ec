import { useTranslation } from 'react-i18next';

import FormField from '../FormField';

const MAX_NAME_LENGTH = 60;

const NameField = ({ control, hint }) => {
    const { t } = useTranslation();

    const validateName = (name) => {
        const length = [...name.trim()].length;
        if (length === 0) {
            return t('auth.registration.nameRequired');
        }
        return (
            length <= MAX_NAME_LENGTH ||
            t('auth.registration.nameTooLong', { max: MAX_NAME_LENGTH })
        );
    };

    return (
        <FormField
            control={control}
            name="displayName"
            rules={{ validate: validateName }}
            label={t('auth.registration.name')}
            hint={hint}
            autoComplete="name"
            autoCapitalize="words"
        />
    );
};

export default NameField;
