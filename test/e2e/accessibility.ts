import AxeBuilder from '@axe-core/playwright';

const TOUCH_TARGET = 44;
// A switch is left out because its whole row presses it.
const CONTROLS = `button, textarea, input:not([role="switch"]), [role="button"],
  [role="link"], [role="tab"], [role="radio"], [role="checkbox"]`;

export async function seriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('iframe')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
}

/** The controls too small for a thumb. A link inside a sentence takes the size of its text. */
export function smallTargets(page) {
  return page
    .locator(CONTROLS)
    .evaluateAll(
      (controls, least) =>
        controls
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < least &&
              control.checkVisibility({ visibilityProperty: true }) &&
              !control.closest('[aria-hidden="true"]') &&
              getComputedStyle(control).display !== 'inline',
          )
          .map(
            control =>
              `small target: “${control.ariaLabel ?? control.textContent}” is ${
                control.offsetWidth
              } × ${control.offsetHeight}`,
          ),
      TOUCH_TARGET,
    );
}
