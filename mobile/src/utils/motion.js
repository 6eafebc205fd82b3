import { Platform } from 'react-native';

/** Spread into an Animated config. A browser has no native driver. */
export const driver = { useNativeDriver: Platform.OS !== 'web' };
