import type {IntlShape} from 'react-intl';
import type {PixelSize} from '../domain/geometry';
import {findBuiltInPreset, type ExportPreset} from '../domain/presets';
import type {Message} from './defineMessages';
import {presetMessages, unitMessages} from './messages';

export interface Formatters {
  formatNumber(value: number, fractionDigits?: number): string;
  formatBytes(byteCount: number): string;
  formatMegapixels(megapixels: number): string;
  /** `percentage` is 0–100. */
  formatPercent(percentage: number): string;
  formatPixelSize(size: PixelSize): string;
  formatFieldOfView(fieldOfView: {hfovDeg: number; vfovDeg: number}): string;
  /** Translates a built-in name unless the user has changed it. */
  formatPresetName(preset: ExportPreset): string;
}

export const createFormatters = (intl: IntlShape): Formatters => {
  const formatNumber = (value: number, fractionDigits = 0): string =>
    intl.formatNumber(value, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });

  const formatQuantity = (unit: Message, value: number): string =>
    intl.formatMessage(unit, {
      value: intl.formatNumber(value, {
        maximumFractionDigits: value < 10 ? 1 : 0,
      }),
    });

  return {
    formatNumber,
    formatBytes: byteCount => {
      if (byteCount >= 1e9) {
        return formatQuantity(unitMessages.gigabytes, byteCount / 1e9);
      }
      return byteCount >= 1e6
        ? formatQuantity(unitMessages.megabytes, byteCount / 1e6)
        : formatQuantity(unitMessages.kilobytes, Math.ceil(byteCount / 1e3));
    },
    formatMegapixels: megapixels =>
      formatQuantity(unitMessages.megapixels, megapixels),
    formatPercent: percentage =>
      formatQuantity(unitMessages.percent, Math.round(percentage)),
    formatPixelSize: ({widthPx, heightPx}) =>
      `${formatNumber(widthPx)} × ${formatNumber(heightPx)}`,
    formatFieldOfView: ({hfovDeg, vfovDeg}) =>
      `${formatNumber(hfovDeg)}° × ${formatNumber(vfovDeg)}°`,
    formatPresetName: ({id, name}) =>
      findBuiltInPreset(id)?.name === name
        ? intl.formatMessage(presetMessages[id])
        : name,
  };
};
