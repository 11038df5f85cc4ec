import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../Button';
import Card from '../Card';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import { STATUS_APPEARANCES } from './profileStatuses';

/** Explains why the trainer is not listed. Renders nothing for a verified profile. */
const ProfileStatusCard = ({ profile: { status, rejectionReason } }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();

    if (status === 'verified') {
        return null;
    }

    return (
        <Card style={styles.card}>
            <ListRow
                leading={<IconTile {...STATUS_APPEARANCES[status]} />}
                title={t(`trainer.status.${status}.title`)}
                subtitle={t(`trainer.status.${status}.text`, { reason: rejectionReason })}
                style={styles.row}
            />
            {status !== 'pending' && (
                <Button
                    isSmall
                    title={t(`trainer.status.${status}.action`)}
                    onPress={() => navigation.navigate('TrainerProfileEdit')}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 14 },
    row: { alignItems: 'flex-start', paddingVertical: 0 },
});

export default ProfileStatusCard;
