import { useTranslation } from 'react-i18next';

import { clearWeek, copyWeek, setLighterWeek } from '../../src/domain/programmes/programmeEdits';
import { isLighterWeek } from '../../src/domain/training/programme';
import OptionSheet from '../OptionSheet';

const WeekMenu = ({ editor, number, ...sheetProps }) => {
    const { t } = useTranslation();
    const { weeks } = editor.draft;
    const first = number + 1;
    const isLighter = isLighterWeek(editor.draft, number);
    const markKey = isLighter ? 'markNormal' : 'markLighter';

    const createCopyOption = (labelKey, icon, last) => ({
        value: { editDraft: (draft) => copyWeek(draft, number, last), toastKey: 'copied' },
        icon,
        label: t(`programmeBuilder.week.${labelKey}`, { first, last }),
        description: t('programmeBuilder.week.copyText'),
    });
    const options = [
        first < weeks && createCopyOption('copyToFollowing', 'calendar-multiple', weeks),
        first <= weeks && createCopyOption('copyToNext', 'content-copy', first),
        {
            value: {
                editDraft: (draft) => setLighterWeek(draft, number, !isLighter),
                toastKey: `${markKey}.done`,
            },
            icon: isLighter ? 'trending-up' : 'feather',
            label: t(`programmeBuilder.week.${markKey}.action`),
            description: t(`programmeBuilder.week.${markKey}.text`),
        },
        {
            value: { editDraft: (draft) => clearWeek(draft, number), toastKey: 'cleared' },
            icon: 'trash-can-outline',
            label: t('programmeBuilder.week.clear'),
            isDestructive: true,
        },
    ];

    return (
        <OptionSheet
            title={t('training.week', { number })}
            options={options.filter(Boolean)}
            onSelect={({ editDraft, toastKey }) =>
                editor.updateDraftWithUndo(
                    editDraft,
                    t(`programmeBuilder.week.${toastKey}`, { number }),
                )
            }
            {...sheetProps}
        />
    );
};

export default WeekMenu;
