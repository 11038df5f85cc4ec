import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../components/Button';
import FormField from '../components/FormField';
import OfflineBanner from '../components/OfflineBanner';
import PageTitle from '../components/PageTitle';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { useServiceMutation } from '../src/hooks/useService';
import { sendSignInCode } from '../src/services/authentication';
import { formatError } from '../src/utils/format';

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

const EmailScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { control, handleSubmit } = useForm({ defaultValues: { email: '' } });
    const codeRequest = useServiceMutation(sendSignInCode, {
        showsErrorToast: false,
        onSuccess: (resendSeconds, email) => navigation.navigate('Code', { email, resendSeconds }),
    });
    const submitEmail = handleSubmit(({ email }) => codeRequest.mutate(email.trim().toLowerCase()));

    return (
        <Screen
            header={<ScreenHeader />}
            footer={
                <Button
                    title={t('auth.email.send')}
                    isLoading={codeRequest.isPending}
                    onPress={submitEmail}
                />
            }
        >
            <PageTitle title={t(`auth.email.${route.params.mode}`)} text={t('auth.email.text')} />
            <OfflineBanner text={t('auth.offline')} />
            <FormField
                control={control}
                name="email"
                rules={{
                    validate: (email) =>
                        EMAIL_PATTERN.test(email) || t('auth.errors.invalid_request'),
                    onChange: codeRequest.reset,
                }}
                error={codeRequest.error && formatError(codeRequest.error, 'auth')}
                label={t('auth.email.label')}
                placeholder={t('auth.email.placeholder')}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                autoFocus
                enterKeyHint="send"
                onSubmitEditing={submitEmail}
            />
        </Screen>
    );
};

export default EmailScreen;
