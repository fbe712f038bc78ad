// Draws every icon in assets/ and public/. Run from the repository root: npm run icons
import { chromium } from '@playwright/test';
import { LIGHT_THEME } from '../src/ui/theme/themes';
import { getLaunchOptions } from '../test/support/chromium';

const { cover: NAVY, foil: FOIL } = LIGHT_THEME.colors;
const LEAF_OUTLINE = 'M0 -33C10 -24 18 -12 18 1S9 23 0 25C-9 23 -18 14 -18 1S-10 -24 0 -33Z';
const LEAF_VEINS =
  'M0 -22V18M-12 7Q-7 14 0 18Q7 14 12 7M-12 -5Q-7 3 0 7Q7 3 12 -5M-8 -15Q-5 -8 0 -4Q5 -8 8 -15';
const LEAF_STEM = 'M0 24V33';
/** One lobe for each aroma family. */
const LOBE_COUNT = 17;
const CURVE_COUNT = 3;

interface Icon {
  path: string;
  size: number;
  /** SVG markup centred on the origin of a 200-unit box. */
  drawing: string;
  scale: number;
  background?: string;
}

/** The veins are cut out, so that they survive where the system keeps only the alpha channel. */
function drawLeaf(color: string, veinWidth: number): string {
  return `
    <mask id="veins">
      <path d="${LEAF_OUTLINE}" fill="white"/>
      <path d="${LEAF_VEINS}" stroke="black" stroke-width="${veinWidth}"/>
    </mask>
    <path d="${LEAF_OUTLINE}" fill="${color}" mask="url(#veins)"/>
    <path d="${LEAF_STEM}" stroke="${color}" stroke-width="${veinWidth + 0.8}"/>`;
}

function buildGuillocheCurve(curveIndex: number): string {
  const points = Array.from({ length: 720 }, (_, pointIndex) => {
    const angle = (pointIndex * Math.PI) / 360;
    const radius = 88 + 10 * Math.cos(LOBE_COUNT * angle + (curveIndex * 2 * Math.PI) / CURVE_COUNT);
    return `${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}`;
  });
  return `M${points.join('L')}Z`;
}

function drawEmblem(color: string): string {
  const curves = Array.from({ length: CURVE_COUNT }, (_, curveIndex) => buildGuillocheCurve(curveIndex));
  return `
    <path d="${curves.join('')}" stroke="${color}" stroke-width="1.5"/>
    <circle r="71" stroke="${color}" stroke-width="3.5"/>
    <g transform="scale(1.72)">${drawLeaf(color, 1.8)}</g>`;
}

const EMBLEM = drawEmblem(FOIL);

// The smaller scales fit Android's safe circle (66 of 108 dp) and a maskable icon's (80%).
const ICONS: Icon[] = [
  { path: 'assets/icon.png', size: 1024, drawing: EMBLEM, scale: 0.84, background: NAVY },
  { path: 'assets/adaptive-icon.png', size: 1024, drawing: EMBLEM, scale: 0.58 },
  { path: 'assets/monochrome-icon.png', size: 1024, drawing: drawLeaf('white', 1.8), scale: 1.3 },
  { path: 'assets/notification-icon.png', size: 96, drawing: drawLeaf('white', 3), scale: 2.7 },
  { path: 'assets/splash-icon.png', size: 1024, drawing: EMBLEM, scale: 1 },
  { path: 'assets/favicon.png', size: 48, drawing: drawLeaf(FOIL, 2.6), scale: 2.5, background: NAVY },
  { path: 'public/icon-192.png', size: 192, drawing: EMBLEM, scale: 0.84, background: NAVY },
  { path: 'public/icon-512.png', size: 512, drawing: EMBLEM, scale: 0.84, background: NAVY },
  { path: 'public/icon-maskable-512.png', size: 512, drawing: EMBLEM, scale: 0.72, background: NAVY },
  { path: 'public/apple-touch-icon.png', size: 180, drawing: EMBLEM, scale: 0.84, background: NAVY },
];

function buildHtml({ drawing, scale, background = 'transparent' }: Icon): string {
  return `
    <body style="margin: 0; background: ${background}">
      <svg style="display: block" viewBox="-100 -100 200 200">
        <g transform="scale(${scale})" fill="none" stroke-linecap="round" stroke-linejoin="round">${drawing}</g>
      </svg>
    </body>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.size, height: icon.size });
      await page.setContent(buildHtml(icon));
      await page.screenshot({ path: icon.path, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
