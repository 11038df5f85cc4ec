import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isFound } from '../../src/domain/review/findings';
import { useFindings } from '../../src/hooks/useReview';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';

const formatOverview = (t, results) => {
    const count = results.filter(isFound).length;
    return results.every(({ status }) => status === 'collecting')
        ? t('review.findings.firstLook', {
              count: Math.min(...results.map(({ missingDayCount }) => missingDayCount)),
          })
        : t('review.findings.count', { count });
};

const FindingsLink = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data: results } = useFindings();

    return (
        <RowGroup>
            <ListRow
                leading={<IconTile icon="chart-scatter-plot" />}
                title={t('review.findings.title')}
                subtitle={results && formatOverview(t, results)}
                onPress={() => navigation.navigate('Findings')}
            />
        </RowGroup>
    );
};

export default FindingsLink;
