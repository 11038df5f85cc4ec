import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../components/Button';
import Icon from '../components/Icon';
import LegalLinks from '../components/LegalLinks';
import ListRow from '../components/ListRow';
import OfflineBanner from '../components/OfflineBanner';
import OptionCards from '../components/OptionCards';
import PageTitle from '../components/PageTitle';
import NameField from '../components/profile/NameField';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import SignOutSheet from '../components/SignOutSheet';
import { useServiceMutation } from '../src/hooks/useService';
import { useSheet } from '../src/hooks/useSheet';
import { registerAccount } from '../src/services/authentication';

const ROLES = [
    { value: 'member', icon: 'heart-pulse', color: 'brand' },
    { value: 'trainer', icon: 'whistle-outline', color: 'info' },
];

const RegistrationScreen = () => {
    const { t } = useTranslation();
    const signOutSheet = useSheet();
    const registration = useServiceMutation(registerAccount);
    const { control, formState, handleSubmit } = useForm({
        mode: 'onChange',
        defaultValues: { displayName: '', role: null, acceptsTerms: false },
    });
    const { field: roleField } = useController({
        control,
        name: 'role',
        rules: { required: true },
    });
    const { field: termsField } = useController({
        control,
        name: 'acceptsTerms',
        rules: { required: true },
    });
    const roleOptions = ROLES.map((role) => ({
        ...role,
        label: t(`auth.roles.${role.value}.label`),
        description: t(`auth.roles.${role.value}.description`),
    }));

    return (
        <Screen
            header={<ScreenHeader onBack={signOutSheet.open} />}
            footer={
                <Button
                    title={t('common.actions.continue')}
                    isDisabled={!formState.isValid}
                    isLoading={registration.isPending}
                    onPress={handleSubmit((values) => registration.mutate(values))}
                />
            }
        >
            <PageTitle title={t('auth.registration.title')} text={t('auth.registration.text')} />
            <OfflineBanner text={t('auth.offline')} />
            <NameField control={control} />
            <OptionCards
                label={t('auth.registration.role')}
                options={roleOptions}
                value={roleField.value}
                onChange={roleField.onChange}
            />
            <ListRow
                role="checkbox"
                aria-checked={termsField.value}
                leading={
                    <Icon
                        name={termsField.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
                        size={26}
                        color={termsField.value ? 'brand' : 'textLow'}
                    />
                }
                title={t('auth.registration.acceptTerms')}
                hasChevron={false}
                onPress={() => termsField.onChange(!termsField.value)}
            />
            <LegalLinks />
            <SignOutSheet {...signOutSheet.props} />
        </Screen>
    );
};

export default RegistrationScreen;
