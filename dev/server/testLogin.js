/** Returns NAME for the token `test-login:NAME`, and null for any other `token`. */
function parseTestLogin(token) {
  const match = /^test-login:(.+)$/.exec(token ?? '');
  return match ? match[1] : null;
}

module.exports = {parseTestLogin};
