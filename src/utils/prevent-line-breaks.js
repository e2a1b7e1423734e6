export const preventLineBreaks = (text) => text.replaceAll(' ', '\u00a0');
