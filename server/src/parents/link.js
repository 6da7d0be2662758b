/** The address of a guardian's private page. */
export const guardianLink = ({ publicUrl }, linkToken) =>
  `${publicUrl.replace(/\/+$/, '')}/p/${linkToken}`;

/** The same without its host, for the page's own form. It keeps a prefix that a proxy adds. */
export const guardianPath = (config, linkToken) =>
  new URL(guardianLink(config, linkToken)).pathname;
