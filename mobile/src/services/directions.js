import { Linking, Platform } from 'react-native';

const inBrowser = (point) => `https://www.openstreetmap.org/directions?route=%3B${point}`;

/** A phone's browser can hand over to its maps app too, so the web build goes by the device. */
function system() {
  if (Platform.OS !== 'web') return Platform.OS;
  const { userAgent } = globalThis.navigator;
  if (/Android/.test(userAgent)) return 'android';
  return /iPhone|iPad|Macintosh/.test(userAgent) ? 'ios' : 'web';
}

/** Opens the device's own maps app at a place, or a map in the browser where there is none. */
export function openDirections({ name, lat, lng }) {
  const point = `${lat},${lng}`;
  // Android ends the label at the first bracket.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  const inApp = {
    android: `geo:${point}?q=${point}(${label})`,
    ios: `https://maps.apple.com/?daddr=${point}`,
  }[system()];
  const fallBack = () => Linking.openURL(inBrowser(point));
  // With no browser either, the address is still there to read.
  return (inApp ? Linking.openURL(inApp).catch(fallBack) : fallBack()).catch(() => {});
}
