// Chromium on Windows drops a longer link without a word.
export const LONGEST_MAIL_LINK: number = /Windows.*Chrome\//.test(navigator.userAgent) ? 2048 : Infinity;
