import { useTranslation } from 'react-i18next';

import IconTile from './IconTile';
import ListRow from './ListRow';
import RowGroup from './RowGroup';

/** Explanatory rows. A topic's `name` selects its title and text below the i18n key `textKey`. */
const TopicList = ({ textKey, textValues, topics, ...groupProps }) => {
    const { t } = useTranslation();

    return (
        <RowGroup {...groupProps}>
            {topics.map(({ name, icon, color }) => (
                <ListRow
                    key={name}
                    leading={<IconTile icon={icon} color={color} />}
                    title={t(`${textKey}.${name}.title`)}
                    subtitle={t(`${textKey}.${name}.text`, textValues)}
                />
            ))}
        </RowGroup>
    );
};

export default TopicList;
