import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findOpenEnrollment } from '../../src/domain/training/enrollment';
import { useTrainingOverview } from '../../src/hooks/useTraining';
import { GOAL_GRADIENTS } from '../../src/theme/goalGradients';
import { formatProgrammeLength } from '../../src/utils/programmeText';
import { joinDetails } from '../../src/utils/trainingText';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import HeroCard from '../HeroCard';
import Icon from '../Icon';
import { GOAL_APPEARANCES } from '../profile/GoalField';
import ProgrammeGrid from '../training/ProgrammeGrid';

const GRID_WEEK_COUNT = 2;

/** A chat message of the kind 'programme'. Only the member's phone has its progress. */
const ProgrammeCard = ({ message: { clientId, body, payload, isOwn }, connection }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data: overview } = useTrainingOverview();
    const programme = { ...payload, id: `${connection.id}:${clientId}` };
    const { id, title, goal, weeks, days } = programme;
    const details = formatProgrammeLength(weeks, days.length);
    const enrollment = overview && findOpenEnrollment(overview, id);

    const openPreview = () => navigation.navigate('Programme', { programme });

    return (
        <Card style={[styles.card, isOwn ? styles.own : styles.received]}>
            <HeroCard gradient={GOAL_GRADIENTS[goal]} onPress={openPreview} style={styles.cover}>
                <Icon name={GOAL_APPEARANCES[goal].icon} size={32} />
                <View style={styles.titles}>
                    <AppText variant="label">
                        {joinDetails(
                            t(`training.programme.titles.${enrollment?.state ?? 'preview'}`),
                            t(`training.goals.${goal}`),
                        )}
                    </AppText>
                    <AppText variant="heading">{title}</AppText>
                    <AppText variant="detail">{details}</AppText>
                </View>
                {enrollment && (
                    <ProgrammeGrid enrollment={enrollment} maxWeekCount={GRID_WEEK_COUNT} />
                )}
            </HeroCard>
            <View style={styles.content}>
                {body !== '' && <AppText selectable>{body}</AppText>}
                <Button
                    isSmall
                    variant={isOwn || enrollment ? 'secondary' : 'primary'}
                    title={t('training.catalogue.view')}
                    aria-label={t('programmeBuilder.cardLabel', { title, details })}
                    onPress={openPreview}
                />
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { width: '82%', padding: 0, borderRadius: 20, overflow: 'hidden' },
    own: { borderBottomRightRadius: 6 },
    received: { borderBottomLeftRadius: 6 },
    cover: { gap: 10, padding: 14, borderRadius: 0 },
    titles: { gap: 2 },
    content: { gap: 12, padding: 14 },
});

export default ProgrammeCard;
