import {
    DARK_COLORS,
    HERO_COLORS,
    HERO_GRADIENT,
    LIGHT_COLORS,
    LIGHT_FILLS,
    getTint,
} from '../../src/theme/colors';

const MIN_CONTRAST = 4.5;
const STATUS_COLORS = ['brand', 'info', 'positive', 'warning', 'danger', 'textMedium'];

const parseChannels = (color) => color.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);

const blendChannels = (color, base) => {
    const [red, green, blue, alpha = 1] = parseChannels(color);
    return parseChannels(base).map(
        (channel, index) => alpha * [red, green, blue][index] + (1 - alpha) * channel,
    );
};

/** WCAG 2 relative luminance. */
const computeLuminance = (channels) => {
    const [red, green, blue] = channels.map((channel) =>
        channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const computeContrast = (text, background, base = background) => {
    const luminances = [parseChannels(text), blendChannels(background, base)].map(computeLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each([
    ['light', LIGHT_COLORS, LIGHT_FILLS],
    ['dark', DARK_COLORS, DARK_COLORS],
])('%s theme', (_name, colors, fills) => {
    test.each([...STATUS_COLORS, 'textHigh', 'textLow'])(
        '%s is legible on each surface',
        (name) => {
            const contrasts = [colors.background, colors.surface, colors.surfaceVariant].map(
                (surface) => computeContrast(colors[name], surface),
            );

            expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
        },
    );

    test.each(STATUS_COLORS)('%s is legible on its own tint', (name) => {
        const contrasts = [colors.background, colors.surface].map((surface) =>
            computeContrast(colors[name], getTint(fills[name]), surface),
        );

        expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });

    test.each(['brand', 'danger'])('a button title is legible on %s', (name) => {
        expect(computeContrast(colors.onBrand, colors[name])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
});

test.each(HERO_GRADIENT)('secondary hero text is legible on %s', (background) => {
    expect(computeContrast(HERO_COLORS.textLow, background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
