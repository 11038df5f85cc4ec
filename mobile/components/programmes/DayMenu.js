import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
    clearDay,
    copyDay,
    listWeekDayIndexes,
    swapDays,
} from '../../src/domain/programmes/programmeEdits';
import { findDay, getDayNumber, getWeekNumber } from '../../src/domain/training/programme';
import { useSheet } from '../../src/hooks/useSheet';
import { formatDayPosition } from '../../src/utils/programmeText';
import OptionSheet from '../OptionSheet';

const DAY_TRANSFERS = { copy: copyDay, move: swapDays };

/** Copies, moves or clears a day, and returns to the grid that shows the result. */
const DayMenu = ({ editor, dayIndex, ...sheetProps }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const targetSheet = useSheet();
    const [transferName, setTransferName] = useState('copy');
    const getText = (key, values) => t(`programmeBuilder.workout.${key}`, values);

    const applyEdit = (editDraft, toastText) => {
        editor.updateDraftWithUndo(editDraft, toastText);
        navigation.goBack();
    };
    const runOption = (value) => {
        if (value === 'clear') {
            applyEdit((draft) => clearDay(draft, dayIndex), getText('cleared'));
        } else {
            setTransferName(value);
            targetSheet.open();
        }
    };
    const transferDay = (targetIndex) =>
        applyEdit(
            (draft) => DAY_TRANSFERS[transferName](draft, dayIndex, targetIndex),
            getText(`${transferName}.done`, { number: getDayNumber(targetIndex) }),
        );
    const createTargetOption = (targetIndex) => {
        const targetDay = findDay(editor.draft, targetIndex);
        return {
            value: targetIndex,
            label: t('training.day', { number: getDayNumber(targetIndex) }),
            description: targetDay
                ? getText(`${transferName}.conflict`, { title: targetDay.title })
                : t('training.today.restDay'),
        };
    };

    return (
        <>
            <OptionSheet
                title={formatDayPosition(dayIndex)}
                options={[
                    { value: 'copy', icon: 'content-copy', label: getText('copy.action') },
                    { value: 'move', icon: 'calendar-arrow-right', label: getText('move.action') },
                    {
                        value: 'clear',
                        icon: 'trash-can-outline',
                        label: getText('clear'),
                        isDestructive: true,
                    },
                ]}
                onSelect={runOption}
                {...sheetProps}
            />
            <OptionSheet
                title={getText(`${transferName}.action`)}
                options={listWeekDayIndexes(getWeekNumber(dayIndex))
                    .filter((targetIndex) => targetIndex !== dayIndex)
                    .map(createTargetOption)}
                onSelect={transferDay}
                {...targetSheet.props}
            />
        </>
    );
};

export default DayMenu;
