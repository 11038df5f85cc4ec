import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import OptionSheet from '../../components/OptionSheet';
import ProgrammeListScreen from '../../components/programmes/ProgrammeListScreen';
import TabHeader from '../../components/TabHeader';
import { useOpenProgrammeDraft } from '../../src/hooks/useProgrammeDrafts';
import { useSheet } from '../../src/hooks/useSheet';
import { useToast } from '../../src/hooks/useToast';
import { useTrainingMutation } from '../../src/hooks/useTraining';
import {
    deleteProgrammeDraft,
    duplicateProgrammeDraft,
    saveProgrammeDraft,
} from '../../src/services/programmes/programmeDrafts';
import { formatProgrammeTitle } from '../../src/utils/programmeText';

const TrainerProgrammesScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const showToast = useToast();
    const openDraft = useOpenProgrammeDraft();
    const menuSheet = useSheet();
    const [menuProgramme, setMenuProgramme] = useState(null);
    const restoreMutation = useTrainingMutation(saveProgrammeDraft);
    const deleteMutation = useTrainingMutation(deleteProgrammeDraft, {
        onSuccess: (draft) =>
            showToast(t('programmeBuilder.list.deleted'), {
                onUndo: () => restoreMutation.mutate(draft),
            }),
    });
    const duplicateMutation = useTrainingMutation(duplicateProgrammeDraft, {
        onSuccess: () => showToast(t('programmeBuilder.list.duplicated')),
    });

    const openScreen = (routeName, programmeId) =>
        openDraft(programmeId, () => navigation.navigate(routeName, { programmeId }));
    const openMenu = (programme) => {
        setMenuProgramme(programme);
        menuSheet.open();
    };
    const menuOptions = [
        {
            value: (programmeId) => openScreen('ChooseClient', programmeId),
            icon: 'send-outline',
            label: t('programmeBuilder.send.toClient'),
        },
        {
            value: duplicateMutation.mutate,
            icon: 'content-copy',
            label: t('programmeBuilder.list.duplicate'),
        },
        {
            value: deleteMutation.mutate,
            icon: 'trash-can-outline',
            label: t('common.actions.delete'),
            isDestructive: true,
        },
    ];

    return (
        <>
            <ProgrammeListScreen
                header={
                    <TabHeader
                        title={t('common.tabs.Programmes')}
                        subtitle={t('programmeBuilder.list.subtitle')}
                    />
                }
                onPress={({ id }) => openScreen('ProgrammeBuilder', id)}
                onOptionsPress={openMenu}
            />
            <OptionSheet
                title={menuProgramme && formatProgrammeTitle(menuProgramme)}
                options={menuOptions}
                onSelect={(runAction) => runAction(menuProgramme.id)}
                {...menuSheet.props}
            />
        </>
    );
};

export default TrainerProgrammesScreen;
