import { randomUUID } from 'node:crypto';
import { createServices } from '../core/services.js';

export function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, text) => void items.set(key, text),
  };
}

/** The app's services over the Node adapters, for tools and tests. Nothing outlives the process. */
export const createNodeServices = (adapters) =>
  createServices({ newId: randomUUID, storage: createMemoryStorage(), ...adapters });
