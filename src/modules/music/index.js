export const musicScreens = [];
