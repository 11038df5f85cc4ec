import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listProgrammes } from '../../src/content/programmes';
import { GOALS } from '../../src/domain/profile';
import { useAppContext } from '../../src/hooks/useAppContext';
import { DARK_COLORS } from '../../src/theme/colors';
import { GOAL_GRADIENTS } from '../../src/theme/goalGradients';
import { joinDetails } from '../../src/utils/trainingText';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import HeroCard from '../HeroCard';
import Icon from '../Icon';
import ChipScroller from './ChipScroller';

const ProgrammeTile = ({ programme, onPress }) => {
    const { t } = useTranslation();
    const { role } = useAppContext();
    const { title, goal, icon, weeks, setting, premium } = programme;
    const tier =
        role === 'member' && t(premium ? 'training.catalogue.premium' : 'training.catalogue.free');
    const details = joinDetails(
        t('training.weeks', { count: weeks }),
        t(`training.settings.${setting}`),
    );

    return (
        <Card
            aria-label={[title, details, tier].filter(Boolean).join(', ')}
            onPress={onPress}
            style={styles.tile}
        >
            <HeroCard gradient={GOAL_GRADIENTS[goal]} style={styles.cover}>
                <Icon name={icon} size={46} />
                {tier && <Badge text={tier} style={styles.badge} />}
            </HeroCard>
            <View style={styles.texts}>
                <AppText variant="row">{title}</AppText>
                <AppText variant="detail" color="textMedium">
                    {details}
                </AppText>
            </View>
        </Card>
    );
};

const ProgrammeCatalogue = ({ onOpen }) => {
    const { t } = useTranslation();
    const [goal, setGoal] = useState(null);
    const options = [null, ...GOALS].map((value) => ({
        value,
        label: t(`training.goals.${value ?? 'all'}`),
    }));

    return (
        <View>
            <ChipScroller
                label={t('profile.fields.goal')}
                options={options}
                value={goal}
                onChange={setGoal}
            />
            <View style={styles.grid}>
                {listProgrammes(goal).map((programme) => (
                    <View key={programme.id} style={styles.cell}>
                        <ProgrammeTile programme={programme} onPress={() => onOpen(programme)} />
                    </View>
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6, marginBottom: -6 },
    cell: { width: '50%', padding: 6 },
    tile: { flexGrow: 1, padding: 0, overflow: 'hidden' },
    cover: { padding: 12, paddingTop: 34, borderRadius: 0 },
    badge: {
        position: 'absolute',
        top: 10,
        right: 10,
        backgroundColor: `${DARK_COLORS.background}66`,
    },
    texts: { gap: 1, padding: 12 },
});

export default ProgrammeCatalogue;
