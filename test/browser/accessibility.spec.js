import { AxeBuilder } from '@axe-core/playwright';
import { TOUCH_TARGET } from '../../utils/tokens';
import { expect, test } from './fixtures';
import { visitScreens } from './visitScreens';

const listUndersizedControls = (minSize) =>
  [...document.querySelectorAll('button, input, textarea, [role=switch], [role=checkbox]')]
    .filter((control) => control.checkVisibility() && !control.closest('[inert]'))
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
    .map((control) => `undersized control ${control.ariaLabel ?? control.textContent}`);

const listSeriousViolations = async (page) => {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id} ${html}`));
};

test.use({ viewport: { width: 320, height: 568 } });

for (const backgroundColor of ['#F8F8F8', '#121212']) {
  test(`every screen on ${backgroundColor} passes axe and has thumb-sized controls`, async ({
    app,
    page,
  }) => {
    const problems = [];
    await visitScreens(app, backgroundColor, async (screenName) => {
      const found = [
        ...(await listSeriousViolations(page)),
        ...(await page.evaluate(listUndersizedControls, TOUCH_TARGET)),
      ];
      problems.push(...found.map((problem) => `${screenName}: ${problem}`));
    });
    expect(problems).toEqual([]);
  });
}
