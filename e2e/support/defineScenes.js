import AxeBuilder from '@axe-core/playwright';
import {VOCABULARY} from '~dev/datasets/vocabulary';
import {DURATIONS_MS} from '~theme/metrics';
import {i18n} from '~translations/i18n';
import {expect, test} from './test';

async function findAccessibilityViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .include('#app')
    .setLegacyMode()
    // This rule is for keyboard scrolling in a browser; a phone's screen reader scrolls natively.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(
        node => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`,
      ),
    );
}

/**
 * Defines a test that walks through related screens and states. `visitScenes` receives:
 * - `phone`, and `t` and `vocabulary` (the datasets' names) in the variant's language
 * - `dataset`, the variant's filled dataset: 'sample' or 'extreme'
 * - `captureScene(name)`, which saves a screenshot and fails on a serious or critical axe violation
 */
export function defineScenes(title, visitScenes) {
  test(title, async ({phone, page, language, sceneDataset}, {project}) => {
    async function captureScene(name) {
      await page.waitForTimeout(DURATIONS_MS.enter + DURATIONS_MS.exit);
      await page.screenshot({
        path: `build/screenshots/${project.name.replace(
          'scenes-',
          '',
        )}/${name}.png`,
      });
      await expect
        .poll(
          () => findAccessibilityViolations(page),
          `axe violations in scene "${name}"`,
        )
        .toEqual([]);
    }

    await visitScenes({
      phone,
      t: i18n.getFixedT(language),
      vocabulary: VOCABULARY[language],
      dataset: sceneDataset,
      captureScene,
    });
  });
}
