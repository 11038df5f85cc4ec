import { useTranslation } from 'react-i18next';

import { findNameError } from '../../src/hooks/useProfileForm';
import FormField from '../FormField';

const NameField = (fieldProps) => {
    const { t } = useTranslation();

    return (
        <FormField
            name="displayName"
            rules={{ validate: findNameError }}
            label={t('auth.registration.name')}
            autoComplete="name"
            autoCapitalize="words"
            {...fieldProps}
        />
    );
};

export default NameField;
