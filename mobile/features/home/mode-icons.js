export const modeIcons = { circle: 'people', local: 'location' };
