import { sum } from 'simple-statistics';

import type { Locale } from '@/modules/device/device-state';
import type { SpeedUnits } from '@/modules/model/settings';

import { getSpeedDigitCount, roundSpeedMbps } from './display-precision';

/** A formatted measurement. `text` is the whole of it, for a sentence or a screen reader. */
export type Quantity = { value: string; unit: string; text: string };

/** Each quantity formatter shows null, a value that was not measured, as a dash. */
export type NumberFormatters = {
  formatInteger: (value: number) => string;
  /** "1 trip" or "1,200 trips". `noun` is singular and has a regular plural. */
  formatCount: (count: number, noun: string) => string;
  /** A lower bound has the value "≥5.00" and the text "at least 5.00 Mbit/s". */
  formatSpeed: (mbps: number | null, isLowerBound?: boolean) => Quantity;
  /** For a setting, a threshold or an axis, where trailing zeros are not significant. */
  formatNominalSpeed: (mbps: number) => Quantity;
  formatLatency: (latencyMs: number | null) => Quantity;
  formatDistance: (distanceM: number | null) => Quantity;
  formatBytes: (byteCount: number) => Quantity;
  formatPercent: (ratio: number | null) => string;
  /** "98.3%" or "99.99%". It rounds down, so only a ratio of 1 reads 100%. */
  formatAvailability: (ratio: number | null) => Quantity;
  /** For `ratios` that sum to 1. The percentages sum to 100%, and only an exact 0 reads as zero. */
  formatShares: (ratios: readonly number[]) => string[];
};

const NOT_MEASURED: Quantity = { value: '–', unit: '', text: '–' };
export const METRES_PER_MILE = 1609.344;
export const METRES_PER_FOOT = 0.3048;
const SPEED_UNITS: Record<SpeedUnits, { speedUnit: string; mbpsPerUnit: number }> = {
  mbit: { speedUnit: 'Mbit/s', mbpsPerUnit: 1 },
  mbyte: { speedUnit: 'MB/s', mbpsPerUnit: 8 },
};

export function createQuantity(value: string, unit: string): Quantity {
  return { value, unit, text: `${value} ${unit}` };
}

export function pluralizeNoun(noun: string, count: number): string {
  return count === 1 ? noun : `${noun}s`;
}

export function createNumberFormatters(locale: Locale, units: SpeedUnits): NumberFormatters {
  const formatsByFractionDigitCount = new Map<number, Intl.NumberFormat>();
  const nominalFormat = new Intl.NumberFormat(locale.languageTag, { maximumFractionDigits: 3 });
  const { speedUnit, mbpsPerUnit } = SPEED_UNITS[units];

  function formatFixed(value: number, fractionDigitCount: number): string {
    // Constructing an Intl.NumberFormat costs far more than using one, especially on Android.
    const numberFormat =
      formatsByFractionDigitCount.get(fractionDigitCount) ??
      new Intl.NumberFormat(locale.languageTag, {
        minimumFractionDigits: fractionDigitCount,
        maximumFractionDigits: fractionDigitCount,
      });
    formatsByFractionDigitCount.set(fractionDigitCount, numberFormat);
    return numberFormat.format(value);
  }

  function formatSignificantDigits(value: number, digitCount: number): string {
    if (value === 0) return formatFixed(0, 0);
    const roundedValue = Number(value.toPrecision(digitCount));
    const exponent = Math.floor(Math.log10(Math.abs(roundedValue)));
    return formatFixed(roundedValue, Math.min(3, Math.max(0, digitCount - 1 - exponent)));
  }

  /** One decimal below 10, where it carries information, and none from there. */
  function formatShortNumber(value: number): string {
    const roundedValue = Number(value.toFixed(1));
    const needsDecimal = Math.abs(roundedValue) < 10 && !Number.isInteger(roundedValue);
    return formatFixed(value, needsDecimal ? 1 : 0);
  }

  return {
    formatInteger: (value) => formatFixed(value, 0),

    formatCount: (count, noun) => `${formatFixed(count, 0)} ${pluralizeNoun(noun, count)}`,

    formatSpeed: (mbps, isLowerBound = false) => {
      if (mbps === null) return NOT_MEASURED;
      const roundedMbps = roundSpeedMbps(mbps);
      const value = formatSignificantDigits(
        roundedMbps / mbpsPerUnit,
        getSpeedDigitCount(roundedMbps),
      );
      const speed = createQuantity(value, speedUnit);
      if (!isLowerBound) return speed;
      return { ...speed, value: `≥${speed.value}`, text: `at least ${speed.text}` };
    },

    formatNominalSpeed: (mbps) => {
      const roundedValue = Number((mbps / mbpsPerUnit).toPrecision(3));
      return createQuantity(nominalFormat.format(roundedValue), speedUnit);
    },

    formatLatency: (latencyMs) => {
      if (latencyMs === null) return NOT_MEASURED;
      if (latencyMs > 0 && latencyMs < 0.05) return createQuantity(`<${formatFixed(0.1, 1)}`, 'ms');
      return createQuantity(formatShortNumber(latencyMs), 'ms');
    },

    formatDistance: (distanceM) => {
      if (distanceM === null) return NOT_MEASURED;
      if (locale.usesMiles) {
        return distanceM < METRES_PER_MILE / 10
          ? createQuantity(formatFixed(distanceM / METRES_PER_FOOT, 0), 'ft')
          : createQuantity(formatFixed(distanceM / METRES_PER_MILE, 1), 'mi');
      }
      return distanceM < 999.5
        ? createQuantity(formatFixed(distanceM, 0), 'm')
        : createQuantity(formatFixed(distanceM / 1000, 1), 'km');
    },

    formatBytes: (byteCount) => {
      if (byteCount < 999.5e3) return createQuantity(formatFixed(byteCount / 1e3, 0), 'kB');
      if (byteCount < 999.5e6) return createQuantity(formatShortNumber(byteCount / 1e6), 'MB');
      return createQuantity(formatShortNumber(byteCount / 1e9), 'GB');
    },

    formatShares: (ratios) => {
      const smallestRatio = Math.min(1, ...ratios.filter((ratio) => ratio > 0));
      const fractionDigitCount = Math.max(0, Math.ceil(-Math.log10(smallestRatio * 100)));
      const stepsPerPercent = 10 ** fractionDigitCount;
      // Rounding the running total, not each share, keeps the sum exact.
      const countSteps = (endIndex: number): number =>
        Math.round(sum(ratios.slice(0, endIndex)) * 100 * stepsPerPercent);
      return ratios.map((_, index) => {
        const percent = (countSteps(index + 1) - countSteps(index)) / stepsPerPercent;
        return `${formatFixed(percent, fractionDigitCount)}%`;
      });
    },

    // Rounding must not hide a short outage, so only an exact 0 or 1 reads "0%" or "100%".
    formatAvailability: (ratio) => {
      if (ratio === null) return NOT_MEASURED;
      const digitCount = ratio > 0.999 ? 2 : 1;
      const percent = Math.floor(ratio * 10 ** (digitCount + 2) + 1e-9) / 10 ** digitCount;
      const value = formatFixed(percent, Number.isInteger(ratio) ? 0 : digitCount);
      return { value, unit: '%', text: `${value}%` };
    },

    formatPercent: (ratio) => {
      if (ratio === null) return NOT_MEASURED.text;
      if (ratio > 0 && ratio < 0.0005) return `<${formatFixed(0.1, 1)}%`;
      if (ratio < 0.01) return `${formatShortNumber(ratio * 100)}%`;
      if (ratio < 1 && ratio >= 0.995) return `>${formatFixed(99, 0)}%`;
      return `${formatFixed(ratio * 100, 0)}%`;
    },
  };
}
