import { useId } from 'react';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const GRADIENTS = {
    outside: [
        [0, '#2A1670'],
        [0.22, '#8F66FF'],
        [0.34, '#E6DCFF'],
        [0.5, '#7A45F0'],
        [0.82, '#2F148C'],
        [1, '#4E8BF0'],
    ],
    inside: [
        [0, '#120B2B'],
        [0.6, '#3B2C73'],
        [1, '#1A1140'],
    ],
    rim: [
        [0, '#F1EBFF'],
        [0.6, '#A685FF'],
        [1, '#8CCBFF'],
    ],
};

const RingIllustration = ({ size }) => {
    const id = useId();

    return (
        <Svg aria-hidden width={size} height={size} viewBox="-110 -110 220 220">
            <Defs>
                {Object.entries(GRADIENTS).map(([name, stops]) => (
                    <LinearGradient key={name} id={`${id}${name}`}>
                        {stops.map(([offset, color]) => (
                            <Stop key={offset} offset={offset} stopColor={color} />
                        ))}
                    </LinearGradient>
                ))}
            </Defs>
            <G transform="rotate(-28)">
                <Path
                    d="M-86,-18A86,58 0 0 1 86,-18V18A86,58 0 0 0 -86,18Z"
                    fill={`url(#${id}inside)`}
                />
                <Circle cy={-57} r={11} fill="#46DFA4" opacity={0.25} />
                <Circle cy={-57} r={4.5} fill="#6BFFC6" />
                <Rect
                    x={-31}
                    y={-59}
                    width={12}
                    height={8}
                    rx={3}
                    fill="#0A0618"
                    transform="rotate(-11 -25 -55)"
                />
                <Rect
                    x={19}
                    y={-59}
                    width={12}
                    height={8}
                    rx={3}
                    fill="#0A0618"
                    transform="rotate(11 25 -55)"
                />
                <Path
                    d="M-89,-18A89,59 0 0 0 89,-18V18A89,60 0 0 1 -89,18Z"
                    fill={`url(#${id}outside)`}
                />
                <Ellipse
                    cy={-18}
                    rx={86}
                    ry={58}
                    fill="none"
                    stroke={`url(#${id}rim)`}
                    strokeWidth={6}
                />
            </G>
        </Svg>
    );
};

export default RingIllustration;
