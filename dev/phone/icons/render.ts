/** Draws every icon and launch image from assets/icon/mark.svg. */
import initCanvasKit from 'canvaskit-wasm';
import { writeFileSync } from 'node:fs';
import { readXml } from '../xml';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/ChordFinder/Images.xcassets';
const NOTICE = '<!-- Drawn from assets/icon/mark.svg by `npm run icons`. -->';

/** The square of an adaptive icon, and the part of it that a launcher shows. */
const CANVAS_UNITS = 108;
const VISIBLE_UNITS = 76;
const IOS_ICON_PX = 1024;
const LAUNCH_MARK_PT = 288;

type Palette = Record<string, string>;

const shapes = readXml('assets/icon/mark.svg')
  .filter(({ name }) => name === 'path')
  .map(({ attributes }) => ({
    colour: attributes.class,
    outline: attributes.d,
  }));

function readPalette(folder: string): Palette {
  return Object.fromEntries(
    readXml(`${ANDROID_RESOURCES}/${folder}/colors.xml`)
      .filter(({ name }) => name === 'color')
      .map(({ attributes, text }) => [attributes.name, text]),
  );
}

function androidVector(): string {
  const paths = shapes.map(
    ({ colour, outline }) =>
      `    <path android:fillColor="@color/${colour}" android:pathData="${outline}" />`,
  );
  return `${NOTICE}
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${CANVAS_UNITS}dp"
    android:height="${CANVAS_UNITS}dp"
    android:viewportWidth="${CANVAS_UNITS}"
    android:viewportHeight="${CANVAS_UNITS}">
${paths.join('\n')}
</vector>
`;
}

function launchMark(palette: Palette): string {
  const paths = shapes.map(
    ({ colour, outline }) =>
      `  <path fill="${palette[colour]}" d="${outline}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${LAUNCH_MARK_PT}" height="${LAUNCH_MARK_PT}" viewBox="0 0 ${CANVAS_UNITS} ${CANVAS_UNITS}">
  ${NOTICE}
${paths.join('\n')}
</svg>
`;
}

async function iosIcon(palette: Palette): Promise<Uint8Array> {
  const kit = await initCanvasKit();
  const canvas = kit.MakeSurface(IOS_ICON_PX, IOS_ICON_PX)!.getCanvas();
  const scale = IOS_ICON_PX / VISIBLE_UNITS;
  const margin = (CANVAS_UNITS - VISIBLE_UNITS) / 2;
  canvas.clear(kit.parseColorString(palette.paper));
  canvas.scale(scale, scale);
  canvas.translate(-margin, -margin);

  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  for (const { colour, outline } of shapes) {
    paint.setColor(kit.parseColorString(palette[colour]));
    canvas.drawPath(kit.Path.MakeFromSVGString(outline)!, paint);
  }

  // The App Store refuses an icon with an alpha channel.
  const format = {
    width: IOS_ICON_PX,
    height: IOS_ICON_PX,
    colorType: kit.ColorType.RGBA_8888,
    alphaType: kit.AlphaType.Opaque,
    colorSpace: kit.ColorSpace.SRGB,
  };
  const pixels = canvas.readPixels(0, 0, format) as Uint8Array;
  return kit.MakeImage(format, pixels, IOS_ICON_PX * 4)!.encodeToBytes()!;
}

async function main(): Promise<void> {
  writeFileSync(`${ANDROID_RESOURCES}/drawable/mark.xml`, androidVector());
  const palettes = {
    light: readPalette('values'),
    dark: readPalette('values-night'),
  };
  for (const [scheme, palette] of Object.entries(palettes)) {
    writeFileSync(
      `${IOS_ASSETS}/Mark.imageset/${scheme}.svg`,
      launchMark(palette),
    );
    writeFileSync(
      `${IOS_ASSETS}/AppIcon.appiconset/${scheme}.png`,
      await iosIcon(palette),
    );
  }
}

void main();
