const total = (text, pattern) =>
  Array.from(text.matchAll(pattern), match => Number(match[1])).reduce(
    (sum, count) => sum + count,
    0,
  );

// A test that did not run counts as failed.
const SUMMARIES = {
  node: output => ({
    passed: total(output, /^ℹ pass (\d+)$/gm),
    failed: total(output, /^ℹ (?:fail|cancelled|skipped|todo) (\d+)$/gm),
  }),
  jest: output => {
    const line = /^Tests: .*$/m.exec(output)?.[0] ?? '';
    return {
      passed: total(line, /(\d+) passed/g),
      failed: total(line, /(\d+) (?:failed|skipped|todo)/g),
    };
  },
  playwright: output => ({
    passed: total(output, /^ {2}(\d+) passed/gm),
    failed: total(
      output,
      /^ {2}(\d+) (?:failed|flaky|skipped|interrupted|did not run)$/gm,
    ),
  }),
};

// A stage that exits badly, or runs no test, has failed whatever it printed.
export const tally = ({ summary, output, exitCode }) => {
  const { passed, failed } = summary
    ? SUMMARIES[summary](output)
    : { passed: Number(exitCode === 0), failed: 0 };
  const isBroken = exitCode !== 0 || passed === 0;
  return { passed, failed: Math.max(failed, Number(isBroken)) };
};
