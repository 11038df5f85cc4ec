import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../components/AppText';
import BottomSheet from '../components/BottomSheet';
import ListRow from '../components/ListRow';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import LICENCES from '../src/content/licences.json';
import { useSheet } from '../src/hooks/useSheet';

const LicencesScreen = () => {
    const { t } = useTranslation();
    const sheet = useSheet();
    const [selectedEntry, setSelectedEntry] = useState(LICENCES[0]);

    const showEntry = (entry) => {
        setSelectedEntry(entry);
        sheet.open();
    };

    return (
        <Screen header={<ScreenHeader title={t('settings.licences')} />}>
            <RowGroup>
                {LICENCES.map((entry) => (
                    <ListRow
                        key={entry.name}
                        title={entry.name}
                        subtitle={entry.licence}
                        onPress={() => showEntry(entry)}
                    />
                ))}
            </RowGroup>
            <BottomSheet title={selectedEntry.name} {...sheet.props}>
                <AppText variant="detail" color="textMedium" selectable>
                    {selectedEntry.text}
                </AppText>
            </BottomSheet>
        </Screen>
    );
};

export default LicencesScreen;
