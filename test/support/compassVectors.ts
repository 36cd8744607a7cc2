const vector = ([x, y, z]: readonly number[]) => ({ x, y, z });

/** Worked out apart from the engine: Android axes, a field of 45 µT that dips 37°. */
// prettier-ignore
export const COMPASS_VECTORS = ([
  // heading, pitch, roll, acceleration, field
  [0, 0, 0, [0, 0, 1], [0, 35.9, -27.1]],
  [90, 0, 0, [0, 0, 1], [-35.9, 0, -27.1]],
  [180, 0, 0, [0, 0, 1], [0, -35.9, -27.1]],
  [270, 0, 0, [0, 0, 1], [35.9, 0, -27.1]],
  [359, 0, 0, [0, 0, 1], [0.6, 35.9, -27.1]],
  [45, 30, 0, [0, 0.5, 0.866], [-25.4, 8.5, -36.2]],
  [135, -30, 0, [0, -0.5, 0.866], [-25.4, -8.5, -36.2]],
  [0, 0, 30, [-0.5, 0, 0.866], [13.5, 35.9, -23.5]],
  [225, 0, -40, [0.643, 0, 0.766], [2.1, -25.4, -37.1]],
  [315, 60, 0, [0, 0.866, 0.5], [25.4, -10.7, -35.5]],
  [120, 25, 15, [-0.235, 0.423, 0.875], [-25.7, -27.7, -24.4]],
  [200, -20, -35, [0.539, -0.342, 0.77], [-11.2, -22.5, -37.4]],
] as const).map(([heading, pitch, roll, acceleration, field]) => ({
  heading, pitch, roll, acceleration: vector(acceleration), field: vector(field),
}));
