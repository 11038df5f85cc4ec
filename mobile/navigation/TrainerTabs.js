import InboxScreen from '../screens/InboxScreen';
import TrainerHomeScreen from '../screens/trainer/TrainerHomeScreen';
import TrainerProfileScreen from '../screens/trainer/TrainerProfileScreen';
import TrainerProgrammesScreen from '../screens/trainer/TrainerProgrammesScreen';
import { useUnreadCount } from '../src/hooks/useConnections';
import TabNavigator from './TabNavigator';

const TrainerTabs = () => {
    const badgeCount = useUnreadCount();

    return (
        <TabNavigator
            tabs={[
                { name: 'Clients', icon: 'account-group-outline', component: TrainerHomeScreen },
                {
                    name: 'Programmes',
                    icon: 'clipboard-text-outline',
                    component: TrainerProgrammesScreen,
                },
                { name: 'Messages', icon: 'chat-outline', component: InboxScreen, badgeCount },
                {
                    name: 'Profile',
                    icon: 'card-account-details-outline',
                    component: TrainerProfileScreen,
                },
            ]}
        />
    );
};

export default TrainerTabs;
