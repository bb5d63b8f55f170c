const PROJECT_URL_PATTERN = /^shimebi:\/\/project\/([\w-]+)\/?([?#]|$)/i;
const PRO_URL_PATTERN = /^shimebi:\/\/pro\/?([?#]|$)/i;

/** Returns `{target: 'project', projectId}` or `{target: 'pro'}` for `url`, and `{target: 'home'}` for any other URL. */
export function parseDeepLink(url) {
  const projectId = url.match(PROJECT_URL_PATTERN)?.[1];
  if (projectId) {
    return {target: 'project', projectId};
  }
  return {target: PRO_URL_PATTERN.test(url) ? 'pro' : 'home'};
}
