import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_ACTIVE_CONNECTIONS } from '../../src/domain/connections';
import { useServiceMutation } from '../../src/hooks/useService';
import { useSheet } from '../../src/hooks/useSheet';
import { useToast } from '../../src/hooks/useToast';
import { requestConnection } from '../../src/services/chat/connections';
import { createLengthValidator } from '../../src/utils/coachingText';
import { formatError, getFirstName } from '../../src/utils/format';
import { normalizeText } from '../../src/utils/text';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import FieldError from '../FieldError';
import FormField from '../FormField';
import UnsavedChangesGuard from '../UnsavedChangesGuard';

const MAX_NOTE_LENGTH = 500;

/** The note is kept while its sheet is closed. */
const RequestCoachingButton = ({ trainer, connections }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const showToast = useToast();
    const noteSheet = useSheet();
    const limitSheet = useSheet();
    const textValues = { name: getFirstName(trainer.displayName), max: MAX_ACTIVE_CONNECTIONS };
    const activeCount = connections.filter(({ state }) => state === 'active').length;
    const { control, formState, handleSubmit } = useForm({
        mode: 'onChange',
        defaultValues: { note: '' },
    });
    const { mutate, isPending, error } = useServiceMutation(requestConnection, {
        showsErrorToast: false,
        onSuccess: () => showToast(t('coaching.request.sent', textValues)),
    });
    const submitRequest = handleSubmit(({ note }) =>
        mutate({ trainerId: trainer.id, note: normalizeText(note) }),
    );

    return (
        <>
            <Button
                title={t('coaching.request.action')}
                onPress={activeCount < MAX_ACTIVE_CONNECTIONS ? noteSheet.open : limitSheet.open}
            />
            <BottomSheet
                {...noteSheet.props}
                title={t('coaching.request.title', textValues)}
                text={t('coaching.request.text', textValues)}
                footer={
                    <>
                        <FieldError message={error && formatError(error, 'coaching')} />
                        <Button
                            title={t('coaching.request.send')}
                            isLoading={isPending}
                            onPress={submitRequest}
                        />
                    </>
                }
            >
                <FormField
                    control={control}
                    name="note"
                    rules={{ validate: createLengthValidator(MAX_NOTE_LENGTH) }}
                    label={t('coaching.request.note')}
                    placeholder={t('coaching.request.placeholder')}
                    multiline
                />
            </BottomSheet>
            <ConfirmSheet
                {...limitSheet.props}
                title={t('coaching.request.limitTitle', textValues)}
                text={t('coaching.request.limitText', textValues)}
                confirmTitle={t('coaching.request.limitAction')}
                cancelTitle={t('common.actions.notNow')}
                onConfirm={() => navigation.popTo('Tabs', { screen: 'Trainers' })}
            />
            <UnsavedChangesGuard hasChanges={formState.isDirty} />
        </>
    );
};

export default RequestCoachingButton;
