import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listEquipment } from '../../src/domain/training/exercises';
import { countWeeklyWorkouts, estimateMinutes } from '../../src/domain/training/programme';
import { GOAL_GRADIENTS } from '../../src/theme/goalGradients';
import { formatNumber } from '../../src/utils/format';
import { computeMean } from '../../src/utils/math';
import { joinDetails } from '../../src/utils/trainingText';
import AppText from '../AppText';
import Card from '../Card';
import HeroCard from '../HeroCard';
import Icon from '../Icon';
import { GOAL_APPEARANCES } from '../profile/GoalField';
import StatRow from '../StatRow';
import ProgrammeGrid from './ProgrammeGrid';

/** The cover and key figures of any programme, with the progress of `enrollment` if given. */
const ProgrammeOverview = ({ programme, enrollment }) => {
    const { t } = useTranslation();
    const { title, goal, weeks, days, description, setting, level, icon } = programme;
    const equipment = listEquipment(programme).map((item) => t(`training.equipment.${item}`));

    return (
        <>
            <HeroCard gradient={GOAL_GRADIENTS[goal]} style={styles.card}>
                <Icon name={icon ?? GOAL_APPEARANCES[goal].icon} size={44} />
                <View style={styles.texts}>
                    <AppText variant="label">
                        {joinDetails(
                            t(`training.goals.${goal}`),
                            setting && t(`training.settings.${setting}`),
                            level && t(`training.levels.${level}`),
                        )}
                    </AppText>
                    <AppText role="heading" variant="title">
                        {title}
                    </AppText>
                    {Boolean(description) && <AppText variant="detail">{description}</AppText>}
                </View>
                {enrollment && <ProgrammeGrid enrollment={enrollment} />}
            </HeroCard>
            <Card style={styles.card}>
                <StatRow
                    stats={[
                        { label: t('training.stats.weeks'), value: weeks },
                        {
                            label: t('training.stats.daysPerWeek'),
                            value: countWeeklyWorkouts(programme),
                            unit: '×',
                        },
                        {
                            label: t('training.stats.average'),
                            value: formatNumber(computeMean(days.map(estimateMinutes))),
                            unit: t('common.units.min'),
                        },
                    ]}
                />
                {equipment.length > 0 && (
                    <AppText variant="detail" color="textMedium" align="center">
                        {t('training.programme.kit', {
                            equipment: equipment.join(', ').toLowerCase(),
                        })}
                    </AppText>
                )}
            </Card>
        </>
    );
};

const styles = StyleSheet.create({
    card: { gap: 12 },
    texts: { gap: 3 },
});

export default ProgrammeOverview;
