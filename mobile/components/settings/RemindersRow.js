import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useEnabledNoticeCount } from '../../src/hooks/useNotices';
import ListRow from '../ListRow';

const RemindersRow = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const count = useEnabledNoticeCount();

    return (
        <ListRow
            icon="bell-outline"
            title={t('notices.title')}
            value={t('notices.enabledCount', { count })}
            onPress={() => navigation.navigate('Reminders')}
        />
    );
};

export default RemindersRow;
