import { colord } from 'colord';

/** Dark mode lays this over the art. Indigo reads as dusk, where black would read as grey. */
export const ART_DIM_COLOR = '#16123F';

export const ART_DIM_OPACITY = {
  darkScene: 0.22,
  lightScene: 0.3,
  /** Dense enough for `DIMMED_TITLE_COLOR` on a white sky. */
  behindTitle: 0.62,
  behindStatusBar: 0.45,
} as const;

export const DIMMED_TITLE_COLOR = '#FFFFFF';

const getDimColor = (opacity: number) => colord(ART_DIM_COLOR).alpha(opacity).toRgbString();

const DARK_SCENE_DIM = { backgroundColor: getDimColor(ART_DIM_OPACITY.darkScene) };

const LIGHT_SCENE_DIM = {
  backgroundImage: [
    `linear-gradient(to bottom, ${getDimColor(ART_DIM_OPACITY.behindStatusBar)}, ${getDimColor(0)} 16%)`,
    `linear-gradient(to right, ${getDimColor(0.72)}, ${getDimColor(ART_DIM_OPACITY.behindTitle)} 44%, ${getDimColor(ART_DIM_OPACITY.lightScene)} 92%)`,
  ].join(),
};

/** For a light picture with no text on it: dimmed most behind the status bar, least on the mascots below. */
export const HERO_DIM = {
  backgroundImage: `linear-gradient(to bottom, ${getDimColor(0.8)}, ${getDimColor(0.3)} 40%, ${getDimColor(0.2)})`,
};

/** A refill with a dark `textColor` is a light scene, which is dimmed most behind the title and the status bar. */
export function getArtDimStyle(textColor: string) {
  return colord(textColor).isDark() ? LIGHT_SCENE_DIM : DARK_SCENE_DIM;
}
