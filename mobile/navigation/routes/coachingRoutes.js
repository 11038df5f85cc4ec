import TrainerDetailScreen from '../../screens/member/TrainerDetailScreen';

export const COACHING_ROUTES = [
    {
        name: 'TrainerDetail',
        component: TrainerDetailScreen,
        getId: ({ params }) => params.trainerId,
    },
];
