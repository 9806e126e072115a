import type { Locator } from '@playwright/test';
import { range } from 'es-toolkit';
import type { AppDriver } from './AppDriver';
import { API_URL } from './environment';
import { expect } from './fixtures';

export const PHOTO_URL_PATTERN = `${API_URL}/workspaces/*/photos/*`;

/** Draws a shop shelf whose colors depend on `seed`. */
export async function drawJpeg({ page }: AppDriver, { seed = 0, width = 800 } = {}) {
  const dataUrl = await page.evaluate(
    ([baseHue, canvasWidth]) => {
      const canvas = document.createElement('canvas');
      Object.assign(canvas, { width: canvasWidth, height: canvasWidth * 0.75 });
      const context = canvas.getContext('2d')!;
      context.scale(canvasWidth / 800, canvasWidth / 800);
      context.fillStyle = `hsl(${baseHue} 20% 82%)`;
      context.fillRect(0, 0, 800, 600);
      for (let shelfY = 180; shelfY < 600; shelfY += 190) {
        context.fillStyle = 'hsl(28 35% 38%)';
        context.fillRect(0, shelfY, 800, 18);
        for (let x = 24; x < 760; x += 96) {
          const height = 90 + ((x * 7 + shelfY) % 55);
          context.fillStyle = `hsl(${baseHue + ((x + shelfY) % 70)} 55% 48%)`;
          context.fillRect(x, shelfY - height, 80, height);
          context.fillStyle = 'white';
          context.fillRect(x + 14, shelfY - 60, 52, 30);
        }
      }
      return canvas.toDataURL('image/jpeg');
    },
    [seed * 85, width] as const,
  );
  return Buffer.from(dataUrl.split(',')[1]!, 'base64');
}

export async function pickFiles(app: AppDriver, buttonName: string, buffers: Buffer[]) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  const files = buffers.map((buffer) => ({ name: 'image.jpg', mimeType: 'image/jpeg', buffer }));
  await (await chooser).setFiles(files);
  await expect(app.getButton('Save')).toBeEnabled();
}

export async function choosePhotos(app: AppDriver, photoCount: number) {
  const buffers = await Promise.all(range(photoCount).map((seed) => drawJpeg(app, { seed })));
  await pickFiles(app, 'Choose photos', buffers);
}

export async function saveActivity(app: AppDriver) {
  await app.pressButton('Save');
  await expect(app.getButton('Log activity', app.inspector)).toBeVisible();
}

/** Logs an activity on the contact in the inspector. */
export async function logActivityWithPhotos(app: AppDriver, photoCount: number) {
  await app.pressButton('Log activity', app.inspector);
  await choosePhotos(app, photoCount);
  await saveActivity(app);
}

export async function expectImageWidth(container: Locator, width = 800) {
  await expect(container.locator('img')).toHaveJSProperty('naturalWidth', width);
}

export function refuseTransfers({ page }: AppDriver) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  const json = { code: 'photo_storage_full', message: '' };
  return page.route(PHOTO_URL_PATTERN, (route) => route.fulfill({ status: 409, headers, json }));
}
