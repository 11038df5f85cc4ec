import { Fragment } from 'react';

import { useTheme } from '../src/theme';
import { MISSING_VALUE } from '../src/utils/format';
import AppText from './AppText';

const UNIT_SCALE = 0.56;
const THIN_SPACE = '\u2009';

/** Shows `value` with a small `unit`, or several such pairs in `parts`, as for a duration. */
const MetricValue = ({ value, unit, parts = [[value, unit]], variant = 'value', ...textProps }) => {
    const { colors, fonts, typography } = useTheme();
    const unitStyle = {
        fontFamily: fonts.medium,
        fontSize: typography[variant].fontSize * UNIT_SCALE,
        letterSpacing: 0,
        color: colors.textMedium,
    };

    return (
        <AppText variant={variant} {...textProps}>
            {parts.map(([partValue, partUnit], index) => (
                <Fragment key={index}>
                    {index > 0 && THIN_SPACE}
                    {partValue ?? MISSING_VALUE}
                    {partUnit && (
                        <AppText variant={variant} style={unitStyle}>
                            {THIN_SPACE + partUnit}
                        </AppText>
                    )}
                </Fragment>
            ))}
        </AppText>
    );
};

export default MetricValue;
