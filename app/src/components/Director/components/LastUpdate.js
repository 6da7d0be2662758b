import { useNow } from '../../../state/clock.js';
import { useFormat, useT } from '../../../state/language.js';
import Note from '../../Shared/Note.js';

/** How old a running trip's position is. */
const LastUpdate = ({ trip: { positionAt }, ...text }) => {
  const t = useT();
  const format = useFormat();
  const now = useNow(5000);
  return (
    <Note {...text}>
      {positionAt
        ? t('director.updated', { ago: format.ago(positionAt, now) })
        : t('director.noPosition')}
    </Note>
  );
};

export default LastUpdate;
