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

/** Saves build/screenshots/NAME.WIDTH-THEME.png, and checks each control's label and size. */
export const captureScreen = async ({ page }, name) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
        insets: SAFE_AREAS[page.viewportSize().width],
    });
    await page.waitForTimeout(ANIMATION_MS);
    const variant = test.info().project.name.replace('screenshots-', '');
    await page.screenshot({
        path: `build/screenshots/${name}.${variant}.png`,
        style: '#dev-tools { display: none; }',
    });
    expect.soft(await page.evaluate(listControlDefects), `Controls of ${name}`).toEqual([]);
};
