import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../src/hooks/useIsOnline';
import Banner from '../Banner';

const PlanNotices = ({ week: { plan, changedInput, unmatchedAllergies }, onNewPlan }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const newPlanAction = { title: t('meals.notices.changed.action'), onPress: onNewPlan };
    const entries = unmatchedAllergies.map((entry) => t('meals.notices.quoted', { entry }));

    return (
        <>
            {entries.length > 0 && (
                <Banner
                    icon="shield-alert-outline"
                    title={t('meals.notices.unmatchedTitle', { entries: entries.join(', ') })}
                    text={t('meals.notices.unmatchedText')}
                    action={{
                        title: t('common.actions.edit'),
                        onPress: () => navigation.navigate('EditProfile'),
                    }}
                />
            )}
            {changedInput && (
                <Banner
                    icon="refresh"
                    title={t(`meals.notices.changed.${changedInput}`)}
                    text={t('meals.notices.changed.text')}
                    action={newPlanAction}
                />
            )}
            {!changedInput && plan.source === 'template' && (
                <Banner
                    icon="cellphone"
                    color="info"
                    title={t('meals.notices.templateTitle')}
                    text={t('meals.notices.templateText')}
                    action={isOnline ? newPlanAction : undefined}
                />
            )}
        </>
    );
};

export default PlanNotices;
