/** Ends an entry point that failed. Start-up errors name settings, and contain no user data. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  if (error instanceof Error && error.cause instanceof Error) console.error(error.cause.message);
  process.exit(1);
}
