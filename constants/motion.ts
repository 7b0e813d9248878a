/** A short spring with a slight overshoot, for linking, approval and quiz results. */
export const ENTRANCE_SPRING = { stiffness: 220, damping: 16, mass: 0.9 };
export const ENTRANCE_START_SCALE = 0.9;
