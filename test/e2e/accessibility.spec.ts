// Each stop also leaves a picture in test-results/. TOUR_SIZE=320x568 tries
// another window.
import { axeViolations } from './support/axe';
import { expect, test } from './support/test';
import { tourEmptyApp, tourFullApp } from './support/tour';

const [width, height] = (process.env.TOUR_SIZE ?? '390x844')
  .split('x')
  .map(Number);

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({
      colorScheme,
      viewport: { width, height },
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const [kind, tour] of Object.entries({
      empty: tourEmptyApp,
      full: tourFullApp,
    })) {
      test(`axe finds nothing serious in the ${kind} app`, async ({
        page,
        startServer,
        device,
      }, info) => {
        test.setTimeout(600_000);
        let count = 0;
        await tour({ page, startServer, device }, async name => {
          // Text that is still fading in would be judged too faint.
          await page.waitForTimeout(700);
          const number = String(++count).padStart(2, '0');
          await page.screenshot({
            path: info.outputPath(
              `${colorScheme} ${kind} ${number} ${name}.png`,
            ),
          });
          const serious = (await axeViolations(page)).filter(line =>
            /^(serious|critical)/.test(line),
          );
          expect.soft(serious, name).toEqual([]);
        });
      });
    }
  });
}
