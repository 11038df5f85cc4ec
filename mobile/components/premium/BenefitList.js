import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconTile from '../IconTile';
import ListRow from '../ListRow';

const BENEFITS = [
    { feature: 'messaging', icon: 'chat-outline', color: 'brand' },
    { feature: 'programmes', icon: 'dumbbell', color: 'info' },
    { feature: 'mealPlans', icon: 'silverware-fork-knife', color: 'positive' },
];

const BenefitList = ({ firstFeature }) => {
    const { t } = useTranslation();
    const benefits = [
        ...BENEFITS.filter(({ feature }) => feature === firstFeature),
        ...BENEFITS.filter(({ feature }) => feature !== firstFeature),
    ];

    return (
        <View>
            {benefits.map(({ feature, icon, color }) => (
                <ListRow
                    key={feature}
                    leading={<IconTile icon={icon} color={color} size={40} />}
                    title={t(`premium.benefits.${feature}.title`)}
                    subtitle={t(`premium.benefits.${feature}.text`)}
                    style={styles.row}
                />
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { paddingVertical: 7, paddingHorizontal: 6 },
});

export default BenefitList;
