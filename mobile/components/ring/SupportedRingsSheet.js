import { useTranslation } from 'react-i18next';

import BottomSheet from '../BottomSheet';
import Button from '../Button';
import TopicList from '../TopicList';

const TOPICS = [
    { name: 'models', icon: 'check-decagram-outline', color: 'positive' },
    { name: 'otherApp', icon: 'cellphone-link-off', color: 'info' },
    { name: 'otherFirmware', icon: 'cancel', color: 'warning' },
];

const SupportedRingsSheet = (sheetProps) => {
    const { t } = useTranslation();

    return (
        <BottomSheet
            title={t('ring.supported.title')}
            footer={<Button title={t('common.actions.done')} onPress={sheetProps.onClose} />}
            {...sheetProps}
        >
            <TopicList isPlain textKey="ring.supported" topics={TOPICS} />
        </BottomSheet>
    );
};

export default SupportedRingsSheet;
