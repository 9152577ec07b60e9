import { z } from 'zod';

/**
 * One versioned value in the storage adapter. `read` gives undefined for a value that is absent,
 * damaged or of another version: whatever is kept this way can be rebuilt or asked for again.
 */
export function createStored(storage, { key, version, schema }) {
  const envelope = z.object({ version: z.literal(version), data: schema });
  return {
    async read() {
      try {
        const text = await storage.getItem(key);
        return text == null ? undefined : envelope.parse(JSON.parse(text)).data;
      } catch (error) {
        console.warn(`The stored ${key} could not be read and will be rebuilt: ${error.message}`);
        return undefined;
      }
    },
    /** A full disk must not stop what the user is doing, such as deleting a project to free it. */
    async keep(data) {
      try {
        await storage.setItem(key, JSON.stringify({ version, data }));
      } catch (error) {
        console.warn(`The ${key} could not be stored: ${error.message}`);
      }
    },
  };
}
