import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServiceMutation } from '../../src/hooks/useService';
import { useAccount } from '../../src/hooks/useSession';
import { useSheet } from '../../src/hooks/useSheet';
import { useToast } from '../../src/hooks/useToast';
import { deleteLocalData } from '../../src/services/deletion';
import ConfirmSheet from '../ConfirmSheet';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';

const DeleteLocalDataRow = () => {
    const { t } = useTranslation();
    const { role } = useAccount();
    const sheet = useSheet();
    const showToast = useToast();
    const deletion = useServiceMutation(deleteLocalData, {
        onSuccess: () => showToast(t('settings.deleteLocal.done')),
    });

    return (
        <>
            <ListRow
                icon="trash-can-outline"
                title={t('settings.deleteLocal.action')}
                subtitle={t('settings.deleteLocal.hint')}
                isDestructive
                onPress={sheet.open}
            />
            <ConfirmSheet
                title={t('settings.deleteLocal.title')}
                text={t(`settings.deleteLocal.${role}`)}
                confirmTitle={t('settings.deleteLocal.confirm')}
                isDestructive
                onConfirm={deletion.mutate}
                {...sheet.props}
            />
        </>
    );
};

const DataRows = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <RowGroup label={t('settings.yourData')}>
            <ListRow
                icon="shield-check-outline"
                title={t('settings.privacy.title')}
                onPress={() => navigation.navigate('Privacy')}
            />
            <ListRow
                icon="export-variant"
                title={t('settings.export.title')}
                onPress={() => navigation.navigate('Export')}
            />
            <ListRow
                icon="import"
                title={t('settings.restore.title')}
                onPress={() => navigation.navigate('Restore')}
            />
            <DeleteLocalDataRow />
        </RowGroup>
    );
};

export default DataRows;
