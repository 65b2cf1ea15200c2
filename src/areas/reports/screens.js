export const SCREENS = [];
