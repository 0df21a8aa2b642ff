const LABELS_BY_FIELD = new Map([
  ['text', 'text'],
  ['note', 'note'],
  ['mood', 'mood'],
  ['tags', 'feelings'],
  ['localDate', 'date'],
  ['recommendations', 'verses'],
]);

/**
 * Converts a server's reason, such as "entry.tags.0 must be a string", to user-facing text.
 * subject names the rejected record, such as "entry".
 */
export function describeRejection(reason: string, subject: string): string {
  const [fieldPath = ''] = reason.split(' ');
  const [fieldLabel] = fieldPath.split('.').flatMap((field) => LABELS_BY_FIELD.get(field) ?? []);
  return fieldLabel
    ? `Your account couldn’t accept this ${subject}’s ${fieldLabel}.`
    : `Your account couldn’t accept this ${subject}.`;
}
