import TodayScreen from '../screens/member/TodayScreen';
import TabNavigator from './TabNavigator';

const TABS = [{ name: 'Today', icon: 'circle-double', component: TodayScreen }];

const MemberTabs = () => <TabNavigator tabs={TABS} />;

export default MemberTabs;
