import { LocalDateSchema } from '@faith-journal/domain/calendar/local-date';
import { GENERATED_TEXT_KINDS } from '@faith-journal/domain/verses/generated-text';
import * as v from 'valibot';
import { buildGeneratedText } from '../services/build-generated-text';
import { GENERATE_TEXT_TASK } from '../services/generated-texts';
import type { Task } from './task';

const PayloadSchema = v.object({
  userId: v.string(),
  localDate: LocalDateSchema,
  refHash: v.pipe(
    v.string(),
    v.transform((hex) => Buffer.from(hex, 'hex')),
  ),
  kind: v.picklist(GENERATED_TEXT_KINDS),
});

export const generateTextTask: Task = {
  name: GENERATE_TEXT_TASK,
  runner: 'interactive',
  run(dependencies, payload) {
    const { userId, ...key } = v.parse(PayloadSchema, payload);
    return buildGeneratedText(dependencies, userId, key);
  },
};
