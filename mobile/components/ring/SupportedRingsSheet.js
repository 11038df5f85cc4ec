import { useTranslation } from 'react-i18next';

import BottomSheet from '../BottomSheet';
import Button from '../Button';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';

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
            <RowGroup isPlain>
                {TOPICS.map(({ name, icon, color }) => (
                    <ListRow
                        key={name}
                        leading={<IconTile icon={icon} color={color} />}
                        title={t(`ring.supported.${name}.title`)}
                        subtitle={t(`ring.supported.${name}.text`)}
                    />
                ))}
            </RowGroup>
        </BottomSheet>
    );
};

export default SupportedRingsSheet;
