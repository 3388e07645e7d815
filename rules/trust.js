export const CIRCLE_POINTS = 3;
export const LOCAL_POINTS = 1;
export const LOCAL_KM = 25;

export const feedModes = ['circle', 'local'];

export const radiusChoices = { km: [5, 10, 25, 50, 100], mi: [3, 5, 15, 30, 60] };
export const radiusChoicesKm = radiusChoices.km;

// A friend who lives nearby is in both counts, and so gives four points.
export const trustScore = ({ circleCount, localCount }) =>
  CIRCLE_POINTS * circleCount + LOCAL_POINTS * localCount;
