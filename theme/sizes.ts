export const SIZES = {
  /** Minimum width and height of anything that can be pressed. */
  touchTarget: 48,
  /** Minimum height of buttons, inputs and answers. */
  control: 56,
  /** Maximum width of a screen's content on tablets. */
  contentMaxWidth: 640,
  /** The same for an overview screen, which has several columns there. */
  wideContentMaxWidth: 1080,
} as const;
