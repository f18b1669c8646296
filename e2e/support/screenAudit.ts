import type { Page } from '@playwright/test';

import { resources } from '@/core/i18n/resources';
import { size } from '@/tokens';

const CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'switch', 'tab']
  .map((role) => `[role=${role}]:not([aria-hidden=true] *)`)
  .join();

const RAW_TEXT_PATTERNS = [
  // A translation key, which unlike a file in an address follows no slash.
  new RegExp(`(?<![/\\w])(${Object.keys(resources.en).join('|')})\\.[a-z]\\S*`),
  // An unfilled placeholder.
  /\{\{\w+/,
  // An enum value or an error code.
  /\b[a-z]+_[a-z_]+\b/,
  /\b(undefined|NaN|Invalid date)\b/,
];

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
  const screenText = await page.locator('body').innerText();
  const rawTexts = RAW_TEXT_PATTERNS.flatMap((pattern) => pattern.exec(screenText)?.[0] ?? []);
  return [
    ...faultyControls.map((control) => `control=${JSON.stringify(control)}`),
    ...rawTexts.map((text) => `text=${text}`),
  ];
}
