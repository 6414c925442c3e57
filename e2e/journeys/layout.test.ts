import { expect, test } from '../support/fixtures';
import { openScene, PHONES, SCENES, settle } from '../support/scenes';

const ABOVE_KEYBOARD = [390, 480];
const SIZES = [
  ABOVE_KEYBOARD,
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

/** Runs in the page. A browser has no font scale, so this applies a phone's, with each text's cap. */
function doubleText() {
  function scaleOf(element) {
    const key = Object.keys(element).find((name) => name.startsWith('__reactFiber'));
    for (let fiber = element[key]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return 2;
  }

  for (const element of document.querySelectorAll('[dir=auto]')) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `calc(${fontSize} * ${scaleOf(element)})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scaleOf(element)})`;
  }
}

async function resize(page, [width, height]) {
  await page.setViewportSize({ width, height });
  await settle(page);
}

function expectNothingClipped(page, message) {
  return expect.poll(() => page.evaluate(findClipped), { message, timeout: 5_000 }).toEqual([]);
}

test.use(PHONES.ru);

test('a control that sticks out of its page is noticed', async ({ page }) => {
  await page.setContent(
    '<div style="width: 99px; overflow: hidden"><button style="width: 120px">Одобрить</button></div>',
  );

  expect(await page.evaluate(findClipped)).toEqual(['Одобрить']);
});

for (const scene of SCENES) {
  test(`nothing in ${scene.name} is cut off in Russian`, async ({ page, server, openApp }) => {
    await openScene(scene, 'ru', { page, server, openApp });

    for (const size of SIZES) {
      await resize(page, size);
      await expectNothingClipped(page, `at ${size.join('×')}`);
    }

    await resize(page, [390, 844]);
    await page.evaluate(doubleText);
    await expectNothingClipped(page, 'at 200% text');
  });
}
