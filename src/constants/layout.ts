export const TABLET_MIN_WIDTH = 700;
export const INSPECTOR_COLUMN_MIN_WIDTH = 1000;
export const LARGE_TEXT_MIN_FONT_SCALE = 1.4;

export const SHELL_GAP = 12;
export const SIDEBAR_WIDTH = 88;
export const INSPECTOR_WIDTH = 380;
export const TAB_BAR_HEIGHT = 62;
/** The collapsed bottom sheet's height, as a fraction of the window's. */
export const INSPECTOR_SHEET_FRACTION = 0.45;
/** The width to which lists and settings pages are limited on a tablet. */
export const READABLE_WIDTH = 720;
