export interface SparseVector {
  columns: Int32Array;
  values: Float32Array;
}

/** Rows packed into three arrays, so that a whole matrix crosses between threads cheaply. */
export interface SparseMatrix extends SparseVector {
  rowStarts: Int32Array;
}

export function pack(rows: readonly SparseVector[]): SparseMatrix {
  const size = rows.reduce((sum, row) => sum + row.columns.length, 0);
  const matrix = {
    rowStarts: new Int32Array(rows.length + 1),
    columns: new Int32Array(size),
    values: new Float32Array(size),
  };
  let start = 0;
  rows.forEach(({ columns, values }, row) => {
    matrix.columns.set(columns, start);
    matrix.values.set(values, start);
    matrix.rowStarts[row + 1] = start += columns.length;
  });
  return matrix;
}

export function transpose(rows: readonly SparseVector[], width: number): SparseMatrix {
  const rowStarts = new Int32Array(width + 1);
  for (const { columns } of rows) {
    for (const column of columns) rowStarts[column + 1] = (rowStarts[column + 1] ?? 0) + 1;
  }
  for (let at = 0; at < width; at++) {
    rowStarts[at + 1] = (rowStarts[at + 1] ?? 0) + (rowStarts[at] ?? 0);
  }
  const size = rowStarts[width] ?? 0;
  const matrix = { rowStarts, columns: new Int32Array(size), values: new Float32Array(size) };
  const filled = rowStarts.slice();
  rows.forEach(({ columns, values }, row) => {
    columns.forEach((column, at) => {
      const slot = filled[column] ?? 0;
      filled[column] = slot + 1;
      matrix.columns[slot] = row;
      matrix.values[slot] = values[at] ?? 0;
    });
  });
  return matrix;
}

export function dotRow(matrix: SparseMatrix, row: number, dense: Float32Array): number {
  const { rowStarts, columns, values } = matrix;
  let sum = 0;
  for (let at = rowStarts[row] ?? 0, end = rowStarts[row + 1] ?? 0; at < end; at++) {
    sum += (values[at] ?? 0) * (dense[columns[at] ?? 0] ?? 0);
  }
  return sum;
}

export function addRow(matrix: SparseMatrix, row: number, factor: number, dense: Float32Array) {
  const { rowStarts, columns, values } = matrix;
  for (let at = rowStarts[row] ?? 0, end = rowStarts[row + 1] ?? 0; at < end; at++) {
    const column = columns[at] ?? 0;
    dense[column] = (dense[column] ?? 0) + factor * (values[at] ?? 0);
  }
}

/** The matrix's rows, weighted by the vector and summed. */
export function combineRows(matrix: SparseMatrix, vector: SparseVector, width: number) {
  const sum = new Float32Array(width);
  vector.columns.forEach((row, at) => addRow(matrix, row, vector.values[at] ?? 0, sum));
  return sum;
}

/** The positions of the highest values, highest first. */
export function highest(values: Float32Array, count: number, above = -Infinity): number[] {
  const best: number[] = [];
  let floor = above;
  for (let position = 0; position < values.length; position++) {
    const value = values[position] ?? 0;
    if (value <= floor) continue;
    const place = best.findIndex((other) => (values[other] ?? 0) < value);
    best.splice(place < 0 ? best.length : place, 0, position);
    if (best.length > count) best.pop();
    if (best.length === count) floor = values[best[count - 1] ?? 0] ?? above;
  }
  return best;
}
