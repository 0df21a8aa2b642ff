/** Value of `data.reason` in an API error that needs specific handling on the phone. */
export type ApiErrorReason = 'ACCOUNT_DELETED' | 'SYNC_EPOCH_MISMATCH' | 'AI_CONSENT_REQUIRED';
