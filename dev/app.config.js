import { readFileSync } from 'node:fs';
import path from 'node:path';

function fromAppFolder(_key, value) {
  return typeof value === 'string' ? value.replace(/^\.\//, '../app/') : value;
}

/** The app's own configuration, which may also open in a browser. */
export default ({ projectRoot }) => {
  const text = readFileSync(path.join(projectRoot, '../app/app.json'), 'utf8');
  const { expo } = JSON.parse(text, fromAppFolder);
  return { ...expo, platforms: [...expo.platforms, 'web'] };
};
