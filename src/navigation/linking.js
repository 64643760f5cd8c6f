import { createURL } from 'expo-linking';

export const createLinking = () => ({
  prefixes: ['munpae://', createURL('/')],
  config: {
    // Puts the tabs under a screen opened from a link, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Calendar: '', Browse: 'browse', Map: 'map', Bookmarks: 'bookmarks' } },
      NoticeDetail: 'notices/:noticeId',
      Settings: 'settings',
      Licenses: 'licenses',
      Profile: 'profile',
    },
  },
});
