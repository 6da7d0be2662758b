/** The address of a guardian's private page. */
export const guardianLink = ({ publicUrl }, linkToken) =>
  `${publicUrl.replace(/\/+$/, '')}/p/${linkToken}`;
