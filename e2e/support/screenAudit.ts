import type { Page } from '@playwright/test';

import { resources } from '@/core/i18n/resources';
import { size } from '@/tokens';

const CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'switch', 'tab']
  .map((role) => `[role=${role}]:not([aria-hidden=true] *)`)
  .join();

// A translation key, an unfilled placeholder, an enum value or a missing value.
const RAW_TEXT = new RegExp(
  `\\b(${Object.keys(resources.en).join('|')})\\.[a-z]\\S*|\\{\\{\\w+|\\b[a-z]+_[a-z_]+\\b|\\b(undefined|NaN|Invalid date)\\b`,
  'g',
);

/** Describes each visible control that is too small or unlabelled, and each raw text. */
export async function listScreenFaults(page: Page) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(({ ariaLabel, innerText, offsetWidth, offsetHeight }) => ({
        label: ariaLabel ?? innerText,
        width: offsetWidth,
        height: offsetHeight,
      })),
    );
  const faultyControls = controls.filter(
    ({ label, width, height }) => !label || Math.min(width, height) < size.touchTarget,
  );
  const rawTexts = (await page.locator('body').innerText()).match(RAW_TEXT) ?? [];
  return [
    ...faultyControls.map((control) => `control=${JSON.stringify(control)}`),
    ...rawTexts.map((text) => `text=${text}`),
  ];
}
