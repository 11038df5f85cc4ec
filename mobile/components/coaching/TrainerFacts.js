import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatLanguages } from '../../src/utils/coachingText';
import { formatDate } from '../../src/utils/format';
import AppText from '../AppText';
import Card from '../Card';
import CardLabel from '../CardLabel';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';

const TrainerFacts = ({ trainer }) => {
    const { t } = useTranslation();
    const { bio, certification, priceNote } = trainer;

    return (
        <>
            {bio !== '' && (
                <Card style={styles.bio}>
                    <CardLabel>{t('coaching.detail.about')}</CardLabel>
                    <AppText>{bio}</AppText>
                </Card>
            )}
            <RowGroup>
                {certification && (
                    <ListRow
                        leading={<IconTile icon="certificate-outline" color="info" size={40} />}
                        title={t('coaching.detail.certifiedBy', { issuer: certification.issuer })}
                        subtitle={t('coaching.detail.validUntil', {
                            date: formatDate(certification.expiresOn, 'D MMM YYYY'),
                        })}
                    />
                )}
                <ListRow
                    leading={<IconTile icon="translate" size={40} />}
                    title={formatLanguages(trainer.languages)}
                    subtitle={t('coaching.detail.languages')}
                />
                {priceNote !== '' && (
                    <ListRow
                        leading={<IconTile icon="tag-outline" color="positive" size={40} />}
                        title={priceNote}
                        subtitle={t('coaching.detail.price')}
                    />
                )}
            </RowGroup>
        </>
    );
};

const styles = StyleSheet.create({
    bio: { gap: 8 },
});

export default TrainerFacts;
