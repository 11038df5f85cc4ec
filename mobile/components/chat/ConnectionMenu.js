import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppContext } from '../../src/hooks/useAppContext';
import { useServiceMutation } from '../../src/hooks/useService';
import { useToast } from '../../src/hooks/useToast';
import { blockAccount, endConnection } from '../../src/services/chat/connections';
import { getFirstName } from '../../src/utils/format';
import ConfirmSheet from '../ConfirmSheet';
import IconButton from '../IconButton';
import OptionSheet from '../OptionSheet';
import ReportSheet from './ReportSheet';

const OPTIONS = [
    { value: 'end', icon: 'account-remove-outline' },
    { value: 'report', icon: 'flag-outline' },
    { value: 'block', icon: 'cancel', isDestructive: true },
];

/** A header button with its sheets. Without a `connection`, `party` has `id` and `displayName`. */
const ConnectionMenu = ({ connection, party = connection.otherParty, onEnded, onBlocked }) => {
    const { t } = useTranslation();
    const { role } = useAppContext();
    const showToast = useToast();
    const [openSheetName, setOpenSheetName] = useState(null);
    const name = getFirstName(party.displayName);

    const endMutation = useServiceMutation(endConnection, {
        onSuccess: () => {
            showToast(t('chat.end.done', { name }));
            onEnded?.();
        },
    });
    const blockMutation = useServiceMutation(blockAccount, {
        onSuccess: () => {
            showToast(t('chat.block.done', { name }));
            onBlocked?.();
        },
    });

    const options = OPTIONS.filter(
        ({ value }) => value !== 'end' || connection?.state === 'active',
    ).map((option) => ({ ...option, label: t(`chat.${option.value}.option`, { name }) }));
    const getSheetProps = (sheetName) => ({
        isVisible: openSheetName === sheetName,
        onClose: () => setOpenSheetName(null),
    });

    return (
        <>
            <IconButton
                icon="dots-vertical"
                label={t('chat.moreOptions')}
                isDisabled={endMutation.isPending || blockMutation.isPending}
                onPress={() => setOpenSheetName('menu')}
            />
            <OptionSheet
                {...getSheetProps('menu')}
                title={party.displayName}
                options={options}
                onSelect={setOpenSheetName}
            />
            <ConfirmSheet
                {...getSheetProps('end')}
                title={t('chat.end.title', { name })}
                text={t(`chat.end.text.${role}`, { name })}
                confirmTitle={t('chat.end.option')}
                isDestructive
                onConfirm={() => endMutation.mutate(connection.id)}
            />
            <ReportSheet {...getSheetProps('report')} party={party} />
            <ConfirmSheet
                {...getSheetProps('block')}
                title={t('chat.block.title', { name })}
                text={t('chat.block.text', { name })}
                confirmTitle={t('chat.block.confirm')}
                isDestructive
                onConfirm={() => blockMutation.mutate(party.id)}
            />
        </>
    );
};

export default ConnectionMenu;
