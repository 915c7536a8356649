/** The `FileStorage` methods that the client uses; every path holds `bytes`. */
export const createSingleFileStorage = bytes => ({
  getSize: async () => bytes?.length ?? null,
  readFile: async (_path, encoding) => bytes.toString(encoding),
});
