import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../src/hooks/useClock';
import { useServiceMutation } from '../../src/hooks/useService';
import { useSheet } from '../../src/hooks/useSheet';
import { useToast } from '../../src/hooks/useToast';
import { acceptRequest, declineRequest } from '../../src/services/chat/connections';
import { formatRelativeTime, getFirstName } from '../../src/utils/format';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import ConnectionMenu from '../chat/ConnectionMenu';
import PartyAvatar from '../coaching/PartyAvatar';
import ConfirmSheet from '../ConfirmSheet';
import ListRow from '../ListRow';

const RequestCard = ({ connection: { id, createdAt, note, otherParty: member } }) => {
    const { t } = useTranslation();
    const now = useNow();
    const showToast = useToast();
    const declineSheet = useSheet();
    const name = getFirstName(member.displayName);
    const getMutationOptions = (toastKey) => ({
        errorNamespace: 'trainer',
        onSuccess: () => showToast(t(toastKey, { name })),
    });
    const acceptMutation = useServiceMutation(
        acceptRequest,
        getMutationOptions('trainer.request.accepted'),
    );
    const declineMutation = useServiceMutation(
        declineRequest,
        getMutationOptions('trainer.request.declined'),
    );

    return (
        <Card style={styles.card}>
            <ListRow
                leading={<PartyAvatar party={member} />}
                title={member.displayName}
                subtitle={formatRelativeTime(Date.parse(createdAt), now)}
                trailing={<ConnectionMenu party={member} />}
                style={styles.member}
            />
            {note !== '' && (
                <AppText color="textMedium">{t('trainer.request.note', { note })}</AppText>
            )}
            <View style={styles.actions}>
                <Button
                    variant="secondary"
                    isSmall
                    title={t('trainer.request.decline')}
                    aria-label={t('trainer.request.declineName', { name: member.displayName })}
                    isLoading={declineMutation.isPending}
                    isDisabled={acceptMutation.isPending}
                    onPress={declineSheet.open}
                    style={styles.action}
                />
                <Button
                    isSmall
                    title={t('trainer.request.accept')}
                    aria-label={t('trainer.request.acceptName', { name: member.displayName })}
                    isLoading={acceptMutation.isPending}
                    isDisabled={declineMutation.isPending}
                    onPress={() => acceptMutation.mutate(id)}
                    style={styles.action}
                />
            </View>
            <ConfirmSheet
                {...declineSheet.props}
                title={t('trainer.request.declineTitle', { name })}
                text={t('trainer.request.declineText', { name })}
                confirmTitle={t('trainer.request.declineConfirm')}
                isDestructive
                onConfirm={() => declineMutation.mutate(id)}
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 10 },
    member: { marginRight: -12, paddingVertical: 0 },
    actions: { flexDirection: 'row', gap: 8 },
    action: { flex: 1 },
});

export default RequestCard;
