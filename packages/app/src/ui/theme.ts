const lightColors = {
  background: "#F5F6F8",
  card: "#FFFFFF",
  border: "#D5D9E0",
  textPrimary: "#171B22",
  textSecondary: "#59616E",
  onPrimary: "#FFFFFF",
  primary: "#1F5FBF",
  positive: "#17703F",
  negative: "#B3261E",
  warning: "#855400",
  neutral: "#59616E",
};
export type ColorRole = keyof typeof lightColors;

/** The surface behind text of the color role with the same name. */
const lightTints = {
  primary: "#E6EEFB",
  positive: "#E3F3E9",
  negative: "#FBE9E7",
  warning: "#FBF0D9",
  neutral: "#E9EBEF",
};
export type Tone = keyof typeof lightTints;

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export type SpacingStep = keyof typeof SPACING;

export const RADII = { control: 12, card: 16, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 680;

export interface Theme {
  colors: Record<ColorRole, string>;
  tints: Record<Tone, string>;
}

export const THEMES: Record<"light" | "dark", Theme> = {
  light: { colors: lightColors, tints: lightTints },
  dark: {
    colors: {
      background: "#0C0F14",
      card: "#171B23",
      border: "#303744",
      textPrimary: "#E9ECF1",
      textSecondary: "#9BA4B2",
      onPrimary: "#0C0F14",
      primary: "#7FB0FF",
      positive: "#63D196",
      negative: "#FF958C",
      warning: "#F0BC5E",
      neutral: "#9BA4B2",
    },
    tints: {
      primary: "#1A2940",
      positive: "#152E23",
      negative: "#38201F",
      warning: "#332914",
      neutral: "#252B36",
    },
  },
};
