/** Checks ios/ and android/ as far as is possible without an SDK. It compiles nothing. */
const {findResourceErrors} = require('./nativeChecks/androidResources');
const {findAutolinkingErrors} = require('./nativeChecks/autolinking');
const {findBridgeErrors} = require('./nativeChecks/bridgeMethods');
const {findSyntaxErrors} = require('./nativeChecks/syntax');
const {
  findMissingFileErrors,
  findTargetMembershipErrors,
} = require('./nativeChecks/xcodeProject');

/** Each function returns, or resolves to, an array of error messages. */
const CHECKS = {
  'Every native file parses': findSyntaxErrors,
  'Every iOS source file belongs to a target': findTargetMembershipErrors,
  'Every file of the Xcode project exists': findMissingFileErrors,
  'Every Android resource reference resolves': findResourceErrors,
  'Every native library is autolinked': findAutolinkingErrors,
  'Every native method that an adapter calls exists': findBridgeErrors,
};

async function runChecks() {
  for (const [description, findErrors] of Object.entries(CHECKS)) {
    const errors = await findErrors();
    if (errors.length === 0) {
      console.log(`PASS ${description}`);
    } else {
      console.error([`FAIL ${description}`, ...errors].join('\n  '));
      process.exitCode = 1;
    }
  }
}

runChecks();
