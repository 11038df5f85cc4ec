import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSheet } from '../src/hooks/useSheet';
import ConfirmSheet from './ConfirmSheet';

/** Asks before the screen is left by its back button, a gesture or Android back. */
const UnsavedChangesGuard = ({ hasChanges }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const sheet = useSheet();
    const [blockedAction, setBlockedAction] = useState(null);
    usePreventRemove(hasChanges, ({ data }) => {
        setBlockedAction(data.action);
        sheet.open();
    });

    return (
        <ConfirmSheet
            title={t('common.unsaved.title')}
            text={t('common.unsaved.text')}
            confirmTitle={t('common.unsaved.discard')}
            cancelTitle={t('common.unsaved.keepEditing')}
            isDestructive
            onConfirm={() => navigation.dispatch(blockedAction)}
            {...sheet.props}
        />
    );
};

export default UnsavedChangesGuard;
