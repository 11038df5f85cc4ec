// Each weight is its own family, because Android resolves a bundled font by file name.
export const fonts = {
    regular: 'Inter-Regular',
    medium: 'Inter-Medium',
    semiBold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
};

const createTextStyle = (fontFamily, fontSize, lineHeight, letterSpacing = 0) => ({
    fontFamily,
    fontSize,
    lineHeight,
    letterSpacing,
});

export const typography = {
    display: createTextStyle(fonts.bold, 40, 46, -1.2),
    title: createTextStyle(fonts.bold, 28, 34, -0.7),
    value: createTextStyle(fonts.bold, 24, 30, -0.5),
    heading: createTextStyle(fonts.bold, 20, 25, -0.4),
    section: createTextStyle(fonts.bold, 17, 22, -0.25),
    button: createTextStyle(fonts.bold, 16, 21, -0.1),
    row: createTextStyle(fonts.semiBold, 15, 20, -0.1),
    body: createTextStyle(fonts.regular, 15, 21),
    detailStrong: createTextStyle(fonts.semiBold, 13, 18),
    detail: createTextStyle(fonts.regular, 13, 18),
    captionStrong: createTextStyle(fonts.semiBold, 12, 16),
    caption: createTextStyle(fonts.regular, 12, 16),
    label: { ...createTextStyle(fonts.semiBold, 11, 15, 0.7), textTransform: 'uppercase' },
};

export const sizes = {
    margin: 16,
    gap: 12,
    touchTarget: 44,
    controlHeight: 52,
    controlRadius: 14,
    cardRadius: 16,
    heroRadius: 22,
};

export const ENTRY_ANIMATION_MS = 600;
