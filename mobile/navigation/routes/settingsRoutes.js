import LegalScreen from '../../screens/LegalScreen';
import RingScreen from '../../screens/member/RingScreen';
import SettingsScreen from '../../screens/SettingsScreen';

export const SETTINGS_ROUTES = [
    { name: 'Settings', component: SettingsScreen },
    { name: 'Ring', component: RingScreen },
    { name: 'Legal', component: LegalScreen },
];
