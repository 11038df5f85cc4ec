import { useTranslation } from 'react-i18next';

import ListRow from '../components/ListRow';
import PremiumRows from '../components/premium/PremiumRows';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import AboutRows from '../components/settings/AboutRows';
import DataRows from '../components/settings/DataRows';
import PreferenceRows from '../components/settings/PreferenceRows';
import ProfileRow from '../components/settings/ProfileRow';
import RingRow from '../components/settings/RingRow';
import SignOutSheet from '../components/SignOutSheet';
import { useAccount } from '../src/hooks/useSession';
import { useSheet } from '../src/hooks/useSheet';

const SettingsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { email, role } = useAccount();
    const signOutSheet = useSheet();
    const isMember = role === 'member';

    return (
        <Screen header={<ScreenHeader title={t('settings.title')} />}>
            <RowGroup>
                <ProfileRow />
            </RowGroup>
            {isMember && (
                <RowGroup>
                    <RingRow />
                </RowGroup>
            )}
            <PreferenceRows isMember={isMember} />
            <DataRows />
            {isMember && <PremiumRows />}
            <RowGroup label={t('settings.account')}>
                <ListRow
                    icon="account-cancel-outline"
                    title={t('settings.blockedPeople')}
                    onPress={() => navigation.navigate('BlockedPeople')}
                />
                <ListRow
                    icon="logout"
                    title={t('auth.signOut.action')}
                    subtitle={email}
                    onPress={signOutSheet.open}
                />
                <ListRow
                    icon="account-remove-outline"
                    title={t('settings.deleteAccount.action')}
                    isDestructive
                    onPress={() => navigation.navigate('DeleteAccount')}
                />
            </RowGroup>
            <AboutRows />
            <SignOutSheet {...signOutSheet.props} />
        </Screen>
    );
};

export default SettingsScreen;
