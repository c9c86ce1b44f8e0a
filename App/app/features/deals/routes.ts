export const dealScreens = {};
