import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { coalesceCalls } from './coalesceCalls.js';

test('concurrent callers share an execution, but never one that started before their call', async () => {
  const events = new EventEmitter();
  let executionCount = 0;
  const getExecutionNumber = coalesceCalls(async () => {
    executionCount += 1;
    events.emit('start');
    if (executionCount === 1) await once(events, 'release');
    return executionCount;
  });

  const earlyCalls = [getExecutionNumber(), getExecutionNumber()];
  await once(events, 'start');
  const lateCalls = [getExecutionNumber(), getExecutionNumber()];
  events.emit('release');
  assert.deepEqual(await Promise.all([...earlyCalls, ...lateCalls]), [1, 1, 2, 2]);
});

test('a failed execution does not affect the next', async () => {
  const outcomes = [() => Promise.reject(new Error('Connection lost')), () => 'recovered'];
  const execute = coalesceCalls(() => outcomes.shift()());
  await assert.rejects(execute(), /Connection lost/);
  assert.equal(await execute(), 'recovered');
});
