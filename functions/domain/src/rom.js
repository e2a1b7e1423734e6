export const MOTIONS = ['flexion', 'extension'];
export const MEASURED_KNEES = ['left', 'right'];

/** Positive extension is short of straight. firestore.rules repeats these limits. */
export const ANGLE_RANGES = {
  flexion: { min: 0, max: 150 },
  extension: { min: -20, max: 20 },
};

export const isAngleInRange = (motion, angleDeg) =>
  angleDeg >= ANGLE_RANGES[motion].min && angleDeg <= ANGLE_RANGES[motion].max;
