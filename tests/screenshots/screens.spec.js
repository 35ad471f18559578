import { test } from '../support/flowTest.js';
import { takeTours } from '../support/tours.js';

const SIZES = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
];

for (const viewport of SIZES) {
  test.describe(`${viewport.width} wide`, () => {
    test.use({ viewport });
    takeTours(({ page }, name) =>
      page.screenshot({ path: `screenshots/${viewport.width}/${name}.png` }),
    );
  });
}
