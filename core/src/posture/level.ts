/** How a phone is held, from its accelerometer: upright and facing you, that reads [0, g, 0]. */
export interface CameraAttitude {
  /** How far the true horizon is turned clockwise on the screen. */
  rollDeg: number;
  verdict: 'level' | 'rolled' | 'pitched';
}

/** A roll adds straight to every tilt, so it gets far less room than a lean towards the client. */
const TOLERANCE_DEG = {roll: 0.5, pitch: 5};

export function cameraAttitude([x = 0, y = 0, z = 0]: readonly number[]): CameraAttitude {
  const rollDeg = (Math.atan2(x, y) * 180) / Math.PI;
  const pitchDeg = (Math.atan2(z, Math.hypot(x, y)) * 180) / Math.PI;
  // A phone that lies nearly flat has no roll to speak of.
  if (Math.abs(pitchDeg) > TOLERANCE_DEG.pitch)
    return {rollDeg: Math.abs(pitchDeg) > 60 ? 0 : rollDeg, verdict: 'pitched'};
  return {rollDeg, verdict: Math.abs(rollDeg) > TOLERANCE_DEG.roll ? 'rolled' : 'level'};
}
