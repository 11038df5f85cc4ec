import { StyleSheet, View } from 'react-native';

import AppText from './AppText';

const PageTitle = ({ title, text, align }) => (
    <View style={styles.block}>
        <AppText role="heading" variant="title" align={align}>
            {title}
        </AppText>
        {Boolean(text) && (
            <AppText color="textMedium" align={align}>
                {text}
            </AppText>
        )}
    </View>
);

const styles = StyleSheet.create({
    block: { gap: 6, marginVertical: 8 },
});

export default PageTitle;
