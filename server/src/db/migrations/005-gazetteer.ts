export const gazetteer: string = '';
