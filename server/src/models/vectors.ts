/** The cosine of the angle between two unit vectors. */
export function similarity(a: Float32Array, b: Float32Array): number {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i]! * b[i]!;
  return sum;
}

/** The direction of the mean of equally long rows laid end to end, as a unit vector. */
export function meanDirection(rows: Float32Array, width: number): Float32Array {
  const sum = new Float32Array(width);
  for (let i = 0; i < rows.length; i++) sum[i % width]! += rows[i]!;
  const length = Math.sqrt(similarity(sum, sum));
  return sum.map((value) => value / length);
}
