import { RuleViolationError } from '../../domain/errors';
import type { Services } from '../../services/services';
import { showToast } from '../overlay/showToast';

const WRITE_FAILURE_MESSAGE = 'Couldn’t save. Free up some storage, then try again.';

/** Shows a toast for a rejected save, and returns its message for display in the form. */
export function reportSaveError({ logError }: Services, error: unknown): string {
  const isRuleViolation = error instanceof RuleViolationError;
  if (!isRuleViolation) {
    logError(error);
  }
  const message = isRuleViolation ? error.message : WRITE_FAILURE_MESSAGE;
  showToast({ tone: 'error', message });
  return message;
}
