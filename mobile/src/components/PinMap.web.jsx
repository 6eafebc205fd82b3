// The browser has no map, so screens keep to their lists.
export const MAP_AVAILABLE = false;
export const PinMap = () => null;
