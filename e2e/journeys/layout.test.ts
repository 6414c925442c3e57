import { expect, test } from '../support/fixtures';
import { openScene, PHONES, SCENES, settle } from '../support/scenes';

const SIZES = [
  [320, 568],
  [390, 844],
  [844, 390],
  [673, 841],
  [884, 1104],
  [1024, 768],
  [1366, 1024],
];

/** Runs in the page. Names each control or text that is cut off with no way to scroll to it. */
function findClipped() {
  const SLACK = 1.5;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ];

  function isClipped(element, { overflow, start, end }) {
    const box = element.getBoundingClientRect();
    const sticksOutOf = (frame) =>
      box[start] < frame[start] - SLACK || box[end] > frame[end] + SLACK;
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const style = getComputedStyle(parent);
      if (['auto', 'scroll'].includes(style[overflow])) return false;
      if (style[overflow] === 'hidden' && sticksOutOf(parent.getBoundingClientRect())) return true;
      if (style.position === 'fixed') break;
    }
    return sticksOutOf(new DOMRect(0, 0, innerWidth, innerHeight));
  }

  const parts = 'button, input, textarea, [role=tab], [role=radio], [role=checkbox], [dir=auto]';
  return [...document.querySelectorAll(parts)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => AXES.some((axis) => isClipped(element, axis)))
    .map((element) => element.ariaLabel ?? element.textContent);
}

test.use(PHONES.ru);

for (const scene of SCENES) {
  test(`nothing in ${scene.name} is cut off in Russian`, async ({ page, server, openApp }) => {
    await openScene(scene, 'ru', { page, server, openApp });

    for (const [width, height] of SIZES) {
      await page.setViewportSize({ width, height });
      await settle(page);

      await expect
        .poll(() => page.evaluate(findClipped), {
          message: `at ${width}×${height}`,
          timeout: 5_000,
        })
        .toEqual([]);
    }
  });
}
