import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Line, Rect } from 'react-native-svg';

import { SLEEP_STAGES } from '../../src/domain/sleepDetail';
import { useTheme } from '../../src/theme';
import ChartFrame from './ChartFrame';

const SEGMENT_HEIGHT = 22;
const MIN_SEGMENT_WIDTH = 2;

const getRowCenter = (stage) => SLEEP_STAGES.indexOf(stage) + 0.5;

/** `stages` are {stage, start, end} on a time `xAxis`. ChartFrame documents the other props. */
const StageTimeline = ({ stages, ...frameProps }) => {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const items = stages.map((segment) => ({
        ...segment,
        x: (segment.start + segment.end) / 2,
        y: getRowCenter(segment.stage),
        color: segment.stage,
    }));
    const yAxis = {
        isOnLeft: true,
        domain: [SLEEP_STAGES.length, 0],
        ticks: SLEEP_STAGES.map((stage, index) => ({
            value: getRowCenter(stage),
            lineValue: index + 1,
            label: t(`tracking.stages.${stage}`),
        })),
    };

    const renderSeries = ({ scaleX, scaleY }) =>
        items.map(({ start, end, y, color }, index) => {
            const width = Math.max(MIN_SEGMENT_WIDTH, scaleX(end) - scaleX(start));
            const nextItem = items[index + 1];
            return (
                <Fragment key={start}>
                    {nextItem?.start === end && (
                        <Line
                            x1={scaleX(end)}
                            x2={scaleX(end)}
                            y1={scaleY(y)}
                            y2={scaleY(nextItem.y)}
                            stroke={colors.light}
                            strokeOpacity={0.3}
                        />
                    )}
                    <Rect
                        x={scaleX(start)}
                        y={scaleY(y) - SEGMENT_HEIGHT / 2}
                        width={width}
                        height={SEGMENT_HEIGHT}
                        rx={Math.min(5, width / 2)}
                        fill={colors[color]}
                    />
                </Fragment>
            );
        });

    return (
        <ChartFrame
            height={160}
            items={items}
            yAxis={yAxis}
            renderSeries={renderSeries}
            {...frameProps}
        />
    );
};

export default StageTimeline;
