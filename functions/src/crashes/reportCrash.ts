import * as logger from 'firebase-functions/logger';

import type { ParsedInput } from '../../../domain/api/contract';
import { HOUR_MS } from '../../../domain/api/time';
import type { ServerContext } from '../core/context';
import { chargeQuota, type RateLimit } from '../core/rateLimit';

const REPORT_LIMIT: RateLimit = { action: 'reportCrash', maxCount: 1000, windowMs: HOUR_MS };

const EMAIL_PATTERN = /[\w.+-]{1,64}@[\w-]+(\.[\w-]+)+/g;
const LONG_WORD_PATTERN = /[A-Za-z0-9]{20,}/g;
/** Distinguishes a random uid or token from a camelCase function name. */
const RANDOM_TEXT_PATTERN = /\d|[A-Z]{2}/;

/** An error message can quote a document path or an email address. */
function redactIdentifiers(text: string): string {
  return text
    .replace(EMAIL_PATTERN, '<email>')
    .replace(LONG_WORD_PATTERN, (word) => (RANDOM_TEXT_PATTERN.test(word) ? '<id>' : word));
}

/** Reports beyond the project's hourly limit are dropped. */
export async function reportCrash(
  server: ServerContext,
  report: ParsedInput<'reportCrash'>,
): Promise<void> {
  const charge = await chargeQuota(server, null, REPORT_LIMIT);
  if (!charge.isAllowed) return;
  logger.write({
    severity: 'ERROR',
    message: `App crash: ${redactIdentifiers(report.message)}`,
    stack: redactIdentifiers(report.stack),
    screen: redactIdentifiers(report.screen ?? ''),
    appVersion: report.appVersion,
    platform: report.platform,
  });
}
