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
  backgroundColor: getDimColor(ART_DIM_OPACITY.lightScene),
  backgroundImage: `linear-gradient(to bottom, ${getDimColor(ART_DIM_OPACITY.behindStatusBar)}, ${getDimColor(0)} 18%)`,
};

const TITLE_DIM_OPACITY = 1 - (1 - ART_DIM_OPACITY.behindTitle) / (1 - ART_DIM_OPACITY.lightScene);

/** Over a light scene's own dimming, it reaches `behindTitle` in the inner half of its ellipse. */
export const TITLE_DIM_GRADIENT = `radial-gradient(closest-side, ${getDimColor(TITLE_DIM_OPACITY)} 50%, ${getDimColor(0)})`;

/** For a light picture with no text on it: dimmed most behind the status bar, least on the mascots below. */
export const HERO_DIM = {
  backgroundImage: `linear-gradient(to bottom, ${getDimColor(0.8)}, ${getDimColor(0.3)} 40%, ${getDimColor(0.2)})`,
};

/** A refill's `textColor` contrasts with its sky. */
export const isLightScene = (textColor: string) => colord(textColor).isDark();

export const getArtDimStyle = (textColor: string) => (isLightScene(textColor) ? LIGHT_SCENE_DIM : DARK_SCENE_DIM);

const createScrim = (color: string) =>
  `linear-gradient(to bottom, ${colord(color).alpha(0.7).toRgbString()} 35%, ${colord(color).alpha(0).toRgbString()})`;

/** Keeps the status bar readable on a short phone, where it lies over the picture's subject. */
export const STATUS_BAR_SCRIMS = { light: createScrim(ART_DIM_COLOR), dark: createScrim('#FFFFFF') };
