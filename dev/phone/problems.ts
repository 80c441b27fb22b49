/** A check gives what it found wrong, so an empty list is a pass. */
export type Problems = string[];

/** The statements that do not hold. */
export function unmet(statements: Record<string, unknown>): Problems {
  return Object.keys(statements)
    .filter(statement => !statements[statement])
    .map(statement => `Not true: ${statement}`);
}

export function differences(
  subject: string,
  actual: string[],
  expected: string[],
): Problems {
  return [
    ...expected
      .filter(item => !actual.includes(item))
      .map(item => `${subject} lacks ${item}`),
    ...actual
      .filter(item => !expected.includes(item))
      .map(item => `${subject} should not have ${item}`),
  ];
}
