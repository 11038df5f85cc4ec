import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ProgrammeFields from '../../components/programmes/ProgrammeFields';
import WeekCard from '../../components/programmes/WeekCard';
import WeekMenu from '../../components/programmes/WeekMenu';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import SaveFailureBanner from '../../components/training/SaveFailureBanner';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard';
import { convertDraftToPayload } from '../../src/domain/programmes/programmeDraft';
import { listProgrammeViolations } from '../../src/domain/programmes/programmeValidation';
import { useProgrammeEditor } from '../../src/hooks/useProgrammeDrafts';
import { useSheet } from '../../src/hooks/useSheet';
import { formatLocatedViolation, formatViolation } from '../../src/utils/programmeText';

/** A blank programme has these, so they show only after Preview or Send. */
const DEFERRED_CODES = ['title_required', 'no_workouts'];

/** `route.params.programmeId` names an open draft. */
const ProgrammeBuilderScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { programmeId } = route.params;
    const editor = useProgrammeEditor(programmeId);
    const weekSheet = useSheet();
    const [menuWeekNumber, setMenuWeekNumber] = useState(1);
    const [isSubmitted, setIsSubmitted] = useState(false);
    const { draft, updateDraft } = editor;
    const violations = useMemo(() => listProgrammeViolations(draft), [draft]);
    const programmeViolations = violations.filter(
        ({ code, dayIndex }) =>
            dayIndex === undefined && (isSubmitted || !DEFERRED_CODES.includes(code)),
    );
    const titleViolation = programmeViolations.find(({ field }) => field === 'title');
    const footerViolation = isSubmitted
        ? violations[0]
        : programmeViolations.find(({ field }) => !field);

    const openDay = useCallback(
        (dayIndex) => navigation.navigate('ProgrammeDay', { programmeId, dayIndex }),
        [navigation, programmeId],
    );
    const openWeekMenu = (number) => {
        setMenuWeekNumber(number);
        weekSheet.open();
    };
    const navigateIfValid = (routeName, params) => {
        setIsSubmitted(violations.length > 0);
        if (violations.length === 0) {
            navigation.navigate(routeName, params);
        }
    };

    const header = (
        <ScreenHeader
            title={t('programmeBuilder.builder.title')}
            action={{
                title: t('programmeBuilder.builder.preview'),
                onPress: () =>
                    navigateIfValid('Programme', { programme: convertDraftToPayload(draft) }),
            }}
        />
    );
    const footer = (
        <>
            {editor.hasSaveFailed && <SaveFailureBanner onRetry={editor.retrySave} />}
            {footerViolation && (
                <Banner
                    icon="alert-circle-outline"
                    color="danger"
                    text={formatLocatedViolation(footerViolation)}
                    action={
                        footerViolation.dayIndex !== undefined && {
                            title: t('programmeBuilder.builder.fix'),
                            onPress: () => openDay(footerViolation.dayIndex),
                        }
                    }
                />
            )}
            <Button
                icon="send"
                title={t('programmeBuilder.send.toClient')}
                onPress={() => navigateIfValid('ChooseClient', { programmeId })}
            />
        </>
    );

    return (
        <Screen header={header} footer={footer}>
            <ProgrammeFields
                draft={draft}
                titleError={formatViolation(titleViolation)}
                onChange={(changes) =>
                    updateDraft((currentDraft) => ({ ...currentDraft, ...changes }))
                }
            />
            <SectionHeader title={t('programmeBuilder.builder.schedule')} />
            <AppText variant="detail" color="textMedium">
                {t('programmeBuilder.builder.scheduleHint')}
            </AppText>
            {Array.from({ length: draft.weeks }, (_, index) => (
                <WeekCard
                    key={index}
                    draft={draft}
                    number={index + 1}
                    violations={violations}
                    onDayPress={openDay}
                    onOptionsPress={() => openWeekMenu(index + 1)}
                />
            ))}
            <WeekMenu editor={editor} number={menuWeekNumber} {...weekSheet.props} />
            <UnsavedChangesGuard hasChanges={editor.hasSaveFailed} />
        </Screen>
    );
};

export default ProgrammeBuilderScreen;
