import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_BODY_LENGTH } from '../../src/domain/messages';
import { listProgrammeViolations } from '../../src/domain/programmes/programmeValidation';
import { useCloseThenRun } from '../../src/hooks/useCloseThenRun';
import { useTrainingMutation } from '../../src/hooks/useTraining';
import { sendProgramme } from '../../src/services/programmes/sendProgramme';
import { createLengthValidator } from '../../src/utils/coachingText';
import { getFirstName } from '../../src/utils/format';
import { formatLocatedViolation } from '../../src/utils/programmeText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import FieldError from '../FieldError';
import FormField from '../FormField';
import OfflineBanner from '../OfflineBanner';
import UnsavedChangesGuard from '../UnsavedChangesGuard';
import DraftSummary from './DraftSummary';

/** Queues an open `draft` and shows the chat. The note is kept while the sheet is closed. */
const SendProgrammeSheet = ({ draft, connection, ...sheetProps }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { closeThenRun, onHidden } = useCloseThenRun(sheetProps.onClose);
    const { control, formState, handleSubmit, reset } = useForm({
        mode: 'onChange',
        defaultValues: { note: '' },
    });
    const [violation] = useMemo(() => listProgrammeViolations(draft), [draft]);
    const { id: connectionId, otherParty } = connection;
    const sendMutation = useTrainingMutation(sendProgramme, {
        onSuccess: () =>
            closeThenRun(() => {
                navigation.popTo('Chat', { connectionId });
                reset();
                sendMutation.reset();
            }),
    });

    const openBuilder = () => navigation.navigate('ProgrammeBuilder', { programmeId: draft.id });
    const footer = violation ? (
        <Button
            icon="pencil-outline"
            title={t('programmeBuilder.builder.title')}
            onPress={() => closeThenRun(openBuilder)}
        />
    ) : (
        <Button
            icon="send"
            title={t('programmeBuilder.send.action')}
            // Also while the sheet closes, so that a second tap sends no duplicate.
            isLoading={sendMutation.isPending || sendMutation.isSuccess}
            onPress={handleSubmit(({ note }) => sendMutation.mutate({ draft, connectionId, note }))}
        />
    );

    return (
        <>
            <BottomSheet
                title={t('programmeBuilder.send.title', { name: otherParty.displayName })}
                footer={footer}
                onHidden={onHidden}
                {...sheetProps}
            >
                <DraftSummary draft={draft} />
                {violation ? (
                    <FieldError message={formatLocatedViolation(violation)} />
                ) : (
                    <>
                        <OfflineBanner text={t('programmeBuilder.send.offline')} />
                        <FormField
                            control={control}
                            name="note"
                            rules={{ validate: createLengthValidator(MAX_BODY_LENGTH) }}
                            label={t('programmeBuilder.send.note')}
                            placeholder={t('programmeBuilder.send.notePlaceholder')}
                            hint={t('programmeBuilder.send.text', {
                                name: getFirstName(otherParty.displayName),
                            })}
                            multiline
                        />
                    </>
                )}
            </BottomSheet>
            <UnsavedChangesGuard hasChanges={formState.isDirty && !sendMutation.isSuccess} />
        </>
    );
};

export default SendProgrammeSheet;
