import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BottomSheet from '../BottomSheet';
import Measurement from './Measurement';

const MeasurementSheet = ({ isVisible, onClose }) => {
    const { t } = useTranslation();
    const [attemptIndex, setAttemptIndex] = useState(0);

    return (
        <BottomSheet title={t('tracking.measure.title')} isVisible={isVisible} onClose={onClose}>
            <Measurement
                key={attemptIndex}
                onRestart={() => setAttemptIndex(attemptIndex + 1)}
                onClose={onClose}
            />
        </BottomSheet>
    );
};

export default MeasurementSheet;
