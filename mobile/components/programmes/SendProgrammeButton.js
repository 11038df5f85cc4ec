import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../../src/theme';
import { getTint } from '../../src/theme/colors';
import IconButton from '../IconButton';

/** Stands beside a trainer's message field. */
const SendProgrammeButton = ({ connection }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const styles = useThemedStyles(createStyles);

    return (
        <IconButton
            icon="clipboard-plus-outline"
            color="brand"
            label={t('programmeBuilder.send.fromChat')}
            onPress={() => navigation.navigate('ChooseProgramme', { connection })}
            style={styles.button}
        />
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        button: { width: 46, height: 46, borderRadius: 23, backgroundColor: getTint(colors.brand) },
    });

export default SendProgrammeButton;
