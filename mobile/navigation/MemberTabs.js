import EatScreen from '../screens/member/EatScreen';
import SleepScreen from '../screens/member/SleepScreen';
import TodayScreen from '../screens/member/TodayScreen';
import TrainersScreen from '../screens/member/TrainersScreen';
import TrainScreen from '../screens/member/TrainScreen';
import TabNavigator from './TabNavigator';

const TABS = [
    { name: 'Today', icon: 'circle-double', component: TodayScreen },
    { name: 'Sleep', icon: 'weather-night', component: SleepScreen },
    { name: 'Train', icon: 'dumbbell', component: TrainScreen },
    { name: 'Eat', icon: 'silverware-fork-knife', component: EatScreen },
    { name: 'Trainers', icon: 'account-heart-outline', component: TrainersScreen },
];

const MemberTabs = () => <TabNavigator tabs={TABS} />;

export default MemberTabs;
