import {i18n} from './i18n';

/** Returns the message to show beside a field for zod `issue`. */
export function translateIssue(issue) {
  if (issue.params?.reason) {
    return i18n.t(issue.params.reason, issue.params.values);
  }
  return i18n.t(
    issue.input === null ? 'validation.required' : 'validation.invalid',
  );
}
