import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPECIALTIES } from '../../src/domain/trainerProfile';
import { useSheet } from '../../src/hooks/useSheet';
import { formatLanguages, formatSpecialty } from '../../src/utils/coachingText';
import Button from '../Button';
import Chip from '../Chip';
import OptionSheet from '../OptionSheet';
import TextField from '../TextField';
import LanguageSheet from './LanguageSheet';

const MAX_SEARCH_LENGTH = 60;

const DirectoryFilters = ({ filters, onChange }) => {
    const { t } = useTranslation();
    const specialtySheet = useSheet();
    const languageSheet = useSheet();
    const { search, specialty, language } = filters;
    const specialtyOptions = [
        { value: null, label: t('coaching.directory.anySpecialty') },
        ...SPECIALTIES.map((value) => ({ value, label: formatSpecialty(value) })),
    ];

    const selectLanguage = (code) => {
        languageSheet.close();
        onChange({ ...filters, language: code });
    };

    return (
        <View style={styles.filters}>
            <TextField
                icon="magnify"
                aria-label={t('coaching.directory.search')}
                placeholder={t('coaching.directory.search')}
                value={search}
                onChangeText={(text) => onChange({ ...filters, search: text })}
                maxLength={MAX_SEARCH_LENGTH}
                autoCorrect={false}
                clearButtonMode="while-editing"
                enterKeyHint="search"
            />
            <View style={styles.chips}>
                <Chip
                    role="button"
                    label={specialtyOptions.find(({ value }) => value === specialty).label}
                    trailingIcon="chevron-down"
                    isSelected={specialty !== null}
                    onPress={specialtySheet.open}
                />
                <Chip
                    role="button"
                    label={
                        language ? formatLanguages([language]) : t('coaching.directory.anyLanguage')
                    }
                    trailingIcon="chevron-down"
                    isSelected={language !== null}
                    onPress={languageSheet.open}
                />
            </View>
            <OptionSheet
                {...specialtySheet.props}
                title={t('coaching.directory.specialty')}
                options={specialtyOptions}
                value={specialty}
                onSelect={(value) => onChange({ ...filters, specialty: value })}
            />
            <LanguageSheet
                {...languageSheet.props}
                title={t('coaching.directory.language')}
                value={language}
                onChange={selectLanguage}
                footer={
                    <Button
                        variant="secondary"
                        title={t('coaching.directory.anyLanguage')}
                        onPress={() => selectLanguage(null)}
                    />
                }
            />
        </View>
    );
};

const styles = StyleSheet.create({
    filters: { marginBottom: -4 },
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: 8 },
});

export default DirectoryFilters;
