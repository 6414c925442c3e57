/**
 * A scene is one state of one screen: `{ name, who, open }`. `who` is a part in the demo family,
 * or is left out for a signed-out screen. `open({ page, t, language, family, server })` gets there.
 * Scenes share their demo families, so one that changes data sets `hasOwnFamily` to the options of
 * a new, empty family.
 */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createInstance } from 'i18next';

const sceneFiles = readdirSync(new URL('../scenes', import.meta.url));
const sceneModules = await Promise.all(sceneFiles.map((file) => import(`../scenes/${file}`)));
export const SCENES = sceneModules.flatMap((module) => module.scenes);

/** The browser settings of each demo family's phones. */
export const PHONES = {
  en: { locale: 'en-GB', timezoneId: 'Europe/London' },
  ru: { locale: 'ru', timezoneId: 'Europe/Moscow' },
};

const demoFamilies = {};

function translatorFor(language) {
  const folder = `app/locales/${language}`;
  const files = readdirSync(folder).filter((file) => file.endsWith('.json'));
  const translation = Object.fromEntries(
    files.map((file) => [path.parse(file).name, JSON.parse(readFileSync(`${folder}/${file}`))]),
  );
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
}

/** Waits until nothing is loading, and the layout has had a few frames to follow. */
export async function settle(page) {
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 8; frame += 1) await new Promise(requestAnimationFrame);
  });
}

async function familyFor(scene, language, server) {
  if (scene.hasOwnFamily) return server.createFamily({ cast: language, ...scene.hasOwnFamily });
  demoFamilies[language] ??= await server.seedDemoFamily(language);
  return demoFamilies[language];
}

export async function openScene(scene, language, { page, server, openApp }) {
  const t = await translatorFor(language);
  const family = await familyFor(scene, language, server);
  await openApp(family[scene.who]);
  await page.getByRole('heading').first().waitFor();
  await scene.open?.({ page, t, language, family, server });
  await settle(page);
  await page.getByLabel(t('common.loading'), { exact: true }).first().waitFor({ state: 'hidden' });
}
