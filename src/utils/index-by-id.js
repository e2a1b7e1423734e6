export const indexById = (documents) => Object.fromEntries(documents.map((item) => [item.id, item]));
