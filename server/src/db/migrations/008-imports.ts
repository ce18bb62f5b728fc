export const imports: string = '';
