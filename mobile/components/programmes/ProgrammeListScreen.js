import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppContext } from '../../src/hooks/useAppContext';
import { useTrainerProgrammes } from '../../src/hooks/useProgrammeDrafts';
import { openNewProgrammeDraft } from '../../src/services/programmes/programmeDrafts';
import { sizes } from '../../src/theme/tokens';
import { formatProgrammeTitle } from '../../src/utils/programmeText';
import Button from '../Button';
import Card from '../Card';
import ListScreen from '../coaching/ListScreen';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import IconButton from '../IconButton';
import SectionHeader from '../SectionHeader';
import ProgrammeCatalogue from '../training/ProgrammeCatalogue';
import ProgrammeRow from './ProgrammeRow';

/** The trainer's saved programmes. `onPress` and the optional `onOptionsPress` get a summary. */
const ProgrammeListScreen = ({ header, onPress, onOptionsPress }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const context = useAppContext();
    const programmesQuery = useTrainerProgrammes();
    const createAction = {
        icon: 'plus',
        title: t('programmeBuilder.create.title'),
        onPress: () => navigation.navigate('NewProgramme'),
    };

    const openBuilder = (programme) =>
        navigation.navigate('ProgrammeBuilder', {
            programmeId: openNewProgrammeDraft(context, programme),
        });

    const renderProgramme = ({ item: programme }) => (
        <Card style={styles.card}>
            <ProgrammeRow
                programme={programme}
                workoutCount={programme.workoutCount}
                hasChevron={!onOptionsPress}
                onPress={() => onPress(programme)}
                style={styles.row}
            />
            {onOptionsPress && (
                <IconButton
                    icon="dots-vertical"
                    color="textMedium"
                    label={t('programmeBuilder.list.options', {
                        title: formatProgrammeTitle(programme),
                    })}
                    onPress={() => onOptionsPress(programme)}
                />
            )}
        </Card>
    );

    return (
        <ListScreen
            header={header}
            data={programmesQuery.data}
            keyExtractor={({ id }) => id}
            renderItem={renderProgramme}
        >
            {programmesQuery.isLoadingError && <ErrorState query={programmesQuery} />}
            {programmesQuery.data?.length === 0 && (
                <>
                    <EmptyState
                        icon="clipboard-text-outline"
                        title={t('programmeBuilder.list.empty.title')}
                        text={t('programmeBuilder.list.empty.text')}
                        action={createAction}
                    />
                    <SectionHeader title={t('programmeBuilder.create.adapt')} />
                    <ProgrammeCatalogue onOpen={openBuilder} />
                </>
            )}
            {programmesQuery.data?.length > 0 && (
                <Button variant={onOptionsPress ? 'primary' : 'secondary'} {...createAction} />
            )}
        </ListScreen>
    );
};

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        marginBottom: sizes.gap,
        paddingVertical: 0,
        paddingLeft: 12,
        paddingRight: 6,
    },
    row: { flex: 1 },
});

export default ProgrammeListScreen;
