import { useTranslation } from 'react-i18next';

import { useSheet } from '../../src/hooks/useSheet';
import { useSharedCategories } from '../../src/hooks/useSummaries';
import { formatSharingCount } from '../../src/utils/coachingText';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import ShareSettingsSheet from './ShareSettingsSheet';

const SharingCard = ({ connection }) => {
    const { t } = useTranslation();
    const sheet = useSheet();
    const sharedCategories = useSharedCategories(connection);

    return (
        <>
            <RowGroup>
                <ListRow
                    leading={<IconTile icon="shield-account-outline" size={40} />}
                    title={t('coaching.sharing.open')}
                    subtitle={formatSharingCount(sharedCategories)}
                    onPress={sheet.open}
                />
            </RowGroup>
            <ShareSettingsSheet connection={connection} {...sheet.props} />
        </>
    );
};

export default SharingCard;
