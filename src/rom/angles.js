// A vector is { x, y, z } in the phone's axes: x to the right, y to the top edge, z out of the screen.
// Only its direction matters, so a sum of samples serves as their mean.

const toDegrees = (radians) => (radians * 180) / Math.PI;

export function sumVectors(vectors) {
  const sum = { x: 0, y: 0, z: 0 };

  for (const { x, y, z } of vectors) {
    sum.x += x;
    sum.y += y;
    sum.z += z;
  }

  return sum;
}

/** Returns 0 to 180 degrees. Unlike acos, atan2 keeps its precision at both ends. */
export function getAngleBetween(first, second) {
  const dotProduct = first.x * second.x + first.y * second.y + first.z * second.z;
  const crossProductLength = Math.hypot(
    first.y * second.z - first.z * second.y,
    first.z * second.x - first.x * second.z,
    first.x * second.y - first.y * second.x,
  );

  return toDegrees(Math.atan2(crossProductLength, dotProduct));
}

const getPitch = ({ x, y, z }) => toDegrees(Math.atan2(y, Math.hypot(x, z)));

/** Flexion is unsigned and independent of how the phone lies. Extension is positive when the top edge has risen. */
export const getKneeAngle = (motion, zeroGravity, gravity) =>
  motion === 'flexion' ? getAngleBetween(zeroGravity, gravity) : getPitch(gravity) - getPitch(zeroGravity);
