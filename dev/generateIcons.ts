// Draws the icons and splash images in assets/. Run it with `npm run generate:icons`.
import { chromium } from '@playwright/test';
import { PALETTES } from '@/theme/colors';
import { getChromiumLaunchOptions } from './chromium';

interface IconSpec {
  readonly name: string;
  readonly pixelSize: number;
  /** The size of the mark relative to the image. */
  readonly markScale: number;
  readonly radicalColor: string;
  readonly stepColor: string;
  readonly background?: string;
}

// The mark is a staircase under a radical sign, in a 100 × 100 box.
const RADICAL_PATH = 'M13 56 L20 52 L31 75 L44 25 H84';
const STAIRCASE_PATH = 'M49 76.5 V65 H61.5 V53 H74 V41 H85.5 V76.5 Z';

const { light, dark } = PALETTES;
const ON_PRIMARY = { radicalColor: light.onPrimary, stepColor: dark.highlight };

/** Android masks adaptive icons and splash images to a circle of about 60% of their width. */
const MASKED = { pixelSize: 1024, markScale: 0.6 };

const ICONS: readonly IconSpec[] = [
  {
    name: 'icon',
    pixelSize: 1024,
    markScale: 0.92,
    ...ON_PRIMARY,
    background: light.primary,
  },
  { name: 'adaptive-icon', ...MASKED, ...ON_PRIMARY },
  { name: 'splash-light', ...MASKED, radicalColor: light.primary, stepColor: light.highlight },
  { name: 'splash-dark', ...MASKED, radicalColor: dark.primary, stepColor: dark.highlight },
];

function createSvg({ markScale, radicalColor, stepColor, background }: IconSpec): string {
  const backgroundRect = background ? `<rect width="100" height="100" fill="${background}"/>` : '';
  return `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
    ${backgroundRect}
    <g transform="scale(${markScale})" transform-origin="50 50" stroke-linejoin="round">
      <path d="${RADICAL_PATH}" fill="none" stroke="${radicalColor}" stroke-width="7"
        stroke-linecap="round"/>
      <path d="${STAIRCASE_PATH}" fill="${stepColor}" stroke="${stepColor}" stroke-width="4"/>
    </g>
  </svg>`;
}

async function writeIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setViewportSize({ width: icon.pixelSize, height: icon.pixelSize });
    await page.setContent(createSvg(icon));
    await page.screenshot({ path: `assets/${icon.name}.png`, omitBackground: true });
  }
  await browser.close();
}

void writeIcons();
