import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppContext } from '../../src/hooks/useAppContext';
import { useNoticePermission } from '../../src/hooks/useNotices';
import { useServiceMutation } from '../../src/hooks/useService';
import { requestNoticePermission } from '../../src/services/notices/notices';
import Button from '../Button';
import Card from '../Card';
import IconTile from '../IconTile';
import ListRow from '../ListRow';

const NoticePermissionCard = () => {
    const { t } = useTranslation();
    const { notifications } = useAppContext().adapters;
    const permission = useNoticePermission();
    const request = useServiceMutation(requestNoticePermission);
    const isDenied = permission === 'denied';

    if (permission === 'granted') {
        return null;
    }

    return (
        <Card style={styles.card}>
            <ListRow
                leading={
                    isDenied ? (
                        <IconTile icon="bell-off-outline" color="warning" size={40} />
                    ) : (
                        <IconTile icon="bell-ring-outline" size={40} />
                    )
                }
                title={t(`notices.permission.${permission}.title`)}
                subtitle={t(`notices.permission.${permission}.text`)}
            />
            <Button
                title={t(`notices.permission.${permission}.action`)}
                onPress={() =>
                    isDenied ? notifications.openPermissionSettings() : request.mutate()
                }
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { paddingTop: 4 },
});

export default NoticePermissionCard;
