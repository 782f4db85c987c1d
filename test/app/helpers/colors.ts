export const GREEN_BACKGROUND = { backgroundColor: '#087a54' };
export const AMBER_BACKGROUND = { backgroundColor: '#ffb020' };
export const RED_BACKGROUND = { backgroundColor: '#c2302a' };
