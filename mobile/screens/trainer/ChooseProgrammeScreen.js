import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ProgrammeListScreen from '../../components/programmes/ProgrammeListScreen';
import SendProgrammeSheet from '../../components/programmes/SendProgrammeSheet';
import ScreenHeader from '../../components/ScreenHeader';
import { useOpenProgrammeDraft } from '../../src/hooks/useProgrammeDrafts';
import { useSheet } from '../../src/hooks/useSheet';

/** Sends a saved programme to `route.params.connection`. */
const ChooseProgrammeScreen = ({ route: { params } }) => {
    const { t } = useTranslation();
    const openDraft = useOpenProgrammeDraft();
    const sendSheet = useSheet();
    const [selectedDraft, setSelectedDraft] = useState(null);

    const selectDraft = (draft) => {
        setSelectedDraft(draft);
        sendSheet.open();
    };

    return (
        <>
            <ProgrammeListScreen
                header={<ScreenHeader title={t('programmeBuilder.send.fromChat')} />}
                onPress={({ id }) => openDraft(id, selectDraft)}
            />
            {selectedDraft && (
                <SendProgrammeSheet
                    draft={selectedDraft}
                    connection={params.connection}
                    {...sendSheet.props}
                />
            )}
        </>
    );
};

export default ChooseProgrammeScreen;
