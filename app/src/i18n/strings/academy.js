export default { ko: {}, en: {} };
