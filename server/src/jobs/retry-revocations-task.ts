import { retryRevocations } from '../services/accounts';
import type { Task } from './task';

export const retryRevocationsTask: Task = {
  name: 'retryRevocations',
  runner: 'batch',
  schedule: '*/10 * * * *',
  run: retryRevocations,
};
