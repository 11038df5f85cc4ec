import DeleteAccountScreen from '../../screens/DeleteAccountScreen';
import ExportScreen from '../../screens/ExportScreen';
import LegalScreen from '../../screens/LegalScreen';
import LicencesScreen from '../../screens/LicencesScreen';
import EditProfileScreen from '../../screens/member/EditProfileScreen';
import RingScreen from '../../screens/member/RingScreen';
import PrivacyScreen from '../../screens/PrivacyScreen';
import RemindersScreen from '../../screens/RemindersScreen';
import RestoreScreen from '../../screens/RestoreScreen';
import SettingsScreen from '../../screens/SettingsScreen';

export const SETTINGS_ROUTES = [
    { name: 'Settings', component: SettingsScreen },
    { name: 'EditProfile', component: EditProfileScreen },
    { name: 'Ring', component: RingScreen },
    { name: 'Reminders', component: RemindersScreen },
    { name: 'Privacy', component: PrivacyScreen },
    { name: 'Export', component: ExportScreen },
    { name: 'Restore', component: RestoreScreen },
    { name: 'DeleteAccount', component: DeleteAccountScreen },
    { name: 'Legal', component: LegalScreen },
    { name: 'Licences', component: LicencesScreen },
];
