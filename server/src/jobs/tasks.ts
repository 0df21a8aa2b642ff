import { auditRemindersTask } from './audit-reminders-task';
import { deleteExpiredRowsTask } from './delete-expired-rows-task';
import type { Task } from './task';

export const TASKS: readonly Task[] = [auditRemindersTask, deleteExpiredRowsTask];
