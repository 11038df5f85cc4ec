import { useTranslation } from 'react-i18next';

import AppText from '../components/AppText';
import Avatar from '../components/Avatar';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import ErrorState from '../components/ErrorState';
import ListRow from '../components/ListRow';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import Skeleton from '../components/Skeleton';
import { useBlocks } from '../src/hooks/useChat';
import { useNow } from '../src/hooks/useClock';
import { useServiceMutation } from '../src/hooks/useService';
import { useToast } from '../src/hooks/useToast';
import { unblockAccount } from '../src/services/chat/connections';
import { formatRelativeTime, getFirstName } from '../src/utils/format';

const BlockRow = ({ block: { accountId, displayName, createdAt } }) => {
    const { t } = useTranslation();
    const now = useNow();
    const showToast = useToast();
    const { mutate, isPending } = useServiceMutation(unblockAccount, {
        onSuccess: () => showToast(t('chat.blocked.done', { name: getFirstName(displayName) })),
    });

    return (
        <ListRow
            leading={<Avatar name={displayName} size={40} />}
            title={displayName}
            subtitle={t('chat.blocked.since', {
                time: formatRelativeTime(Date.parse(createdAt), now),
            })}
            trailing={
                <Button
                    variant="text"
                    isSmall
                    title={t('chat.blocked.unblock')}
                    aria-label={t('chat.blocked.unblockLabel', { name: displayName })}
                    isLoading={isPending}
                    onPress={() => mutate(accountId)}
                />
            }
        />
    );
};

const BlockedPeopleScreen = () => {
    const { t } = useTranslation();
    const blocksQuery = useBlocks();
    const blocks = blocksQuery.data;

    return (
        <Screen header={<ScreenHeader title={t('chat.blocked.title')} />}>
            {blocksQuery.isPending && <Skeleton rowCount={2} />}
            {blocksQuery.isLoadingError && <ErrorState query={blocksQuery} />}
            {blocks?.length === 0 && (
                <EmptyState
                    icon="shield-check-outline"
                    title={t('chat.blocked.emptyTitle')}
                    text={t('chat.blocked.emptyText')}
                />
            )}
            {blocks?.length > 0 && (
                <>
                    <RowGroup>
                        {blocks.map((block) => (
                            <BlockRow key={block.accountId} block={block} />
                        ))}
                    </RowGroup>
                    <AppText variant="detail" color="textMedium">
                        {t('chat.blocked.text')}
                    </AppText>
                </>
            )}
        </Screen>
    );
};

export default BlockedPeopleScreen;
