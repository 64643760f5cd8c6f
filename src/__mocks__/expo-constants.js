// A store build that has a Google Maps key and a public web address.
export const ExecutionEnvironment = { Bare: 'bare', Standalone: 'standalone', StoreClient: 'storeClient' };

export default {
  executionEnvironment: ExecutionEnvironment.Bare,
  expoConfig: { scheme: 'munpae', version: '1.2.3', extra: { hasAndroidMapsKey: true, appLinkHost: 'munpae.example' } },
};
