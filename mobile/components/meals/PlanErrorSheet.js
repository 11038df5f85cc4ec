import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatError } from '../../src/utils/format';
import ConfirmSheet from '../ConfirmSheet';

const PlanErrorSheet = ({ error, onUseTemplate, ...sheetProps }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (!error) {
        return null;
    }

    const isOffline = error.code === 'offline';
    const reason = isOffline ? t('common.offlineText') : formatError(error, 'meals');
    const content =
        error.code === 'too_few_safe_recipes'
            ? {
                  title: t('meals.generation.noSafeRecipesTitle'),
                  text: reason,
                  confirmTitle: t('meals.generation.editProfile'),
                  onConfirm: () => navigation.navigate('EditProfile'),
              }
            : {
                  title: t(isOffline ? 'common.offlineTitle' : 'meals.generation.failedTitle'),
                  text: t('meals.generation.templateOffer', { reason }),
                  confirmTitle: t('meals.generation.useTemplate'),
                  onConfirm: onUseTemplate,
              };

    return <ConfirmSheet cancelTitle={t('common.actions.notNow')} {...content} {...sheetProps} />;
};

export default PlanErrorSheet;
