export const drawingScreens = [];
