import { createTestStore } from './test-store';

export const billing = createTestStore();
