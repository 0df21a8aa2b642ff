import type { Page } from '@playwright/test';

/** Collects the console errors, console warnings and uncaught exceptions of a test's pages. */
export class ConsoleMonitor {
  private readonly messages: string[] = [];
  private readonly allowedPatterns: RegExp[] = [];

  watchPage(page: Page): void {
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) {
        this.messages.push(`${message.text()} (${message.location().url.split('?')[0]})`);
      }
    });
    page.on('pageerror', (error) => this.messages.push(`Uncaught ${error.message}`));
  }

  /** For a message that the test provokes. Chromium logs every response with an error status. */
  allowMessage(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  listUnexpectedMessages(): string[] {
    return [...new Set(this.messages)].filter(
      (message) => !this.allowedPatterns.some((pattern) => pattern.test(message)),
    );
  }
}
