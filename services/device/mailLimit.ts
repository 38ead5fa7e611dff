/** The longest mailto: link that this device passes on. */
export const LONGEST_MAIL_LINK: number = Infinity;
