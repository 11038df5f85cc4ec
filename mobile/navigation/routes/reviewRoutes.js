import FindingsScreen from '../../screens/member/FindingsScreen';
import WeeklyReviewScreen from '../../screens/member/WeeklyReviewScreen';
import WeightScreen from '../../screens/member/WeightScreen';

export const REVIEW_ROUTES = [
    { name: 'Findings', component: FindingsScreen },
    { name: 'WeeklyReview', component: WeeklyReviewScreen },
    { name: 'Weight', component: WeightScreen },
];
