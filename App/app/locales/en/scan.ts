export const scan = { pickPart: 'Add a part' };
