import { describe, expect, it } from "vitest";

import { THEMES } from "./theme";

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(colorPair) {
  const luminances = colorPair.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(THEMES))("the %s theme", (_name, { colors, tints }) => {
  it.each(Object.keys(tints))("gives text with tone %s a contrast of 4.5", (tone) => {
    const colorPairs = [
      ...[colors.background, colors.card, colors.onPrimary, tints[tone]].map((surface) => [
        colors[tone],
        surface,
      ]),
      ...[colors.textPrimary, colors.textSecondary].map((text) => [text, tints[tone]]),
    ];

    expect(colorPairs.filter((pair) => computeContrast(pair) < 4.5)).toEqual([]);
  });
});
