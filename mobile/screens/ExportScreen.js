import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../components/Banner';
import Button from '../components/Button';
import OptionCards from '../components/OptionCards';
import PageTitle from '../components/PageTitle';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import TransferProgress from '../components/settings/TransferProgress';
import { useProgressMutation } from '../src/hooks/useProgressMutation';
import { useAccount } from '../src/hooks/useSession';
import { useToast } from '../src/hooks/useToast';
import { exportCsv } from '../src/services/dataTransfer/exportCsv';
import { exportData } from '../src/services/dataTransfer/exportData';

const FORMATS = {
    full: {
        icon: 'archive-outline',
        color: 'brand',
        service: exportData,
        roles: ['member', 'trainer'],
    },
    csv: { icon: 'table-large', color: 'positive', service: exportCsv, roles: ['member'] },
};

const ExportScreen = () => {
    const { t } = useTranslation();
    const { role } = useAccount();
    const showToast = useToast();
    const [format, setFormat] = useState('full');
    const transfer = useProgressMutation(FORMATS[format].service, {
        onSuccess: (isShared) => isShared && showToast(t('settings.export.done')),
    });
    const options = Object.entries(FORMATS)
        .filter(([, { roles }]) => roles.includes(role))
        .map(([value, { icon, color }]) => ({
            value,
            icon,
            color,
            label: t(`settings.export.${value}.label`),
            description: t(`settings.export.${value}.description`),
        }));

    return (
        <Screen
            header={<ScreenHeader title={t('settings.export.title')} />}
            footer={
                transfer.isPending ? (
                    <TransferProgress
                        label={t('settings.export.progress')}
                        percent={transfer.percent}
                    />
                ) : (
                    <Button
                        icon="export-variant"
                        title={t('settings.export.action')}
                        onPress={transfer.startMutation}
                    />
                )
            }
        >
            <PageTitle title={t('settings.export.heading')} text={t('settings.export.text')} />
            <OptionCards
                label={t('settings.export.format')}
                options={options}
                value={format}
                onChange={setFormat}
            />
            <Banner
                icon="lock-open-variant-outline"
                color="info"
                text={t('settings.export.warning')}
            />
        </Screen>
    );
};

export default ExportScreen;
