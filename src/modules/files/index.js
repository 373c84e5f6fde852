export const fileScreens = [];
