/** A refused call's status, code and, where it names one, field, like "400 bad_input phone". */
export const refusal = async (answer) => {
  const { status, body } = await answer;
  return [status, body.error?.code, body.field].filter(Boolean).join(' ');
};
