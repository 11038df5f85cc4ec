import { useTranslation } from 'react-i18next';

import Badge from './Badge';

/** `amount` is the text of `difference` without its sign. `textContext` is an i18n context. */
const DifferenceBadge = ({ difference, amount, color, textContext, style }) => {
    const { t } = useTranslation();
    if (difference === 0) {
        return <Badge text={t('trainer.client.change.none')} color="textMedium" style={style} />;
    }
    const direction = difference > 0 ? 'up' : 'down';

    return (
        <Badge
            icon={`arrow-${direction}`}
            color={color}
            text={t(`trainer.client.change.${direction}`, { context: textContext, amount })}
            style={style}
        />
    );
};

export default DifferenceBadge;
