/** The most rows that one call to the server takes. */
export const BATCH_SIZE = 500;

export const inBatches = (list, size = BATCH_SIZE) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, index) =>
    list.slice(index * size, (index + 1) * size),
  );
