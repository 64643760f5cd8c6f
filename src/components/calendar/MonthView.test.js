import { addDays, buildEventIndex, getWeekday, summarizeEvents } from '@munpae/domain';
import { render } from '@testing-library/react-native';
import { Calendar } from 'react-native-calendars';
import { createNotice, TODAY } from '../../../test/support/notices';
import { AppContext } from '../../hooks/stores';
import { getTranslator } from '../../i18n';
import { createCalendarStore } from '../../stores/calendarStore';
import MonthView from './MonthView';

// One notice opens on every weekday, closes a week later and announces its winners three weeks after that.
const eventsByDate = buildEventIndex(
  Array.from({ length: 90 }, (_value, index) => addDays(TODAY, index - 50))
    .filter((date) => getWeekday(date) % 6 !== 0)
    .map((date) =>
      createNotice({ id: `LH:${date}`, applyStart: date, applyEnd: addDays(date, 7), winnersAt: addDays(date, 28) }),
    ),
);

/** A Text inside a Text is a span of its attributed string, and has no view of its own. */
function countHostViews(node) {
  if (Array.isArray(node)) return node.reduce((count, child) => count + countHostViews(child), 0);
  return node.type === 'Text' ? 1 : 1 + countHostViews(node.children ?? []);
}

function renderMonth(calendar = createCalendarStore()) {
  return render(
    <AppContext value={{ stores: { calendar }, i18n: { locale: 'en', t: getTranslator('en') } }}>
      <MonthView today={TODAY} eventsByDate={eventsByDate} />
    </AppContext>,
  );
}

test('a full six-week month has at most half the host views of react-native-calendars', () => {
  const listDots = (events) => summarizeEvents(events, TODAY).dotStatuses.map((key) => ({ key, color: 'green' }));
  const markedDates = Object.fromEntries([...eventsByDate].map(([date, events]) => [date, { dots: listDots(events) }]));
  const libraryMonth = render(<Calendar initialDate={TODAY} markingType="multi-dot" markedDates={markedDates} />);
  const month = renderMonth();
  expect(month.getAllByLabelText(/1 closing, 1 opening/)).toHaveLength(30);
  expect(countHostViews(month.toJSON())).toBeLessThanOrEqual(countHostViews(libraryMonth.toJSON()) / 2);
});

test('only the title and the grid subscribe to the selection', () => {
  const calendar = createCalendarStore();
  jest.spyOn(calendar, 'subscribe');
  renderMonth(calendar);
  expect(calendar.subscribe).toHaveBeenCalledTimes(2);
});
