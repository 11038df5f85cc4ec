import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ProgrammeOverview from '../../components/training/ProgrammeOverview';
import ProgrammeWeeks from '../../components/training/ProgrammeWeeks';

/** Shows the payload in `route.params.programme` as a client sees it. */
const ProgrammePreviewScreen = ({ route: { params } }) => {
    const { t } = useTranslation();

    return (
        <Screen header={<ScreenHeader title={t('programmeBuilder.builder.preview')} />}>
            <ProgrammeOverview programme={params.programme} />
            <ProgrammeWeeks programme={params.programme} />
        </Screen>
    );
};

export default ProgrammePreviewScreen;
