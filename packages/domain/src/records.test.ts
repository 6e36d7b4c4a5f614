import { noteTextProblem, recordSubject, targetAmountProblem, targetMonthProblem } from './records';
import { resolveWrite } from './writes';

test('a note has 1 to 2,000 characters', () => {
  expect(['', ' \n', 'x'.repeat(2001)].map(noteTextProblem)).not.toContain(null);
  expect(['x', '🔩'.repeat(2000)].map(noteTextProblem)).toEqual([null, null]);
});

test('a target is above 0 and below 1e10, at most 24 months back', () => {
  expect([0, -1, NaN, 1e10].map(targetAmountProblem)).not.toContain(null);
  expect([0.01, 9_999_999_999.99].map(targetAmountProblem)).toEqual([null, null]);
  expect(targetMonthProblem('2025-03', '2027-03-31')).toBeNull();
  expect(targetMonthProblem('2025-02', '2027-03-01')).toMatch(/24 months/);
  expect(targetMonthProblem('2027-13', '2027-03-01')).toMatch(/not a month/);
});

test('two ids for one salesperson and month are one subject', () => {
  const target = { id: 'a', scope: 'salesperson', scopeId: 'X', month: '2025-03' };
  expect(recordSubject('targets', { ...target, id: 'b' })).toBe(recordSubject('targets', target));
  expect(recordSubject('targets', { ...target, scope: 'branch' })).not.toBe(recordSubject('targets', target));
});

const at = (time) => time && `2025-03-18T${time}:00.000Z`;

test.each([
  ['a first write', '10:00', undefined, false, 'applied', '10:00'],
  ['a later write', '10:05', '10:00', false, 'applied', '10:05'],
  ['an earlier write', '10:00', '10:05', false, 'superseded', '10:05'],
  ['a clock 5 minutes ahead', '12:05', '10:00', false, 'applied', '12:05'],
  ['a clock further ahead', '12:06', '10:00', false, 'applied', '12:00'],
  ['a replay from such a clock', '13:00', '11:00', true, 'replayed', '11:00'],
])('%s', (_, sent, stored, seenBefore, outcome, time) => {
  const attempt = { sentAt: at(sent), storedAt: at(stored), seenBefore, now: new Date(at('12:00')) };
  expect(resolveWrite(attempt)).toEqual({ outcome, updatedAt: at(time) });
});
