// Usage: npm run screenshots [-- [--variants dark,light,small,large,german,large-text] [SCENARIO_PREFIX...]]
// Writes screenshots/<variant>/<screen>-<state>.png and fails if the console shows an error or a warning.
import path from 'node:path';
import {parseArgs} from 'node:util';
import type {Browser} from 'playwright-core';
import {launchChromium} from '../driver/chromium';
import {openPhone, type Phone} from '../driver/phone';
import {startPreviewServer, type PreviewAddress} from '../driver/previewServer';
import {runMain} from '../node/runMain';
import {CAPTURE_SCENARIOS} from './captureScenarios';
import {EDITOR_SCENARIOS} from './editorScenarios';
import {PROJECT_SCENARIOS} from './projectScenarios';
import {README_SCENARIOS} from './readmeScenarios';
import type {Scenario, TakeScreenshot} from './scenario';
import {SETTINGS_SCENARIOS} from './settingsScenarios';
import {VIEWER_SCENARIOS} from './viewerScenarios';

const OUTPUT_DIRECTORY = 'screenshots';
/** Long enough for layout, images and transitions. */
const SETTLE_TIME_MS = 600;
/** A resize reaches a Skia canvas through several frames, which take longer than `SETTLE_TIME_MS` on a slow machine. */
const SETTLE_FRAME_COUNT = 8;

const SCENARIOS = [
  ...CAPTURE_SCENARIOS,
  ...PROJECT_SCENARIOS,
  ...EDITOR_SCENARIOS,
  ...VIEWER_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...README_SCENARIOS,
];

const STANDARD = {
  width: 390,
  height: 844,
  appearance: 'dark',
  language: 'system',
  textScale: 1,
} as const;

const VARIANTS = {
  light: {...STANDARD, appearance: 'light'},
  small: {...STANDARD, width: 320, height: 568},
  large: {...STANDARD, width: 430, height: 932},
  german: {...STANDARD, width: 320, height: 568, language: 'de'},
  'large-text': {...STANDARD, textScale: 1.3},
  dark: STANDARD,
} as const;

type VariantName = keyof typeof VARIANTS;

const applyVariant = async (
  phone: Phone,
  variantName: VariantName,
  isLandscape: boolean,
): Promise<void> => {
  const {width, height, appearance, language, textScale} =
    VARIANTS[variantName];
  await phone.page.setViewportSize(
    isLandscape ? {width: height, height: width} : {width, height},
  );
  await phone.changeSettings({appearance, language});
  await phone.page.evaluate(
    scale =>
      document.documentElement.style.setProperty(
        'text-size-adjust',
        `${100 * scale}%`,
      ),
    textScale,
  );
};

const waitForFrames = ({page}: Phone, frameCount: number): Promise<void> =>
  page.evaluate(async count => {
    for (let index = 0; index < count; index++) {
      await new Promise(requestAnimationFrame);
    }
  }, frameCount);

/** Returns the console's problems. */
const runScenario = async (
  browser: Browser,
  server: PreviewAddress,
  scenario: Scenario,
  variantNames: VariantName[],
): Promise<string[]> => {
  const phone = await openPhone(browser, server, {
    ...scenario.options,
    pixelRatio: Number(process.env.PIXEL_RATIO ?? 2),
  });
  const takeScreenshot: TakeScreenshot = async (
    name,
    {isLandscape = false} = {},
  ) => {
    for (const variantName of variantNames) {
      await applyVariant(phone, variantName, isLandscape);
      await Promise.all([
        phone.page.waitForTimeout(SETTLE_TIME_MS),
        waitForFrames(phone, SETTLE_FRAME_COUNT),
      ]);
      await phone.page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`),
      });
    }
    await applyVariant(phone, 'dark', false);
    console.log(name);
  };
  try {
    await scenario.run(phone, takeScreenshot);
  } catch (error) {
    await phone.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `failed-${scenario.name}.png`),
    });
    phone.consoleProblems.push(String(error));
  }
  await phone.close();
  return [...new Set(phone.consoleProblems)].map(
    problem => `${scenario.name}: ${problem}`,
  );
};

runMain(async () => {
  const {values, positionals: prefixes} = parseArgs({
    options: {variants: {type: 'string'}},
    allowPositionals: true,
  });
  const variantNames = (Object.keys(VARIANTS) as VariantName[]).filter(
    name => values.variants?.split(',').includes(name) ?? true,
  );
  const scenarios = SCENARIOS.filter(
    ({name}) =>
      prefixes.length === 0 || prefixes.some(prefix => name.startsWith(prefix)),
  );

  const [server, browser] = await Promise.all([
    startPreviewServer(),
    launchChromium(),
  ]);
  const problems: string[] = [];
  for (const scenario of scenarios) {
    problems.push(
      ...(await runScenario(browser, server, scenario, variantNames)),
    );
  }
  await browser.close();
  server.stop();
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
});
