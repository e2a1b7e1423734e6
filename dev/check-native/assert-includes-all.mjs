import assert from 'node:assert/strict';

export function assertIncludesAll(actualValues, expectedValues) {
  const missingValues = expectedValues.filter((value) => !actualValues.includes(value));

  assert.ok(expectedValues.length > 0, 'expectedValues is empty');
  assert.ok(missingValues.length === 0, `Missing: ${missingValues.join(', ')}`);
}
