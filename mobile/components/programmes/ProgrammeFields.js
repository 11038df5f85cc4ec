import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GOALS } from '../../src/domain/profile';
import { listScheduledDays } from '../../src/domain/programmes/programmeDraft';
import { WEEKS_RANGE } from '../../src/domain/programmes/programmeValidation';
import { useThemedStyles } from '../../src/theme';
import AppText from '../AppText';
import Banner from '../Banner';
import ChipSelector from '../ChipSelector';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import TextField from '../TextField';

const WeekStepper = ({ weeks, onChange }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);

    return (
        <View style={styles.stepper}>
            <IconButton
                icon="minus"
                color="brand"
                label={t('programmeBuilder.builder.removeWeek')}
                isDisabled={weeks <= WEEKS_RANGE.min}
                onPress={() => onChange(weeks - 1)}
            />
            <AppText
                aria-live="polite"
                variant="row"
                align="center"
                isTabular
                maxFontSizeMultiplier={1.3}
                style={styles.weekCount}
            >
                {t('training.weeks', { count: weeks })}
            </AppText>
            <IconButton
                icon="plus"
                color="brand"
                label={t('programmeBuilder.builder.addWeek')}
                isDisabled={weeks >= WEEKS_RANGE.max}
                onPress={() => onChange(weeks + 1)}
            />
        </View>
    );
};

const ProgrammeFields = ({ draft, titleError, onChange }) => {
    const { t } = useTranslation();
    const unscheduledCount = draft.days.length - listScheduledDays(draft).length;

    return (
        <>
            <TextField
                label={t('programmeBuilder.builder.titleLabel')}
                placeholder={t('programmeBuilder.builder.titlePlaceholder')}
                hint={t('programmeBuilder.builder.titleHint')}
                error={titleError}
                value={draft.title}
                onChangeText={(title) => onChange({ title })}
            />
            <ChipSelector
                label={t('profile.fields.goal')}
                options={GOALS.map((value) => ({ value, label: t(`training.goals.${value}`) }))}
                value={draft.goal}
                onChange={(goal) => onChange({ goal })}
            />
            <RowGroup>
                <ListRow
                    title={t('programmeBuilder.builder.length')}
                    subtitle={t('programmeBuilder.builder.lengthRange', WEEKS_RANGE)}
                    trailing={
                        <WeekStepper
                            weeks={draft.weeks}
                            onChange={(weeks) => onChange({ weeks })}
                        />
                    }
                />
            </RowGroup>
            {unscheduledCount > 0 && (
                <Banner
                    icon="eye-off-outline"
                    color="info"
                    text={t('programmeBuilder.builder.unscheduled', {
                        count: unscheduledCount,
                        weeks: draft.weeks,
                    })}
                />
            )}
        </>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        stepper: {
            flexDirection: 'row',
            alignItems: 'center',
            borderRadius: 12,
            backgroundColor: colors.surfaceVariant,
        },
        weekCount: { minWidth: 68 },
    });

export default ProgrammeFields;
