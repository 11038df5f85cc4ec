import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listMuscles } from '../../src/domain/training/exercises';
import { computeVolumeKg, listLogSets } from '../../src/domain/training/records';
import { RPE_RANGE } from '../../src/domain/training/setInput';
import { useUnits } from '../../src/hooks/useSettings';
import { useExerciseSheet } from '../../src/hooks/useTraining';
import { describeVolume, formatSet } from '../../src/utils/trainingText';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import StatRow from '../StatRow';
import ExerciseRow from './ExerciseRow';
import ExerciseSheet from './ExerciseSheet';
import MuscleMap from './MuscleMap';

const RECORD_BADGE = { icon: 'trophy', color: 'warning' };

const LogDetail = ({ log, records }) => {
    const { t } = useTranslation();
    const units = useUnits();
    const exerciseSheet = useExerciseSheet();
    const sets = listLogSets(log);
    const volumeKg = computeVolumeKg(sets);
    const muscles = listMuscles(log.exercises.map(({ exerciseId }) => exerciseId));
    const recordSetIds = records.map(({ set }) => set.id);

    return (
        <>
            <Card style={styles.stats}>
                <StatRow
                    stats={[
                        {
                            label: t('training.stats.time'),
                            value: log.durationMin,
                            unit: t('common.units.min'),
                        },
                        volumeKg > 0
                            ? describeVolume(volumeKg, units)
                            : { label: t('training.stats.sets'), value: sets.length },
                        {
                            label: t('training.stats.rpe'),
                            value: log.rpe,
                            unit: `/ ${RPE_RANGE.max}`,
                        },
                    ]}
                />
            </Card>
            {records.length > 0 && (
                <RowGroup label={t('training.log.records', { count: records.length })}>
                    {records.map(({ exerciseId, name, set, previousSet }) => (
                        <ListRow
                            key={exerciseId}
                            leading={<IconTile size={40} {...RECORD_BADGE} />}
                            title={name}
                            subtitle={t('training.log.previousBest', {
                                set: formatSet(previousSet, units),
                            })}
                            trailing={
                                <AppText variant="row" color="warning" maxFontSizeMultiplier={1.3}>
                                    {formatSet(set, units)}
                                </AppText>
                            }
                        />
                    ))}
                </RowGroup>
            )}
            <RowGroup label={t('training.log.exercises')}>
                {log.exercises.map((exercise, index) => (
                    <View key={index}>
                        <ExerciseRow
                            exercise={exercise}
                            subtitle={t('training.sets', { count: exercise.sets.length })}
                            onPress={() => exerciseSheet.open(exercise)}
                        />
                        <View style={styles.sets}>
                            {exercise.sets.map((set) => (
                                <Badge
                                    key={set.id}
                                    color="textMedium"
                                    text={formatSet(set, units)}
                                    {...(recordSetIds.includes(set.id) && RECORD_BADGE)}
                                />
                            ))}
                        </View>
                    </View>
                ))}
            </RowGroup>
            {muscles.primary.length > 0 && (
                <RowGroup label={t('training.log.muscles')}>
                    <View style={styles.muscles}>
                        <MuscleMap muscles={muscles} />
                    </View>
                </RowGroup>
            )}
            <ExerciseSheet initialTab="history" {...exerciseSheet.props} />
        </>
    );
};

const styles = StyleSheet.create({
    stats: { paddingHorizontal: 4 },
    sets: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingBottom: 14 },
    muscles: { paddingVertical: 12 },
});

export default LogDetail;
