// Draws the PNGs in assets/ from the one mark: three steps, and a foot on the next.
import { palettes } from '../src/config/theme.js';
import { launchBrowser } from './lib/browser.js';

const { solid, onSolid } = palettes.light;

const mark = (scale, dot = '#fcd34d') => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path d="M24 76V64H42V46H60V28H76V76Z" fill="${onSolid}" stroke="${onSolid}" stroke-width="7" stroke-linejoin="round"/>
    <circle cx="43" cy="29" r="8.5" fill="${dot}"/>
  </g>`;
const ground = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${solid}"/>`;

const PICTURES = {
  icon: [1024, ground(0) + mark(0.95)],
  // Android crops this one to its middle.
  'adaptive-icon': [1024, mark(0.68)],
  'splash-icon': [512, ground(24) + mark(0.95)],
  'notification-icon': [96, mark(1.4, onSolid)],
  favicon: [64, ground(24) + mark(1.05)],
};

const browser = await launchBrowser();
for (const [name, [size, shapes]] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${shapes}</svg>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
}
await browser.close();
