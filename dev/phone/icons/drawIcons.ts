// Writes the app icons, the launch logo and the tab icons, which are committed.
import loadCanvasKit, {type Canvas, type CanvasKit} from 'canvaskit-wasm';
import fs from 'node:fs';
import type {TabName} from '../../../services/navigation';
import {runMain} from '../../node/runMain';
import {LOGO_ROTATION_DEG, LOGO_STROKES} from './logo';

/** The dark theme of helpers/theme.ts. */
const ACCENT = '#6CCBFF';
const BACKGROUND = '#0A0B0D';
const GLOW = '#12222C';

const IOS_ASSETS = 'ios/Cyclora/Images.xcassets';
const ICON_FONT_PATH =
  'node_modules/@ant-design/icons-react-native/fonts/antoutline.ttf';
/** The glyphs that `TABS` in views/screens.ts names. */
const TAB_CODE_POINTS: Record<TabName, number> = {
  capture: 59963,
  projects: 59924,
  viewer: 60101,
  settings: 60236,
};
const TAB_ICON_SIZE = 24;
const LAUNCH_LOGO_SIZE = 160;
const APP_ICON_SIZE_PX = 1024;

/** The side of each square that the logo is centred in, in the logo's units. */
const VIEWPORTS = {ios: 78, launch: 72, adaptive: 108, notification: 66};

const renderPng = (
  kit: CanvasKit,
  sizePx: number,
  isOpaque: boolean,
  draw: (canvas: Canvas) => void,
): Uint8Array => {
  const surface = kit.MakeSurface(sizePx, sizePx)!;
  draw(surface.getCanvas());
  const format = {
    width: sizePx,
    height: sizePx,
    colorType: kit.ColorType.RGBA_8888,
    colorSpace: kit.ColorSpace.SRGB,
    alphaType: kit.AlphaType.Unpremul,
  };
  const pixels = surface.getCanvas().readPixels(0, 0, format) as Uint8Array;
  // The App Store refuses an icon that has an alpha channel.
  const alphaType = isOpaque ? kit.AlphaType.Opaque : format.alphaType;
  return kit
    .MakeImage({...format, alphaType}, pixels, 4 * sizePx)!
    .encodeToBytes()!;
};

const drawLogo = (
  kit: CanvasKit,
  canvas: Canvas,
  sizePx: number,
  viewport: number,
): void => {
  canvas.translate(sizePx / 2, sizePx / 2);
  canvas.scale(sizePx / viewport, sizePx / viewport);
  canvas.rotate(LOGO_ROTATION_DEG, 0, 0);
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(kit.PaintStyle.Stroke);
  paint.setStrokeCap(kit.StrokeCap.Round);
  paint.setColor(kit.parseColorString(ACCENT));
  for (const {path, width, opacity} of LOGO_STROKES) {
    paint.setStrokeWidth(width);
    paint.setAlphaf(opacity);
    canvas.drawPath(kit.Path.MakeFromSVGString(path)!, paint);
  }
};

const renderAppIcon = (kit: CanvasKit): Uint8Array =>
  renderPng(kit, APP_ICON_SIZE_PX, true, canvas => {
    const center = APP_ICON_SIZE_PX / 2;
    const colors = [GLOW, BACKGROUND].map(color => kit.parseColorString(color));
    const paint = new kit.Paint();
    paint.setShader(
      kit.Shader.MakeRadialGradient(
        [center, center],
        center,
        colors,
        null,
        kit.TileMode.Clamp,
      ),
    );
    canvas.drawPaint(paint);
    drawLogo(kit, canvas, APP_ICON_SIZE_PX, VIEWPORTS.ios);
  });

const renderTabIcon = (
  kit: CanvasKit,
  codePoint: number,
  sizePx: number,
): Uint8Array =>
  renderPng(kit, sizePx, false, canvas => {
    const fontData = new Uint8Array(fs.readFileSync(ICON_FONT_PATH)).buffer;
    const font = new kit.Font(
      kit.Typeface.MakeTypefaceFromData(fontData),
      sizePx,
    );
    const glyph = String.fromCodePoint(codePoint);
    const [left, top, right, bottom] = font.getGlyphBounds(
      font.getGlyphIDs(glyph),
    );
    canvas.drawText(
      glyph,
      (sizePx - left - right) / 2,
      (sizePx - top - bottom) / 2,
      new kit.Paint(),
      font,
    );
  });

const formatVectorDrawable = (sizeDp: number, viewport: number): string => {
  const paths = LOGO_STROKES.map(
    ({path, width, opacity}) => `        <path
            android:pathData="${path}"
            android:strokeAlpha="${opacity}"
            android:strokeColor="${ACCENT}"
            android:strokeLineCap="round"
            android:strokeWidth="${width}" />`,
  );
  return `<!-- Written by "npm run draw-icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${viewport}"
    android:viewportHeight="${viewport}">
    <group
        android:rotation="${LOGO_ROTATION_DEG}"
        android:translateX="${viewport / 2}"
        android:translateY="${viewport / 2}">
${paths.join('\n')}
    </group>
</vector>
`;
};

runMain(async () => {
  const kit = await loadCanvasKit();
  fs.writeFileSync(
    `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
    renderAppIcon(kit),
  );
  for (const scale of [2, 3]) {
    const sizePx = LAUNCH_LOGO_SIZE * scale;
    fs.writeFileSync(
      `${IOS_ASSETS}/LaunchLogo.imageset/logo@${scale}x.png`,
      renderPng(kit, sizePx, false, canvas =>
        drawLogo(kit, canvas, sizePx, VIEWPORTS.launch),
      ),
    );
  }
  for (const [tab, codePoint] of Object.entries(TAB_CODE_POINTS)) {
    for (const scale of [1, 2, 3]) {
      const suffix = scale === 1 ? '' : `@${scale}x`;
      fs.writeFileSync(
        `platform/navigation/icons/${tab}${suffix}.png`,
        renderTabIcon(kit, codePoint, TAB_ICON_SIZE * scale),
      );
    }
  }
  fs.writeFileSync(
    'android/app/src/main/res/drawable/ic_launcher_foreground.xml',
    formatVectorDrawable(108, VIEWPORTS.adaptive),
  );
  fs.writeFileSync(
    'modules/cyclora-native/android/src/main/res/drawable/ic_notification.xml',
    formatVectorDrawable(24, VIEWPORTS.notification),
  );
});
