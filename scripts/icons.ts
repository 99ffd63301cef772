import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { runMain } from '../dev/stack/processes';
import { APP_MARK, PALETTES } from '../src/theme/palette';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/CreatorInbox/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const SIDE = 1024;
const LAUNCH_POINTS = 96;

const square = readFileSync('assets/mark.svg', 'utf8');
const withCorners = (radius: number) =>
  square.replace('<rect ', `<rect rx="${radius}" `);
const tile = withCorners(230);

/** The mark without its ground, seen through a frame `zoomOut` times its size. */
function figure(zoomOut: number): string {
  const [side, corner] = [SIDE * zoomOut, (SIDE * (1 - zoomOut)) / 2];
  return square
    .replace(/<rect [^>]*>/, '')
    .replace(
      /viewBox="[^"]*"/,
      `viewBox="${corner} ${corner} ${side} ${side}"`,
    );
}

function write(file: string, content: string | Buffer): void {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
}

const picture = (svg: string, pixels: number) =>
  sharp(Buffer.from(svg)).resize(pixels).png({ compressionLevel: 9 });

async function drawAndroid(): Promise<void> {
  const icons = [
    ['mipmap', 'ic_launcher', tile, 48],
    ['mipmap', 'ic_launcher_round', withCorners(SIDE / 2), 48],
    // A launcher shows the middle 72 of an adaptive icon's 108.
    ['mipmap', 'ic_launcher_foreground', figure(108 / 72), 108],
    ['drawable', 'ic_notification', figure(0.65), 24],
    ['drawable', 'launch_mark', tile, LAUNCH_POINTS],
  ] as const;
  for (const [density, scale] of Object.entries(DENSITIES)) {
    for (const [kind, name, svg, size] of icons) {
      write(
        `${ANDROID}/${kind}-${density}/${name}.png`,
        await picture(svg, size * scale).toBuffer(),
      );
    }
  }
  const colors = (canvas: string) => `<resources>
    <color name="canvas">${canvas}</color>
    <color name="mark_ground">${APP_MARK.ground}</color>
</resources>
`;
  write(`${ANDROID}/values/colors.xml`, colors(PALETTES.light.canvas));
  write(`${ANDROID}/values-night/colors.xml`, colors(PALETTES.dark.canvas));
  write('assets/play-store-icon.png', await picture(square, 512).toBuffer());
}

const appearance = (value: 'dark' | 'tinted') => [
  { appearance: 'luminosity', value },
];

function describeSet(
  set: string,
  kind: 'images' | 'colors',
  entries: object[],
): void {
  const contents = {
    [kind]: entries.map(entry => ({ idiom: 'universal', ...entry })),
    info: { author: 'xcode', version: 1 },
  };
  write(
    `${IOS}/${set}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

function catalogColor(hex: string) {
  const [red, green, blue] = [1, 3, 5].map(
    at => `0x${hex.slice(at, at + 2).toUpperCase()}`,
  );
  return {
    'color-space': 'srgb',
    components: { red, green, blue, alpha: '1.000' },
  };
}

async function drawIos(): Promise<void> {
  // Xcode derives every size from these. The App Store refuses a main icon with an alpha channel.
  const iconSet = 'AppIcon.appiconset';
  write(
    `${IOS}/${iconSet}/light.png`,
    await picture(square, SIDE).removeAlpha().toBuffer(),
  );
  write(
    `${IOS}/${iconSet}/dark.png`,
    await picture(figure(1), SIDE).toBuffer(),
  );
  write(
    `${IOS}/${iconSet}/tinted.png`,
    await picture(figure(1), SIDE).flatten().toBuffer(),
  );
  const icon = { platform: 'ios', size: `${SIDE}x${SIDE}` };
  describeSet(iconSet, 'images', [
    { ...icon, filename: 'light.png' },
    { ...icon, filename: 'dark.png', appearances: appearance('dark') },
    { ...icon, filename: 'tinted.png', appearances: appearance('tinted') },
  ]);

  const scales = [2, 3];
  for (const scale of scales) {
    write(
      `${IOS}/LaunchMark.imageset/mark@${scale}x.png`,
      await picture(tile, LAUNCH_POINTS * scale).toBuffer(),
    );
  }
  describeSet(
    'LaunchMark.imageset',
    'images',
    scales.map(scale => ({
      filename: `mark@${scale}x.png`,
      scale: `${scale}x`,
    })),
  );
  describeSet('Canvas.colorset', 'colors', [
    { color: catalogColor(PALETTES.light.canvas) },
    {
      color: catalogColor(PALETTES.dark.canvas),
      appearances: appearance('dark'),
    },
  ]);
}

runMain(async () => {
  await Promise.all([drawAndroid(), drawIos()]);
});
