import { randomUUID } from 'node:crypto';

export function createFakeIdGenerator() {
  return { createUuid: () => randomUUID() };
}
