import { Platform } from 'react-native';

/**
 * Spread into an Animated config. A browser has no native driver, and a list draws no more rows
 * while an animation that counts as an interaction runs.
 */
export const driver = { useNativeDriver: Platform.OS !== 'web', isInteraction: false };
