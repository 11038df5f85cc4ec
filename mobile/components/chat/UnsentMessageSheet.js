import { useTranslation } from 'react-i18next';

import { usePremium } from '../../src/hooks/usePremium';
import { useServiceMutation } from '../../src/hooks/useService';
import { saveDraft } from '../../src/services/chat/connections';
import { deleteUnsentMessage, queueMessage } from '../../src/services/chat/outbox';
import OptionSheet from '../OptionSheet';

/** Says why `message` was not sent, and offers to send it again or delete it. */
const UnsentMessageSheet = ({ message, canRetry, ...sheetProps }) => {
    const { t } = useTranslation();
    const { requirePremium } = usePremium();
    const queueMutation = useServiceMutation(queueMessage);
    const deleteMutation = useServiceMutation(deleteUnsentMessage);
    const draftMutation = useServiceMutation(saveDraft);
    const isDraft = message?.status === 'draft';
    const reason = isDraft ? 'draft' : message?.errorCode;

    const retryOption = { value: 'retry', icon: 'refresh', label: t('chat.unsent.retry') };
    const deleteOption = {
        value: 'delete',
        icon: 'trash-can-outline',
        label: t('chat.unsent.delete'),
        isDestructive: true,
    };
    const deleteMessage = () =>
        isDraft
            ? draftMutation.mutate({ connectionId: message.connectionId, draft: '' })
            : deleteMutation.mutate(message.clientId);
    const runOption = (value) =>
        value === 'retry'
            ? requirePremium('messaging', () => queueMutation.mutate(message))
            : deleteMessage();

    return (
        <OptionSheet
            title={t('chat.unsent.title')}
            text={t([`chat.unsent.reasons.${reason}`, 'chat.unsent.reasons.unknown'])}
            options={canRetry && !isDraft ? [retryOption, deleteOption] : [deleteOption]}
            onSelect={runOption}
            {...sheetProps}
        />
    );
};

export default UnsentMessageSheet;
