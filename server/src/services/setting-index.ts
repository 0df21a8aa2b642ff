import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import { getLocalDateTime } from '@faith-journal/domain/calendar/time-zone';
import type { User } from '@faith-journal/domain/users/user';
import { calculateSettingIndex } from '@faith-journal/domain/verses/story-settings';

export function calculateUserSettingIndex(user: User, localDate: LocalDate): number {
  const creationDate = getLocalDateTime(new Date(user.createdAt), user.timezone).localDate;
  return calculateSettingIndex(creationDate, localDate);
}
