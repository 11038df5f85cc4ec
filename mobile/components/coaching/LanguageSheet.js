import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import ChipSelector from '../ChipSelector';
import TextField from '../TextField';

/** Selects one language code, or several when `value` is an array. */
const LanguageSheet = ({ value, onChange, ...sheetProps }) => {
    const { t } = useTranslation();
    const [search, setSearch] = useState('');
    const options = Object.entries(t('coaching.languages', { returnObjects: true }))
        .map(([code, label]) => ({ value: code, label }))
        .filter(({ label }) => label.toLowerCase().includes(search.trim().toLowerCase()));

    return (
        <BottomSheet isFullHeight onHidden={() => setSearch('')} {...sheetProps}>
            <TextField
                icon="magnify"
                aria-label={t('coaching.languageSheet.search')}
                placeholder={t('coaching.languageSheet.search')}
                value={search}
                onChangeText={setSearch}
                autoCorrect={false}
            />
            <ChipSelector options={options} value={value} onChange={onChange} />
            {options.length === 0 && (
                <AppText color="textMedium">{t('coaching.languageSheet.noMatch')}</AppText>
            )}
        </BottomSheet>
    );
};

export default LanguageSheet;
