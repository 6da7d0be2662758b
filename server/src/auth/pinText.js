const WORDS = {
  ko: ({ academy, pin, hours }) => ({
    subject: `[${academy}] 마중 비밀번호(PIN)`,
    text: `[${academy}] 마중 앱 비밀번호(PIN)는 ${pin}입니다. ${hours}시간 안에 로그인해 주세요. 다른 사람에게는 알려 주지 마세요.`,
  }),
  en: ({ academy, pin, hours }) => ({
    subject: `[${academy}] Your Majung PIN`,
    text: `[${academy}] Your Majung PIN is ${pin}. Sign in within ${hours} hours, and tell it to nobody.`,
  }),
};

/** The subject and text that bring someone their PIN. */
export const pinText = (language, values) => WORDS[language](values);
