import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../ConfirmSheet';

/** `caution` comes from getFatLossCaution. `onContinue` runs after either choice. */
const FatLossCautionSheet = ({ caution, onContinue, ...sheetProps }) => {
    const { t } = useTranslation();
    const { setValue } = useFormContext();

    const switchGoal = () => {
        setValue('goal', 'general_health', { shouldDirty: true });
        onContinue();
    };

    return (
        <ConfirmSheet
            title={t('profile.caution.title')}
            text={caution && t(`profile.caution.${caution}`)}
            confirmTitle={t('profile.caution.switchGoal')}
            cancelTitle={t('profile.caution.keepGoal')}
            onConfirm={switchGoal}
            onCancel={onContinue}
            {...sheetProps}
        />
    );
};

export default FatLossCautionSheet;
