import type { Page } from '@playwright/test';

/** The start of the message of every error that a test causes on purpose. */
export const INJECTED_FAULT_PREFIX = 'Injected fault';

/** Returns a live list of the page's errors and of its requests to origins other than `origin`. */
export function recordRuntimeViolations(page: Page, origin: string | undefined): string[] {
  const violations: string[] = [];

  page.on('console', (message) => {
    if (message.type() === 'error' && !message.text().includes(INJECTED_FAULT_PREFIX)) {
      violations.push(`Console error: ${message.text()}`);
    }
  });
  page.on('pageerror', (error) => violations.push(`Uncaught error: ${error.message}`));
  page.context().on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== origin) {
      violations.push(`Cross-origin request: ${url.href}`);
    }
  });

  return violations;
}
