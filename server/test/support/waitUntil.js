const {setTimeout: sleep} = require('node:timers/promises');

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 120000;

/** Resolves to the first truthy result of `checkCondition`. */
async function waitUntil(checkCondition) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  let result = await checkCondition();
  while (!result) {
    await sleep(POLL_INTERVAL_MS, undefined, {signal});
    result = await checkCondition();
  }
  return result;
}

module.exports = {waitUntil};
