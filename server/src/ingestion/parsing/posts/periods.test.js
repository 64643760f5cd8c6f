import assert from 'node:assert/strict';
import { test } from 'node:test';
import { load } from 'cheerio';
import { listPostLines } from './outline.js';
import { findPeriods, parsePostPeriod } from './periods.js';

for (const [hours, expectedTime] of [
  ['10:00 ~ 17:00 (마지막 날은 12:00까지)', '12:00'],
  ['10:00 ~ 17:00 ※ 단, 마감일은 오후 3시까지', '15:00'],
  ['10:00 ~ 17:00 (마감일은 10:00~12:00)', '12:00'],
  ['10:00 ~ 17:00<br>※ 마지막 날은 12:00에 마감합니다.', '12:00'],
  ['17:00 (우편은 마감일 18:00 도착분까지)', null],
  ['10:00 ~ 17:00 (점심시간 12:00~13:00 제외)', '17:00'],
  ['17:00 반드시 기한 준수', '17:00'],
  ['10:00 ~ 12:00, 13:00 ~ 17:00', null],
  ['오후 5시 반', null],
  ['05:00 PM', null],
  ['오전 12시', null],
]) {
  test(`the closing time of "${hours}" is ${expectedTime}`, () => {
    const [line] = listPostLines(load(`접수기간 : 2027.1.18.(월) ~ 1.20.(수) ${hours}`).root()[0]);
    const [{ text }] = findPeriods(line.text);
    const { startDate, endDate, endTime } = parsePostPeriod(text, '2027-01-04');
    assert.deepEqual([startDate, endDate, endTime], ['2027-01-18', '2027-01-20', expectedTime]);
  });
}
