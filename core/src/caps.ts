/** Hard sizes that hold on every plan. They are set well above real use. */
export const CAPS = {
  nameLength: 200,
  lineLength: 2_000,
  textLength: 50_000,
  coordinate: 10_000_000,
  size: 1_000_000,
  /** Above any plan's elements, so that only a batch which could never be saved meets it. */
  sectionDepth: 500,
  strokePoints: 4_000,
  operationsPerBatch: 5_000,
  fileBytes: 50 * 1024 * 1024,
  bodyBytes: 10 * 1024 * 1024,
} as const;
