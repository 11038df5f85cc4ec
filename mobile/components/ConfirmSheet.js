import { useTranslation } from 'react-i18next';

import { useCloseThenRun } from '../src/hooks/useCloseThenRun';
import BottomSheet from './BottomSheet';
import Button from './Button';

/** `onConfirm` and the optional `onCancel` run after the sheet has closed. */
const ConfirmSheet = ({
    confirmTitle,
    cancelTitle,
    isDestructive = false,
    onConfirm,
    onCancel,
    ...sheetProps
}) => {
    const { t } = useTranslation();
    const { closeThenRun, onHidden } = useCloseThenRun(sheetProps.onClose);

    return (
        <BottomSheet
            onHidden={onHidden}
            footer={
                <>
                    <Button
                        variant={isDestructive ? 'danger' : 'primary'}
                        title={confirmTitle}
                        onPress={() => closeThenRun(onConfirm)}
                    />
                    <Button
                        variant="secondary"
                        title={cancelTitle ?? t('common.actions.cancel')}
                        onPress={() => closeThenRun(onCancel)}
                    />
                </>
            }
            {...sheetProps}
        />
    );
};

export default ConfirmSheet;
