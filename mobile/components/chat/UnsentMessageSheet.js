import { useTranslation } from 'react-i18next';

import { usePremium } from '../../src/hooks/usePremium';
import { useServiceMutation } from '../../src/hooks/useService';
import { deleteUnsentMessage, queueMessage } from '../../src/services/chat/outbox';
import OptionSheet from '../OptionSheet';

/** Says why the server refused `message`, and offers to send it again or delete it. */
const UnsentMessageSheet = ({ message, canRetry, ...sheetProps }) => {
    const { t } = useTranslation();
    const { requirePremium } = usePremium();
    const queueMutation = useServiceMutation(queueMessage);
    const deleteMutation = useServiceMutation(deleteUnsentMessage);

    const retryOption = { value: 'retry', icon: 'refresh', label: t('chat.unsent.retry') };
    const deleteOption = {
        value: 'delete',
        icon: 'trash-can-outline',
        label: t('chat.unsent.delete'),
        isDestructive: true,
    };
    const runOption = (value) =>
        value === 'retry'
            ? requirePremium('messaging', () => queueMutation.mutate(message))
            : deleteMutation.mutate(message.clientId);

    return (
        <OptionSheet
            title={t('chat.unsent.title')}
            text={t([`chat.unsent.reasons.${message?.errorCode}`, 'chat.unsent.reasons.unknown'])}
            options={canRetry ? [retryOption, deleteOption] : [deleteOption]}
            onSelect={runOption}
            {...sheetProps}
        />
    );
};

export default UnsentMessageSheet;
