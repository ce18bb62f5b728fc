export const places: string = '';
