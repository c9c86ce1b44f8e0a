export const cashScreens = {};
