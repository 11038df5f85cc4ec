import { useTranslation } from 'react-i18next';

import { useServiceMutation } from '../src/hooks/useService';
import { signOut } from '../src/services/authentication';
import ConfirmSheet from './ConfirmSheet';

const SignOutSheet = (sheetProps) => {
    const { t } = useTranslation();
    const { mutate } = useServiceMutation(signOut);

    return (
        <ConfirmSheet
            title={t('auth.signOut.title')}
            text={t('auth.signOut.text')}
            confirmTitle={t('auth.signOut.action')}
            onConfirm={mutate}
            {...sheetProps}
        />
    );
};

export default SignOutSheet;
