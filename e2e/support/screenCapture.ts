import { appendFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import { listClippedTexts } from './clippedText';

const VARIANTS = {
  light: { colorScheme: 'light', locale: 'en-US', fontScale: 1 },
  de: { colorScheme: 'light', locale: 'de-DE', fontScale: 1 },
  ja: { colorScheme: 'light', locale: 'ja-JP', fontScale: 1 },
  dark: { colorScheme: 'dark', locale: 'en-US', fontScale: 1 },
  large: { colorScheme: 'light', locale: 'en-US', fontScale: 2 },
} as const;

type VariantName = keyof typeof VARIANTS;

const VARIANT_NAMES = (process.env.SCREENSHOT_VARIANTS?.split(',') ??
  Object.keys(VARIANTS)) as VariantName[];

/** Saves the current state in each variant of the device's appearance, language and text size. */
export async function captureVariants(page: Page, stateName: string) {
  const device = test.info().project.name.replace('screenshots-', '');
  for (const variantName of VARIANT_NAMES) {
    const path = `screenshots/${device}-${variantName}/${stateName}.png`;
    await applyVariant(page, variantName);
    // Ripples and map tiles have no completion event.
    await page.waitForTimeout(variantName === VARIANT_NAMES[0] ? 500 : 200);
    await page.screenshot({ path, animations: 'disabled' });
    if (variantName === 'light' || variantName === 'dark') {
      expect.soft(await listSeriousViolations(page), `accessibility of ${path}`).toEqual([]);
    } else {
      const lines = (await page.evaluate(listClippedTexts)).map((text) => `${path}\t${text}\n`);
      appendFileSync('screenshots/clipped-text.tsv', lines.join(''));
    }
  }
  await applyVariant(page, 'light');
  if (VARIANT_NAMES.includes('large')) {
    // The lists measure their rows again before the flow continues.
    await page.waitForTimeout(200);
  }
}

async function applyVariant(page: Page, variantName: VariantName) {
  const { colorScheme, locale, fontScale } = VARIANTS[variantName];
  await applyColorScheme(page, colorScheme);
  await page.evaluate((language) => {
    if (navigator.languages[0] !== language) {
      Object.defineProperty(navigator, 'languages', { value: [language], configurable: true });
      window.dispatchEvent(new Event('languagechange'));
    }
  }, locale);
  await page.evaluate((scale) => {
    if ((localStorage.getItem('fontScale') ?? '1') !== scale) {
      localStorage.setItem('fontScale', scale);
      window.visualViewport!.dispatchEvent(new Event('resize'));
    }
  }, String(fontScale));
}

/** Waits for the change event, which the app misses if a render reads the media query before it. */
async function applyColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  const schemeChange = await page.evaluateHandle((scheme) => {
    const query = matchMedia(`(prefers-color-scheme: ${scheme})`);
    return { event: query.matches || new Promise((resolve) => (query.onchange = resolve)) };
  }, colorScheme);
  await page.emulateMedia({ colorScheme });
  await schemeChange.evaluate(({ event }) => event);
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}
