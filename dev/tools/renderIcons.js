const { chromium } = require('@playwright/test');
const path = require('node:path');
const { getLaunchOptions } = require('./chromium');

const SIZE_PX = 1024;
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../src/assets');

/** A rice bowl with the "usual" heart above it, centred in a 100 × 100 view box. */
function drawMark(bowlColor, heartColor, scale) {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path fill="${heartColor}" d="M50 45.5c-1 0-16-8.5-16-19.2 0-5.2 3.9-8.8 8.5-8.8 3.3 0 6 1.8 7.5 4.5
      1.5-2.7 4.2-4.5 7.5-4.5 4.6 0 8.5 3.6 8.5 8.8 0 10.7-15 19.2-16 19.2z"/>
    <path fill="${bowlColor}" d="M21 50h58a2.5 2.5 0 0 1 2.5 2.7C80.5 63.5 73 72.5 62 76v3.5a2.5 2.5 0 0 1-2.5 2.5
      h-19a2.5 2.5 0 0 1-2.5-2.5V76c-11-3.5-18.5-12.5-19.5-23.3A2.5 2.5 0 0 1 21 50z"/>
  </g>`;
}

function drawGradient(startColor, endColor) {
  return `<linearGradient id="fill" x2="1" y2="1"><stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient><rect width="100" height="100" fill="url(#fill)"/>`;
}

// Android masks an adaptive icon and the splash icon to a circle about two thirds of the image's width.
const IMAGES = {
  icon: drawGradient('#384684', '#5B6BF0') + drawMark('#FFFFFF', '#FFC15E', 1),
  'icon-dark': drawGradient('#0F1424', '#1B2550') + drawMark('#8494FF', '#F5A524', 1),
  'adaptive-background': drawGradient('#384684', '#5B6BF0'),
  'adaptive-foreground': drawMark('#FFFFFF', '#FFC15E', 0.66),
  'adaptive-monochrome': drawMark('#FFFFFF', '#FFFFFF', 0.66),
  splash: drawMark('#4F5FE0', '#F5A524', 0.9),
  'splash-dark': drawMark('#8494FF', '#F5A524', 0.9),
};

async function renderIcons() {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const [name, shapes] of Object.entries(IMAGES)) {
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${shapes}</svg>`);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

renderIcons();
