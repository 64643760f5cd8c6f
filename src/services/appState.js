import { AppState } from 'react-native';

export const createAppStateService = () => ({
  // At launch the state can still be `unknown` or `inactive`.
  isActive: () => AppState.currentState !== 'background',

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
});
