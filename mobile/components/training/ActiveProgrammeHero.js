import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getWeekNumber, isLighterWeek } from '../../src/domain/training/programme';
import { useSheet } from '../../src/hooks/useSheet';
import { joinDetails } from '../../src/utils/trainingText';
import AppText from '../AppText';
import HeroCard from '../HeroCard';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import ProgrammeGrid from './ProgrammeGrid';
import ProgrammeMenu from './ProgrammeMenu';

const ActiveProgrammeHero = ({ enrollment, onOpen }) => {
    const { t } = useTranslation();
    const menuSheet = useSheet();
    const { programme, currentDay } = enrollment;
    const number = getWeekNumber(currentDay);

    return (
        <>
            <HeroCard style={styles.card}>
                <View style={styles.header}>
                    <View style={styles.titles}>
                        <AppText variant="label" color="textMedium">
                            {joinDetails(
                                t('training.weekOf', { number, total: programme.weeks }),
                                isLighterWeek(programme, number) && t('training.lighter'),
                            )}
                        </AppText>
                        <AppText role="heading" variant="value">
                            {programme.title}
                        </AppText>
                    </View>
                    <IconButton
                        icon="dots-horizontal"
                        label={t('training.programme.options')}
                        onPress={menuSheet.open}
                    />
                </View>
                <Touchable
                    aria-label={t('training.programme.viewWeeks')}
                    onPress={() => onOpen(programme)}
                >
                    <ProgrammeGrid enrollment={enrollment} maxWeekCount={3} />
                </Touchable>
            </HeroCard>
            <ProgrammeMenu enrollment={enrollment} {...menuSheet.props} />
        </>
    );
};

const styles = StyleSheet.create({
    card: { gap: 10 },
    header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -8 },
    titles: { flex: 1 },
});

export default ActiveProgrammeHero;
