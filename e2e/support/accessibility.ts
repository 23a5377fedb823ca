import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

const NAME_AND_CONTRAST_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'frame-title',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

/** A soft assertion, so that the test still captures its remaining screenshots. */
export async function expectAccessible(
  page: Page,
  variant: string,
): Promise<void> {
  // Legacy mode runs in the page itself, instead of opening a second one.
  const {violations} = await new AxeBuilder({page})
    .withRules(NAME_AND_CONTRAST_RULES)
    .setLegacyMode()
    .analyze();
  const failures = violations.flatMap(({id, nodes}) =>
    nodes.map(({html, failureSummary}) => `${id}: ${html}\n${failureSummary}`),
  );
  expect
    .soft(failures, `Accessibility violations: variant=${variant}`)
    .toEqual([]);
}
