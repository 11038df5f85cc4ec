import { useTranslation } from 'react-i18next';

import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import ProgrammeCatalogue from '../../components/training/ProgrammeCatalogue';
import { BLANK_PROGRAMME } from '../../src/domain/programmes/programmeDraft';
import { useAppContext } from '../../src/hooks/useAppContext';
import { openNewProgrammeDraft } from '../../src/services/programmes/programmeDrafts';

const NewProgrammeScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const context = useAppContext();

    const openBuilder = (programme) =>
        navigation.replace('ProgrammeBuilder', {
            programmeId: openNewProgrammeDraft(context, programme),
        });

    return (
        <Screen header={<ScreenHeader title={t('programmeBuilder.create.title')} />}>
            <RowGroup>
                <ListRow
                    leading={<IconTile icon="pencil-plus-outline" />}
                    title={t('programmeBuilder.create.blank')}
                    subtitle={t('programmeBuilder.create.blankText')}
                    onPress={() => openBuilder(BLANK_PROGRAMME)}
                />
            </RowGroup>
            <SectionHeader title={t('programmeBuilder.create.adapt')} />
            <ProgrammeCatalogue onOpen={openBuilder} />
        </Screen>
    );
};

export default NewProgrammeScreen;
