import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getWeekNumber } from '../../src/domain/training/programme';
import { joinDetails } from '../../src/utils/trainingText';
import Card from '../Card';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import ActivateProgrammeButton from './ActivateProgrammeButton';

const PausedProgrammeCard = ({ enrollment, onOpen }) => {
    const { t } = useTranslation();
    const { programme, currentDay } = enrollment;
    const week = t('training.week', { number: getWeekNumber(currentDay) });

    return (
        <Card style={styles.card}>
            <ListRow
                leading={<IconTile icon="pause" color="warning" />}
                title={programme.title}
                subtitle={joinDetails(t('training.programme.paused'), week)}
                hasChevron={false}
                onPress={() => onOpen(programme)}
                style={styles.row}
            />
            <ActivateProgrammeButton
                isSmall
                programme={programme}
                pausedEnrollment={enrollment}
                title={t('training.resume')}
                aria-label={t('training.programme.resumeNamed', { title: programme.title })}
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 1 },
    row: { flex: 1 },
});

export default PausedProgrammeCard;
