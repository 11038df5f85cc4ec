import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../Card';
import IconTile from '../IconTile';
import ListRow from '../ListRow';

const UnsharedCategoryCard = ({ category, clientName }) => {
    const { t } = useTranslation();

    return (
        <Card style={styles.card}>
            <ListRow
                leading={<IconTile icon="lock-outline" color="textLow" size={40} />}
                title={t('trainer.client.notShared', {
                    context: category,
                    category: t(`coaching.categories.${category}`),
                })}
                subtitle={t('trainer.client.notSharedText', { name: clientName })}
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { paddingVertical: 4, borderStyle: 'dashed', backgroundColor: 'transparent' },
});

export default UnsharedCategoryCard;
