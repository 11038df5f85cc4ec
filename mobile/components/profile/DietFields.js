import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ALLERGENS, DIETS } from '../../src/domain/profile';
import ChipSelector from '../ChipSelector';
import FormField from '../FormField';

const DietFields = () => {
    const { t } = useTranslation();
    const { field: dietField } = useController({ name: 'dietPref' });
    const { field: allergensField } = useController({ name: 'allergens' });

    return (
        <>
            <ChipSelector
                label={t('profile.fields.diet')}
                options={DIETS.map((value) => ({ value, label: t(`profile.diets.${value}`) }))}
                value={dietField.value}
                onChange={dietField.onChange}
            />
            <ChipSelector
                label={t('profile.fields.allergies')}
                options={ALLERGENS.map((value) => ({
                    value,
                    label: t(`profile.allergens.${value}`),
                }))}
                value={allergensField.value}
                onChange={allergensField.onChange}
            />
            <FormField
                name="otherAllergies"
                label={t('profile.fields.otherAllergies')}
                hint={t('profile.fields.otherAllergiesHint')}
                autoCapitalize="none"
            />
        </>
    );
};

export default DietFields;
