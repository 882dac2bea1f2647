import { calculateCauchyWeight } from "../numeric/robust-loss.ts";
import {
  addTransposedProduct,
  addTransposedVectorProduct,
  allocateArray,
  getRowPointer,
  ROW_BYTE_COUNT,
  VALUE_BYTE_COUNT,
} from "./block-algebra.ts";
import { BLOCK_SIZE } from "./bundle.ts";
import { getBlockOffset, type NormalEquations } from "./normal-equations.ts";
import { Reprojection } from "./reprojection.ts";
import { linearizePoint, type PointSystem, type Scene } from "./triangulation.ts";

/** A coupling is the 3 × 8 matrix U⁻ᵀ · Jpointᵀ · W · Jblock between a point and one block. */
const COUPLING_LENGTH = 3 * BLOCK_SIZE;

/** Adds tracks to the normal equations of poses and lenses, with each point eliminated. */
export class SchurComplement {
  private readonly equations: NormalEquations;
  /** The block of each photo's lens. */
  private readonly lensBlocks: number[];
  private readonly reprojection = new Reprojection();
  private readonly poseJacobian = allocateArray(Float64Array, 2 * BLOCK_SIZE);
  private readonly lensJacobian = allocateArray(Float64Array, 2 * BLOCK_SIZE);
  private readonly coefficients = allocateArray(Float64Array, 2);
  /** By block. Zero, except for the current track's `coupledBlocks`. */
  private readonly couplings: Float64Array;
  private coupledBlocks: number[] = [];

  constructor(equations: NormalEquations, lensBlocks: number[]) {
    this.equations = equations;
    this.lensBlocks = lensBlocks;
    this.couplings = allocateArray(Float64Array, equations.columns.length * COUPLING_LENGTH).fill(
      0,
    );
  }

  addScene(scene: Scene): void {
    const { count, offsets } = scene.tracks;
    for (let track = 0; track < count; track++) {
      const point = linearizePoint(scene, track);
      if (!Number.isFinite(point.whitenedGradient[2])) continue;
      this.coupledBlocks = [];
      for (let index = offsets[track]; index < offsets[track + 1]; index++) {
        this.addObservation(scene, track, index, point);
      }
      this.eliminatePoint(point);
    }
  }

  private addObservation(scene: Scene, track: number, index: number, point: PointSystem): void {
    const { reprojection } = this;
    const poseBlock = scene.tracks.photoIndices[index];
    const lensBlock = this.lensBlocks[poseBlock];
    const camera = scene.cameras[poseBlock];
    reprojection.evaluate(camera, scene.points, track, scene.tracks.pixels, index);
    reprojection.differentiate(camera);
    reprojection.writePoseJacobian(camera, this.poseJacobian);
    reprojection.writeLensJacobian(camera, this.lensJacobian);

    const weight = calculateCauchyWeight(reprojection.squaredError, scene.lossScalePx);
    const pose = this.poseJacobian.byteOffset;
    const lens = this.lensJacobian.byteOffset;
    addTransposedProduct(this.getBlockPointer(poseBlock, poseBlock), pose, pose, 2, weight);
    addTransposedProduct(this.getBlockPointer(poseBlock, lensBlock), pose, lens, 2, weight);
    addTransposedProduct(this.getBlockPointer(lensBlock, lensBlock), lens, lens, 2, weight);
    this.addGradientAndCoupling(poseBlock, pose, weight, point);
    this.addGradientAndCoupling(lensBlock, lens, weight, point);
    this.coupledBlocks.push(poseBlock);
    if (!this.coupledBlocks.includes(lensBlock)) this.coupledBlocks.push(lensBlock);
  }

  private addGradientAndCoupling(
    block: number,
    jacobian: number,
    weight: number,
    { inverseFactor }: PointSystem,
  ): void {
    const { coefficients, reprojection } = this;
    const { pointJacobian } = reprojection;
    const vector = coefficients.byteOffset;
    coefficients[0] = reprojection.errorX;
    coefficients[1] = reprojection.errorY;
    addTransposedVectorProduct(
      getRowPointer(this.equations.rightHandSide, block),
      jacobian,
      vector,
      2,
      weight,
    );

    const coupling = this.getCouplingPointer(block);
    for (let row = 0; row < 3; row++) {
      coefficients[0] = coefficients[1] = 0;
      for (let axis = 0; axis <= row; axis++) {
        coefficients[0] += inverseFactor[axis * 3 + row] * pointJacobian[axis];
        coefficients[1] += inverseFactor[axis * 3 + row] * pointJacobian[3 + axis];
      }
      addTransposedVectorProduct(coupling + row * ROW_BYTE_COUNT, jacobian, vector, 2, weight);
    }
  }

  private eliminatePoint({ whitenedGradient }: PointSystem): void {
    const { couplings, coupledBlocks } = this;
    for (const row of coupledBlocks) {
      for (const column of coupledBlocks) {
        if (row > column) continue;
        const target = this.getBlockPointer(row, column);
        addTransposedProduct(
          target,
          this.getCouplingPointer(row),
          this.getCouplingPointer(column),
          3,
          -1,
        );
      }
    }
    const { rightHandSide } = this.equations;
    for (const block of coupledBlocks) {
      let offset = block * COUPLING_LENGTH;
      for (let row = 0; row < 3; row++) {
        for (let parameter = 0; parameter < BLOCK_SIZE; parameter++, offset++) {
          rightHandSide[block * BLOCK_SIZE + parameter] -=
            couplings[offset] * whitenedGradient[row];
          couplings[offset] = 0;
        }
      }
    }
  }

  private getBlockPointer(row: number, column: number): number {
    return (
      this.equations.values.byteOffset +
      getBlockOffset(this.equations, row, column) * VALUE_BYTE_COUNT
    );
  }

  private getCouplingPointer(block: number): number {
    return this.couplings.byteOffset + block * COUPLING_LENGTH * VALUE_BYTE_COUNT;
  }
}
