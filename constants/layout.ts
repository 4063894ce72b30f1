export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 20, round: 999 } as const;

/** The smallest touch area of a control outside the piano roll. */
export const TOUCH_SIZE = 44;

/** From this width, screens use two columns and sheets become centered cards. */
export const WIDE_LAYOUT_WIDTH = 600;

/** Below this height the tab bar moves to the side and headers shrink. */
export const SHORT_LAYOUT_HEIGHT = 480;

export interface Size {
  readonly width: number;
  readonly height: number;
}
