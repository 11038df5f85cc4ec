import PremiumOfferScreen from '../../screens/member/PremiumOfferScreen';

export const PREMIUM_ROUTES = [
    {
        name: 'PremiumOffer',
        component: PremiumOfferScreen,
        options: { animation: 'slide_from_bottom' },
    },
];
