// In a Modal opened from a list, a list takes itself for a nested one and would not scroll.
export { VirtualizedListContextResetter as ListBoundary } from 'react-native-web/dist/vendor/react-native/VirtualizedList/VirtualizedListContext';
