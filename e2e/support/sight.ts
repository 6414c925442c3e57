/** Playwright's own check counts a fully transparent element as visible. */
export function isInSight(element) {
  return element.evaluate((node) => node.checkVisibility({ opacityProperty: true }));
}
