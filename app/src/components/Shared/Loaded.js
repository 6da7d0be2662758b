import Banner from './Banner.js';
import EmptyState from './EmptyState.js';
import Spinner from './Spinner.js';
import { useFailureText, useT } from '../../state/language.js';

/** Draws `children(data)` once a query has data, and says so when that data may be out of date. */
const Loaded = ({ query, children }) => {
  const t = useT();
  const failureText = useFailureText();
  const { data, error, refetch } = query;
  const retry = { label: t('common.retry'), icon: 'refresh', onPress: refetch };

  if (data === undefined) {
    if (!error) return <Spinner />;
    return <EmptyState icon="cloud-off-outline" text={failureText(error)} action={retry} />;
  }
  return (
    <>
      {error && (
        <Banner tone="warn" icon="cloud-off-outline" text={t('common.stale')} action={retry} />
      )}
      {children(data)}
    </>
  );
};

export default Loaded;
