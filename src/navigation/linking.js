import { clearInitialURL, createURL, getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';

// On iOS JavaScript starts before the scene that carries the link, so only expo-linking has it. That copy lasts as
// long as the process, which can outlive its scene or activity, and is cleared so that a link opens once.
async function readLaunchUrl() {
  const url = (await Linking.getInitialURL()) ?? getLinkingURL();
  clearInitialURL();
  return url;
}

function subscribeToUrls(listener) {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    clearInitialURL();
    listener(url);
  });
  return () => subscription.remove();
}

export const createLinking = ({ appLinkHost }) => ({
  prefixes: ['munpae://', createURL('/'), ...(appLinkHost ? [`https://${appLinkHost}`] : [])],
  // The default times out after 150 ms, which a slow cold start exceeds.
  getInitialURL: readLaunchUrl,
  subscribe: subscribeToUrls,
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
