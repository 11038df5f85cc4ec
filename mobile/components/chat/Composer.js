import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_BODY_LENGTH } from '../../src/domain/messages';
import { useAppContext } from '../../src/hooks/useAppContext';
import { useDraft } from '../../src/hooks/useDraft';
import { useServiceMutation } from '../../src/hooks/useService';
import { queueMessage } from '../../src/services/chat/outbox';
import { useTheme, useThemedStyles } from '../../src/theme';
import { formatNumber } from '../../src/utils/format';
import { countCodePoints, normalizeText } from '../../src/utils/text';
import AppText from '../AppText';
import FieldError from '../FieldError';
import IconButton from '../IconButton';
import SendProgrammeButton from '../programmes/SendProgrammeButton';

const COUNTER_THRESHOLD = 200;

const LengthCounter = ({ remainingCount }) => {
    const { t } = useTranslation();

    if (remainingCount < 0) {
        const maxLength = formatNumber(MAX_BODY_LENGTH);
        const excess = formatNumber(-remainingCount);
        return <FieldError message={t('chat.composer.tooLong', { excess, maxLength })} />;
    }

    return remainingCount > COUNTER_THRESHOLD ? null : (
        <AppText variant="detail" color="textLow">
            {t('chat.composer.remaining', { count: remainingCount })}
        </AppText>
    );
};

const Composer = ({ connection, onQueued }) => {
    const { t } = useTranslation();
    const { role } = useAppContext();
    const { colors, isDark } = useTheme();
    const styles = useThemedStyles(createStyles);
    const { draft, changeDraft, flushDraft } = useDraft(connection);
    const { mutate } = useServiceMutation(queueMessage, {
        // The stored draft is cleared only after the outbox holds its text.
        onSuccess: () => {
            flushDraft();
            onQueued();
        },
        onError: (_error, { body }) => changeDraft(body),
    });
    const bodyLength = countCodePoints(normalizeText(draft));

    const sendDraft = () => {
        mutate({ connectionId: connection.id, body: draft });
        changeDraft('');
    };

    return (
        <>
            <LengthCounter remainingCount={MAX_BODY_LENGTH - bodyLength} />
            <View style={styles.row}>
                {role === 'trainer' && <SendProgrammeButton connection={connection} />}
                <TextInput
                    aria-label={t('chat.composer.label')}
                    placeholder={t('chat.composer.label')}
                    placeholderTextColor={colors.textLow}
                    cursorColor={colors.brand}
                    keyboardAppearance={isDark ? 'dark' : 'light'}
                    maxFontSizeMultiplier={2}
                    multiline
                    value={draft}
                    onChangeText={changeDraft}
                    style={styles.input}
                />
                <IconButton
                    icon="arrow-up"
                    color="onBrand"
                    label={t('chat.composer.send')}
                    isDisabled={bodyLength === 0 || bodyLength > MAX_BODY_LENGTH}
                    onPress={sendDraft}
                    style={styles.sendButton}
                />
            </View>
        </>
    );
};

const createStyles = ({ colors, fonts }) =>
    StyleSheet.create({
        row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
        input: {
            flex: 1,
            minHeight: 46,
            maxHeight: 132,
            paddingHorizontal: 16,
            paddingVertical: 12,
            borderRadius: 23,
            borderWidth: 1,
            borderColor: colors.outline,
            backgroundColor: colors.surface,
            fontFamily: fonts.regular,
            fontSize: 16,
            color: colors.textHigh,
        },
        sendButton: { width: 46, height: 46, borderRadius: 23, backgroundColor: colors.brand },
    });

export default Composer;
