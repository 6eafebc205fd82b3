// The phone's Modal already keeps its lists apart from the one that it was opened from.
export const ListBoundary = ({ children }) => children;
