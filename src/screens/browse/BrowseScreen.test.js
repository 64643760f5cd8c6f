import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/jest/renderApp';
import { createNotice } from '../../../test/support/notices';

jest.useFakeTimers();

const mockRenderedIds = new Set();

// The Profiler reports a render of any component inside a card.
jest.mock('../../components/notices/NoticeCard', () => {
  const { Profiler } = require('react');
  const { default: NoticeCard } = jest.requireActual('../../components/notices/NoticeCard');
  return function ProfiledNoticeCard(props) {
    return (
      <Profiler id={props.notice.id} onRender={(id) => mockRenderedIds.add(id)}>
        <NoticeCard {...props} />
      </Profiler>
    );
  };
});

const NOTICES = [1, 2, 3].map((number) => createNotice({ id: `LH:${number}`, title: `가람 ${number}단지 행복주택` }));

test('a bookmark toggle re-renders one card and writes no cache key', async () => {
  await renderApp({ notices: NOTICES, url: 'munpae://browse' });
  const findButton = (checked) => screen.findByRole('checkbox', { name: /가람 2단지/, checked });
  await findButton(false);
  expect(mockRenderedIds.size).toBe(NOTICES.length);

  for (const isBookmarked of [false, true]) {
    const button = await findButton(isBookmarked);
    await act(() => jest.advanceTimersByTimeAsync(1000));
    mockRenderedIds.clear();
    AsyncStorage.setItem.mockClear();

    fireEvent.press(button);
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect([...mockRenderedIds]).toEqual(['LH:2']);
    const writtenKeys = AsyncStorage.setItem.mock.calls.map(([key]) => key);
    expect(writtenKeys).toContain('munpae:bookmarks');
    expect(writtenKeys).not.toContainEqual(expect.stringMatching(/^munpae:cache:/));
  }
});
