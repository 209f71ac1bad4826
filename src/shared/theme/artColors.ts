import { colord } from 'colord';

import { palettes } from './theme';

/** How much of the dark canvas colour dark mode lays over the art. */
export const ART_DIM_OPACITY = {
  darkScene: 0.22,
  lightScene: 0.3,
  /** Dense enough for `DIMMED_TITLE_COLOR` on a white sky. */
  behindTitle: 0.62,
  behindStatusBar: 0.45,
} as const;

export const DIMMED_TITLE_COLOR = '#FFFFFF';

const getDimColor = (opacity: number) => colord(palettes.dark.canvas).alpha(opacity).toRgbString();

const DARK_SCENE_DIM = { backgroundColor: getDimColor(ART_DIM_OPACITY.darkScene) };

const LIGHT_SCENE_DIM = {
  backgroundImage: [
    `linear-gradient(to bottom, ${getDimColor(ART_DIM_OPACITY.behindStatusBar)}, ${getDimColor(0)} 13%)`,
    `linear-gradient(to right, ${getDimColor(ART_DIM_OPACITY.behindTitle)} 44%, ${getDimColor(ART_DIM_OPACITY.lightScene)} 70%)`,
  ].join(),
};

/** A refill with a dark `textColor` is a light scene, which is dimmed most behind the title and the status bar. */
export function getArtDimStyle(textColor: string) {
  return colord(textColor).isDark() ? LIGHT_SCENE_DIM : DARK_SCENE_DIM;
}
