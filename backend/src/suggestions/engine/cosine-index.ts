/** Rows of hashed features, each compared with a query by the cosine of their IDF weights. */
export class CosineIndex {
  private readonly postings = new Map<number, number[]>();
  /** The square of each row's norm. */
  private readonly squares: number[] = [];
  private weighedAt = 0;

  add(hashes: readonly number[]): void {
    const row = this.squares.push(0) - 1;
    let square = 0;
    for (const hash of hashes) {
      const posting = this.postings.get(hash);
      if (posting) posting.push(row);
      else this.postings.set(hash, [row]);
      square += this.weightOf(posting?.length ?? 1);
    }
    this.squares[row] = square;
  }

  cosines(hashes: readonly number[]): Float32Array {
    const { squares } = this;
    if (squares.length > this.weighedAt * 1.25) this.reweigh();
    const sums = new Float32Array(squares.length);
    let square = 0;
    for (const hash of hashes) square += this.addWeight(this.postings.get(hash) ?? [], sums);
    for (let row = 0; row < sums.length; row++) {
      sums[row] = (sums[row] ?? 0) / (Math.sqrt(square * (squares[row] ?? 0)) || 1);
    }
    return sums;
  }

  /** The square of the IDF of a feature with so many uses. */
  private weightOf(uses: number): number {
    return (Math.log((1 + this.squares.length) / (1 + uses)) + 1) ** 2;
  }

  private addWeight(posting: readonly number[], sums: Float32Array): number {
    const weight = this.weightOf(posting.length);
    for (const row of posting) sums[row] = (sums[row] ?? 0) + weight;
    return weight;
  }

  /** IDF drifts as rows arrive, so all norms are redone after a quarter's growth. */
  private reweigh(): void {
    this.weighedAt = this.squares.length;
    const sums = new Float32Array(this.weighedAt);
    for (const posting of this.postings.values()) this.addWeight(posting, sums);
    sums.forEach((sum, row) => (this.squares[row] = sum));
  }
}
