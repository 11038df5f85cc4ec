import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BACKFILL_WEEK_COUNT } from '../../src/domain/sharing';
import { SUMMARY_CATEGORIES } from '../../src/domain/weeklySummary';
import { useServiceMutation } from '../../src/hooks/useService';
import { useSharedCategories } from '../../src/hooks/useSummaries';
import { useToast } from '../../src/hooks/useToast';
import {
    disableSharing,
    enableSharing,
    shareCurrentWeek,
} from '../../src/services/sharing/shareSettings';
import { CATEGORY_APPEARANCES } from '../../src/utils/coachingText';
import { getFirstName } from '../../src/utils/format';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import Button from '../Button';
import IconTile from '../IconTile';
import OfflineBanner from '../OfflineBanner';
import RowGroup from '../RowGroup';
import ToggleRow from '../ToggleRow';
import SharePreview from './SharePreview';

const CategoryToggle = ({ connection, category, isShared }) => {
    const { t } = useTranslation();
    const enableMutation = useServiceMutation(enableSharing, { errorNamespace: 'coaching' });
    const disableMutation = useServiceMutation(disableSharing);
    const isOn = isShared || enableMutation.isPending;
    const isRevocationQueued = !isOn && connection.sharing[category] && !disableMutation.isPending;

    return (
        <ToggleRow
            leading={<IconTile {...CATEGORY_APPEARANCES[category]} size={40} />}
            title={t(`coaching.categories.${category}`)}
            subtitle={t(
                isRevocationQueued
                    ? 'coaching.sharing.revoking'
                    : `coaching.sharing.descriptions.${category}`,
            )}
            isOn={isOn}
            isDisabled={enableMutation.isPending}
            onChange={() =>
                (isOn ? disableMutation : enableMutation).mutate({
                    connectionId: connection.id,
                    category,
                })
            }
            style={styles.toggle}
        />
    );
};

const ShareSettingsSheet = ({ connection, isVisible, onClose }) => {
    const { t } = useTranslation();
    const showToast = useToast();
    const sharedCategories = useSharedCategories(connection);
    const name = getFirstName(connection.otherParty.displayName);
    const shareMutation = useServiceMutation(shareCurrentWeek, {
        errorNamespace: 'coaching',
        onSuccess: () => showToast(t('coaching.sharing.weekShared', { name })),
    });

    return (
        <BottomSheet
            isVisible={isVisible}
            onClose={onClose}
            // A growing preview must not move another toggle under the member's finger.
            isFullHeight
            title={t('coaching.sharing.title', { name })}
            footer={
                <>
                    {sharedCategories.length > 0 && (
                        <Button
                            variant="text"
                            isSmall
                            title={t('coaching.sharing.shareWeek')}
                            isLoading={shareMutation.isPending}
                            onPress={() => shareMutation.mutate(connection.id)}
                        />
                    )}
                    <Button title={t('common.actions.done')} onPress={onClose} />
                </>
            }
        >
            <AppText variant="detail" color="textMedium">
                {t('coaching.sharing.text', { name, weekCount: BACKFILL_WEEK_COUNT })}
            </AppText>
            <OfflineBanner text={t('coaching.sharing.offline')} />
            <RowGroup isPlain>
                {SUMMARY_CATEGORIES.map((category) => (
                    <CategoryToggle
                        key={category}
                        connection={connection}
                        category={category}
                        isShared={sharedCategories.includes(category)}
                    />
                ))}
            </RowGroup>
            <SharePreview categories={sharedCategories} trainerName={name} />
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    toggle: { paddingVertical: 9 },
});

export default ShareSettingsSheet;
