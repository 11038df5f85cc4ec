import ActivityScreen from '../../screens/member/ActivityScreen';
import HeartScreen from '../../screens/member/HeartScreen';

export const TRACKING_ROUTES = [
    { name: 'Heart', component: HeartScreen },
    { name: 'Activity', component: ActivityScreen },
];
