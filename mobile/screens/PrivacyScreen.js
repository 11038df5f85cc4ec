import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../components/AppText';
import HeroCard from '../components/HeroCard';
import IconTile from '../components/IconTile';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import CrashReportsRow from '../components/settings/CrashReportsRow';
import TopicList from '../components/TopicList';
import { useAccount } from '../src/hooks/useSession';

const ACCOUNT_TOPIC = { name: 'account', icon: 'account-outline', color: 'brand' };
const MESSAGES_TOPIC = { name: 'messages', icon: 'chat-outline', color: 'info' };

const SENT_TOPICS = {
    member: [
        ACCOUNT_TOPIC,
        { name: 'meals', icon: 'silverware-fork-knife', color: 'positive' },
        MESSAGES_TOPIC,
        { name: 'summaries', icon: 'chart-box-outline', color: 'activity' },
        { name: 'purchases', icon: 'crown-outline', color: 'warning' },
    ],
    trainer: [
        ACCOUNT_TOPIC,
        { name: 'trainerProfile', icon: 'card-account-details-outline', color: 'positive' },
        MESSAGES_TOPIC,
    ],
};

const PrivacyScreen = () => {
    const { t } = useTranslation();
    const { role } = useAccount();

    return (
        <Screen header={<ScreenHeader title={t('settings.privacy.title')} />}>
            <HeroCard style={styles.hero}>
                <IconTile icon="shield-lock-outline" />
                <AppText role="heading" variant="heading">
                    {t(`settings.privacy.local.${role}.title`)}
                </AppText>
                <AppText variant="detail" color="textMedium">
                    {t(`settings.privacy.local.${role}.text`)}
                </AppText>
            </HeroCard>
            <TopicList
                label={t('settings.privacy.sentLabel')}
                textKey="settings.privacy.sent"
                topics={SENT_TOPICS[role]}
            />
            <RowGroup label={t('settings.privacy.crashLabel')}>
                <CrashReportsRow />
            </RowGroup>
        </Screen>
    );
};

const styles = StyleSheet.create({
    hero: { gap: 8 },
});

export default PrivacyScreen;
