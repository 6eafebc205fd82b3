// What `react-native` means in a browser. Some libraries import the registry even on the web.
export * from 'react-native-web';

export const TurboModuleRegistry = { get: () => null };
