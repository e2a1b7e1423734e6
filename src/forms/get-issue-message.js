import { getReasonKey } from '@/errors/describe-error';
import { i18n } from '@/i18n';

const NUMBER_TYPES = ['int', 'number'];

function getMessageKey(issue) {
  if (issue.params?.reason) {
    return getReasonKey(issue.params.reason);
  }

  if ([undefined, null, ''].includes(issue.input)) {
    return 'validation.required';
  }

  if (issue.code === 'too_small' || issue.code === 'too_big') {
    return `validation.${issue.code}.${NUMBER_TYPES.includes(issue.origin) ? 'number' : issue.origin}`;
  }

  if (NUMBER_TYPES.includes(issue.expected)) {
    return 'validation.wholeNumber';
  }

  return issue.format === 'email' ? 'validation.email' : 'validation.invalid';
}

/** The zod error map that gives each domain schema's issues their user text. */
export const getIssueMessage = (issue) =>
  i18n.t(getMessageKey(issue), { maximum: issue.maximum, minimum: issue.minimum, ...issue.params });
