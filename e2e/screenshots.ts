import { test } from './support/fixtures';
import { openScene, PHONES, SCENES, settle } from './support/scenes';

const SIZES = {
  phone: { width: 390, height: 844 },
  foldable: { width: 673, height: 841 },
  wide: { width: 1366, height: 1024 },
};

for (const language of ['en', 'ru']) {
  test.describe(language, () => {
    test.use(PHONES[language]);

    for (const scene of SCENES) {
      test(scene.name, async ({ page, server, openApp }) => {
        await openScene(scene, language, { page, server, openApp });
        for (const colorScheme of ['light', 'dark']) {
          for (const [sizeName, size] of Object.entries(SIZES)) {
            await page.emulateMedia({ colorScheme });
            await page.setViewportSize(size);
            await settle(page);
            const name = [scene.name, sizeName, colorScheme, language].join('.');
            await page.screenshot({ path: `screenshots/${name}.png` });
          }
        }
      });
    }
  });
}
