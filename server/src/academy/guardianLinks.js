import { queueText } from '../channels/outbox.js';
import { transaction } from '../db/transaction.js';
import { notFound } from '../http/errors.js';
import { guardianLink } from '../parents/link.js';

const WORDS = {
  ko: (academy, link) => ({
    subject: `[${academy}] 새 셔틀 확인 링크`,
    text: `[${academy}] 셔틀 위치와 알림을 볼 수 있는 새 링크예요. 이전 링크는 이제 열리지 않아요.\n${link}`,
  }),
  en: (academy, link) => ({
    subject: `[${academy}] Your new shuttle link`,
    text: `[${academy}] Here is your new link to the shuttle and its notices. Any earlier link no longer opens.\n${link}`,
  }),
};

/** Revokes a guardian's link and sends them a new one, which the director also gets to pass on. */
export const reissueGuardianLink = async (
  { config, pool, clock, relay, sms, mail },
  { user, params }
) => {
  const answer = await transaction(pool, async (client) => {
    const { rows } = await client.query(
      `update guardians g set link_token = default from academies a
       where g.id = $1 and g.academy_id = $2 and a.id = $2
       returning g.link_token as token, g.language, g.phone, g.email, a.name as academy`,
      [params.id, user.academyId]
    );
    if (!rows[0]) throw notFound('guardian');
    const [{ token, language, phone, email, academy }] = rows;
    const link = guardianLink(config, token);
    const words = WORDS[language](academy, link);
    await queueText(client, { guardianId: params.id, ...words, now: clock.now() });
    return { link, sent: Boolean((phone && sms) || (email && mail)) };
  });
  relay.publish('outbox', {});
  return answer;
};
