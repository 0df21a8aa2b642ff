export { default } from '../domain/vitest.config.mjs';
