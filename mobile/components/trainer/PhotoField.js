import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFileField } from '../../src/hooks/useFileField';
import Avatar from '../Avatar';
import Button from '../Button';
import FieldError from '../FieldError';

const PhotoField = ({ displayName }) => {
    const { t } = useTranslation();
    const { value: photo, errorMessage, pickFile, removeFile } = useFileField('photo');

    return (
        <View style={styles.field}>
            <Avatar name={displayName} photoUrl={photo?.uri} size={88} />
            <View style={styles.actions}>
                <Button
                    variant="text"
                    isSmall
                    icon="camera-outline"
                    title={t(photo ? 'trainer.form.changePhoto' : 'trainer.form.addPhoto')}
                    onPress={pickFile}
                />
                {photo && (
                    <Button
                        variant="dangerText"
                        isSmall
                        title={t('trainer.form.removePhoto')}
                        onPress={removeFile}
                    />
                )}
            </View>
            <FieldError message={errorMessage} />
        </View>
    );
};

const styles = StyleSheet.create({
    field: { alignItems: 'center' },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 24 },
});

export default PhotoField;
