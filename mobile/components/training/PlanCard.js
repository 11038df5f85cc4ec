import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../AppText';
import Badge from '../Badge';
import Button from '../Button';
import Card from '../Card';
import CardLabel from '../CardLabel';
import IconTile from '../IconTile';
import ListRow from '../ListRow';

/**
 * Today's training. As a row it shows `subtitle`, and ends with the button in `rowAction` or is
 * pressable as a whole. With `isDetailed` it shows `badge`, `text` and the buttons in `actions`.
 */
const PlanCard = ({
    isDetailed,
    icon,
    color,
    title,
    subtitle,
    rowAction,
    onPress,
    badge,
    text = subtitle,
    actions,
}) => {
    const { t } = useTranslation();

    if (!isDetailed) {
        return (
            <Card style={styles.rowCard}>
                <ListRow
                    leading={<IconTile icon={icon} color={color} />}
                    title={title}
                    subtitle={subtitle}
                    trailing={rowAction && <Button isSmall {...rowAction} />}
                    onPress={onPress}
                />
            </Card>
        );
    }
    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <CardLabel>{t('common.time.today')}</CardLabel>
                {badge && <Badge {...badge} />}
            </View>
            <AppText role="heading" variant="heading">
                {title}
            </AppText>
            <AppText variant="detail" color="textMedium">
                {text}
            </AppText>
            <View style={styles.actions}>
                {actions.map((action, index) => (
                    <Button
                        key={action.title}
                        isSmall
                        style={index === 0 ? styles.mainAction : styles.action}
                        {...action}
                    />
                ))}
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    rowCard: { paddingVertical: 1 },
    card: { gap: 4 },
    header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 8 },
    mainAction: { flexGrow: 8 },
    action: { flexGrow: 1 },
});

export default PlanCard;
