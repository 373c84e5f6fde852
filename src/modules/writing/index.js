export const writingScreens = [];
