import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTrainerProfile } from '../../src/hooks/useTrainerProfile';
import Badge from '../Badge';
import TabHeader from '../TabHeader';
import { STATUS_APPEARANCES } from './profileStatuses';

const TrainerHeader = (props) => {
    const { t } = useTranslation();
    const status = useTrainerProfile().data?.status;

    return (
        <TabHeader {...props}>
            {status && (
                <Badge
                    {...STATUS_APPEARANCES[status]}
                    text={t(`trainer.status.${status}.badge`)}
                    style={styles.badge}
                />
            )}
        </TabHeader>
    );
};

const styles = StyleSheet.create({
    badge: { maxWidth: '45%', marginRight: 8 },
});

export default TrainerHeader;
