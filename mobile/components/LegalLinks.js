import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Touchable from './Touchable';

const DOCUMENT_NAMES = ['terms', 'privacy'];

const LegalLinks = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <View style={styles.row}>
            {DOCUMENT_NAMES.map((documentName) => (
                <Touchable
                    key={documentName}
                    role="link"
                    onPress={() => navigation.navigate('Legal', { documentName })}
                    style={styles.link}
                >
                    <AppText variant="detailStrong" color="brand">
                        {t(`legal.${documentName}.title`)}
                    </AppText>
                </Touchable>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 24 },
    link: { justifyContent: 'center' },
});

export default LegalLinks;
