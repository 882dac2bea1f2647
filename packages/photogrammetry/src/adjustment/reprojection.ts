import { type Camera, distortRay } from "../camera/index.ts";
import { BLOCK_SIZE } from "./bundle.ts";

/**
 * The reprojection error of one observation and its derivatives. One instance is reused for
 * millions of observations: call `evaluate`, then read its fields.
 */
export class Reprojection {
  /** Observed minus projected pixel. */
  errorX = NaN;
  errorY = NaN;
  /** The point in camera coordinates is (`rayX`, `rayY`, 1) · `depthM`. */
  rayX = NaN;
  rayY = NaN;
  depthM = NaN;
  /** Row-major 2 × 3 derivative of the pixel by the point. */
  readonly pointJacobian = new Float64Array(6);
  /** Row-major 2 × 2 derivative of the pixel by the ray. */
  private readonly rayJacobian = new Float64Array(4);

  get squaredError(): number {
    return this.errorX * this.errorX + this.errorY * this.errorY;
  }

  evaluate(
    { lens, center, rotation }: Camera,
    points: Float64Array,
    track: number,
    pixels: Float32Array,
    observation: number,
  ): void {
    const east = points[track * 3] - center.eastM;
    const north = points[track * 3 + 1] - center.northM;
    const up = points[track * 3 + 2] - center.upM;
    this.depthM = rotation[6] * east + rotation[7] * north + rotation[8] * up;
    this.rayX = (rotation[0] * east + rotation[1] * north + rotation[2] * up) / this.depthM;
    this.rayY = (rotation[3] * east + rotation[4] * north + rotation[5] * up) / this.depthM;
    const projected = distortRay(lens, this.rayX, this.rayY);
    this.errorX = pixels[observation * 2] - projected.x;
    this.errorY = pixels[observation * 2 + 1] - projected.y;
  }

  /** Follows `evaluate`. Tangential distortion and skew are too small to matter here. */
  differentiate({ lens, rotation }: Camera): void {
    const { rayX: x, rayY: y, rayJacobian, pointJacobian } = this;
    const r2 = x * x + y * y;
    const radial = 1 + r2 * (lens.k1 + r2 * (lens.k2 + r2 * lens.k3));
    const slope = 2 * (lens.k1 + r2 * (2 * lens.k2 + r2 * 3 * lens.k3));
    rayJacobian[0] = lens.focalXPx * (radial + slope * x * x);
    rayJacobian[1] = lens.focalXPx * slope * x * y;
    rayJacobian[2] = lens.focalYPx * slope * x * y;
    rayJacobian[3] = lens.focalYPx * (radial + slope * y * y);
    const inverseDepth = 1 / this.depthM;
    for (let axis = 0; axis < 3; axis++) {
      const xByAxis = (rotation[axis] - x * rotation[6 + axis]) * inverseDepth;
      const yByAxis = (rotation[3 + axis] - y * rotation[6 + axis]) * inverseDepth;
      pointJacobian[axis] = rayJacobian[0] * xByAxis + rayJacobian[1] * yByAxis;
      pointJacobian[3 + axis] = rayJacobian[2] * xByAxis + rayJacobian[3] * yByAxis;
    }
  }

  /** Follows `differentiate`. Writes the 2 × 8 derivative by the `POSE_PARAMETER` block. */
  writePoseJacobian({ lens }: Camera, jacobian: Float64Array): void {
    const { rayX: x, rayY: y } = this;
    for (let row = 0; row < 2; row++) {
      const offset = row * BLOCK_SIZE;
      const byX = this.rayJacobian[row * 2];
      const byY = this.rayJacobian[row * 2 + 1];
      jacobian[offset] = -byX * x * y - byY * (1 + y * y);
      jacobian[offset + 1] = byX * (1 + x * x) + byY * x * y;
      jacobian[offset + 2] = byY * x - byX * y;
      for (let axis = 0; axis < 3; axis++)
        jacobian[offset + 3 + axis] = -this.pointJacobian[row * 3 + axis];
    }
    const centeredY = distortRay(lens, x, y).y - lens.principalYPx;
    jacobian[6] = jacobian[BLOCK_SIZE + 7] = 0;
    jacobian[7] = jacobian[BLOCK_SIZE + 6] = centeredY;
  }

  /** Follows `evaluate`. Writes the 2 × 8 derivative by the `LENS_PARAMETERS`. */
  writeLensJacobian({ lens }: Camera, jacobian: Float64Array): void {
    const { rayX: x, rayY: y } = this;
    const r2 = x * x + y * y;
    const projected = distortRay(lens, x, y);
    jacobian[0] = (projected.x - lens.principalXPx) / lens.focalXPx;
    jacobian[BLOCK_SIZE] = (projected.y - lens.principalYPx) / lens.focalXPx;
    jacobian[1] = jacobian[BLOCK_SIZE + 2] = 1;
    jacobian[2] = jacobian[BLOCK_SIZE + 1] = 0;
    for (let column = 3, power = r2; column < 6; column++, power *= r2) {
      jacobian[column] = lens.focalXPx * x * power;
      jacobian[BLOCK_SIZE + column] = lens.focalYPx * y * power;
    }
    jacobian[6] = lens.focalXPx * 2 * x * y;
    jacobian[7] = lens.focalXPx * (r2 + 2 * x * x);
    jacobian[BLOCK_SIZE + 6] = lens.focalYPx * (r2 + 2 * y * y);
    jacobian[BLOCK_SIZE + 7] = lens.focalYPx * 2 * x * y;
  }
}
