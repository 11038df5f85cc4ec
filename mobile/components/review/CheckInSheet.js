import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getWeekEnd } from '../../src/domain/weeklySummary';
import { useCloseThenRun } from '../../src/hooks/useCloseThenRun';
import { useServiceMutation } from '../../src/hooks/useService';
import { queueMessage } from '../../src/services/chat/outbox';
import { formatDateRange } from '../../src/utils/format';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import UnsavedChangesGuard from '../UnsavedChangesGuard';
import CheckInFields from './CheckInFields';

/** `connections` are the active ones. The form keeps its values while the sheet is closed. */
const CheckInSheet = ({ weekStart, connections, isVisible, onClose }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { closeThenRun, onHidden } = useCloseThenRun(onClose);
    const { control, handleSubmit, reset } = useForm({
        mode: 'onChange',
        defaultValues: { connectionId: null, energy: null, soreness: null, note: '' },
    });
    const [selectedId, note] = useWatch({ control, name: ['connectionId', 'note'] });
    const recipient =
        connections.length === 1 ? connections[0] : connections.find(({ id }) => id === selectedId);

    const sending = useServiceMutation(queueMessage, {
        onSuccess: (_, { connectionId }) =>
            closeThenRun(() => {
                reset();
                sending.reset();
                navigation.navigate('Chat', { connectionId });
            }),
    });
    const submitForm = handleSubmit(({ energy, soreness }) =>
        sending.mutate({
            connectionId: recipient.id,
            kind: 'check_in',
            body: note,
            payload: { weekStart, energy, soreness },
        }),
    );

    return (
        <>
            <BottomSheet
                title={t('chat.kinds.check_in')}
                text={t('review.checkIn.disclosure', {
                    name: recipient?.otherParty.displayName ?? t('review.checkIn.anyRecipient'),
                    range: formatDateRange(weekStart, getWeekEnd(weekStart)),
                })}
                isVisible={isVisible}
                onClose={onClose}
                onHidden={onHidden}
                footer={
                    <Button
                        icon="send"
                        title={t('review.checkIn.send')}
                        isDisabled={connections.length === 0}
                        // Also while the sheet closes, so that a second tap sends no duplicate.
                        isLoading={sending.isPending || sending.isSuccess}
                        onPress={submitForm}
                    />
                }
            >
                <CheckInFields control={control} connections={connections} />
            </BottomSheet>
            <UnsavedChangesGuard hasChanges={note.trim() !== ''} />
        </>
    );
};

export default CheckInSheet;
