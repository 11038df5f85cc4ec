import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../components/AppText';
import Button from '../components/Button';
import CodeInput, { CODE_LENGTH } from '../components/CodeInput';
import FieldError from '../components/FieldError';
import OfflineBanner from '../components/OfflineBanner';
import PageTitle from '../components/PageTitle';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { useCountdown } from '../src/hooks/useCountdown';
import { useServiceMutation } from '../src/hooks/useService';
import { useToast } from '../src/hooks/useToast';
import { sendSignInCode, signIn } from '../src/services/authentication';
import { formatError } from '../src/utils/format';

const CodeScreen = ({ route }) => {
    const { email, resendSeconds } = route.params;
    const { t } = useTranslation();
    const showToast = useToast();
    const [code, setCode] = useState('');
    const [remainingSeconds, restartCountdown] = useCountdown(resendSeconds);
    const verification = useServiceMutation(signIn, { showsErrorToast: false });
    const codeRequest = useServiceMutation(sendSignInCode, {
        errorNamespace: 'auth',
        onSuccess: (seconds) => {
            restartCountdown(seconds);
            setCode('');
            verification.reset();
            showToast(t('auth.code.resent'));
        },
    });

    const changeCode = (newCode) => {
        if (newCode === code || verification.isPending) {
            return;
        }
        setCode(newCode);
        verification.reset();
        if (newCode.length === CODE_LENGTH) {
            verification.mutate({ email, code: newCode });
        }
    };

    return (
        <Screen
            header={<ScreenHeader />}
            footer={
                <Button
                    title={t('common.actions.continue')}
                    isDisabled={code.length < CODE_LENGTH}
                    isLoading={verification.isPending}
                    onPress={() => verification.mutate({ email, code })}
                />
            }
        >
            <PageTitle title={t('auth.code.title')} text={t('auth.code.text', { email })} />
            <OfflineBanner text={t('auth.offline')} />
            <CodeInput
                label={t('auth.code.label')}
                value={code}
                isInvalid={verification.isError}
                onChange={changeCode}
            />
            <FieldError message={verification.error && formatError(verification.error, 'auth')} />
            {remainingSeconds > 0 ? (
                <AppText color="textMedium" align="center" isTabular style={styles.countdown}>
                    {t('auth.code.resendIn', { count: remainingSeconds })}
                </AppText>
            ) : (
                <Button
                    variant="text"
                    isSmall
                    title={t('auth.code.resend')}
                    isLoading={codeRequest.isPending}
                    onPress={() => codeRequest.mutate(email)}
                />
            )}
        </Screen>
    );
};

const styles = StyleSheet.create({
    countdown: { paddingVertical: 12 },
});

export default CodeScreen;
