import {intlFormat} from 'date-fns/intlFormat';
import {isThisYear} from 'date-fns/isThisYear';
import {isToday} from 'date-fns/isToday';
import {isYesterday} from 'date-fns/isYesterday';
import type {IntlShape} from 'react-intl';
import type {PixelSize} from '../domain/geometry';
import type {BitDepth} from '../domain/panorama';
import {
  findBuiltInPreset,
  FORMAT_NAMES,
  isLossyFormat,
  type ExportPreset,
} from '../domain/presets';
import type {Message} from './defineMessages';
import {
  dayMessages,
  presetMessages,
  presetSummaryMessages,
  unitMessages,
} from './messages';

export interface Formatters {
  formatNumber(value: number, fractionDigits?: number): string;
  formatBitDepth(bitDepth: BitDepth): string;
  formatBytes(byteCount: number): string;
  formatMegapixels(megapixels: number): string;
  /** `percentage` is 0–100. */
  formatPercent(percentage: number): string;
  formatPixelSize(size: PixelSize): string;
  formatFieldOfView(fieldOfView: {hfovDeg: number; vfovDeg: number}): string;
  /** Names the day of an ISO 8601 time, with its year only if that is not the current one. */
  formatDay(isoTime: string): string;
  /** Translates a built-in name unless the user has changed it. */
  formatPresetName(preset: ExportPreset): string;
  /** Names the format, the quality and the size. */
  formatPresetSummary(preset: ExportPreset): string;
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
    formatBitDepth: bitDepth => formatQuantity(unitMessages.bits, bitDepth),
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
    formatDay: isoTime => {
      const date = new Date(isoTime);
      if (isToday(date) || isYesterday(date)) {
        return intl.formatMessage(
          dayMessages[isToday(date) ? 'today' : 'yesterday'],
        );
      }
      const year = isThisYear(date) ? undefined : 'numeric';
      return intlFormat(
        date,
        {day: 'numeric', month: 'short', year},
        {locale: intl.locale},
      );
    },
    formatPresetSummary: ({format, quality, maxLongEdge}) =>
      [
        FORMAT_NAMES[format],
        intl.formatMessage(
          isLossyFormat(format)
            ? presetSummaryMessages.quality
            : presetSummaryMessages.lossless,
          {quality},
        ),
        intl.formatMessage(
          maxLongEdge === null
            ? presetSummaryMessages.fullSize
            : presetSummaryMessages.longEdge,
          {maxLongEdge},
        ),
      ].join(' · '),
    formatPresetName: ({id, name}) =>
      findBuiltInPreset(id)?.name === name
        ? intl.formatMessage(presetMessages[id])
        : name,
  };
};
