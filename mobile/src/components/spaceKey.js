/** Props that make the space bar press a control. A phone's system does that by itself. */
export const spaceKey = () => null;
