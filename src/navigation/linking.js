import { createURL } from 'expo-linking';
import { Linking } from 'react-native';

export const createLinking = () => ({
  prefixes: ['munpae://', createURL('/')],
  // The default gives up after 150 ms, which a slow cold start exceeds.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    // Puts the tabs under a screen opened from a link, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Calendar: '', Browse: 'browse', Map: 'map', Bookmarks: 'bookmarks' } },
      NoticeDetail: 'notices/:noticeId',
      Compare: {
        path: 'compare',
        parse: { noticeIds: (text) => text.split(',') },
        stringify: { noticeIds: (ids) => ids.join(',') },
      },
      Settings: 'settings',
      Licenses: 'licenses',
      Profile: 'profile',
    },
  },
});
