import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './fixtures.js';

const ANIMATION_MS = 800;
const SAFE_AREAS = { 390: { top: 47, bottom: 34 }, 320: { top: 20, bottom: 0 } };

/** Runs in the page. Seven calendar columns cannot each be 44 wide on the narrow phone. */
const listControlDefects = () => {
    const minWidth = Math.min(44, window.innerWidth / 8.5);
    const selector =
        'input, textarea, [role=button], [role=link], [role=radio], [role=checkbox], [role=switch], [role=tab]';
    return [...document.querySelectorAll(selector)]
        .filter(
            (control) => control.offsetParent && !control.closest('[aria-hidden=true], #dev-tools'),
        )
        .map((control) => ({
            name: control.getAttribute('aria-label') ?? control.textContent,
            width: control.offsetWidth,
            height: control.offsetHeight,
        }))
        .filter(
            ({ name, width, height }) =>
                !/[\p{L}\d]/u.test(name) || width < minWidth || height < 44,
        );
};

const listContrastDefects = async (page) => {
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withRules('color-contrast')
        .exclude('[aria-hidden=true]')
        .analyze();
    return violations.flatMap(({ nodes }) =>
        nodes.map(({ html, any }) => `${html.replace(/<[^>]*>/g, '')}: ${any[0].message}`),
    );
};

/** Runs in the page, which has no system text size. Returns the function that undoes it. */
const scaleText = (scale) => {
    const texts = [...document.querySelectorAll('div, span, h1, input, textarea')]
        .map((element) => {
            const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
            return { element, fontFamily, fontSize, lineHeight, cssText: element.style.cssText };
        })
        .filter(({ fontFamily }) => fontFamily.includes('Inter'));
    for (const { element, fontSize, lineHeight } of texts) {
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
    return () => texts.forEach(({ element, cssText }) => Object.assign(element.style, { cssText }));
};

/** Saves build/screenshots/NAME.VARIANT.png, and checks labels, target sizes and contrast. */
export const captureScreen = async ({ page }, name) => {
    const { name: projectName, metadata } = test.info().project;
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
        insets: SAFE_AREAS[page.viewportSize().width],
    });
    await page.waitForTimeout(ANIMATION_MS);
    const undoScaling = await page.evaluateHandle(scaleText, metadata.textScale);
    await page.screenshot({
        path: `build/screenshots/${name}.${projectName.replace('screenshots-', '')}.png`,
        style: '#dev-tools { display: none; }',
    });
    await undoScaling.evaluate((undo) => undo());
    expect.soft(await page.evaluate(listControlDefects), `Controls of ${name}`).toEqual([]);
    expect.soft(await listContrastDefects(page), `Contrast of ${name}`).toEqual([]);
};
