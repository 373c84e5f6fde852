export const slideScreens = [];
