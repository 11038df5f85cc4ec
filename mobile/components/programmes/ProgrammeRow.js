import { StyleSheet } from 'react-native';

import { GOAL_GRADIENTS } from '../../src/theme/goalGradients';
import { formatProgrammeLength, formatProgrammeTitle } from '../../src/utils/programmeText';
import HeroCard from '../HeroCard';
import Icon from '../Icon';
import ListRow from '../ListRow';
import { GOAL_APPEARANCES } from '../profile/GoalField';

/** A `ListRow` for `programme`, which has `title`, `goal` and `weeks`. */
const ProgrammeRow = ({ programme, workoutCount, ...rowProps }) => (
    <ListRow
        leading={
            <HeroCard gradient={GOAL_GRADIENTS[programme.goal]} style={styles.cover}>
                <Icon name={GOAL_APPEARANCES[programme.goal].icon} size={28} />
            </HeroCard>
        }
        title={formatProgrammeTitle(programme)}
        subtitle={formatProgrammeLength(programme.weeks, workoutCount)}
        {...rowProps}
    />
);

const styles = StyleSheet.create({
    cover: { padding: 14, borderRadius: 16 },
});

export default ProgrammeRow;
