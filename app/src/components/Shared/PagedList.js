import { FlatList, View } from 'react-native';

import EmptyState from './EmptyState.js';
import Loaded from './Loaded.js';
import Spinner from './Spinner.js';
import { makeStyles } from '../../styles/theme.js';

/** The cards of a `query`, paged or not, under a `header`, with `empty` in their place when there are none. */
const PagedList = ({ query, header, empty, renderCard }) => {
  const styles = useStyles();
  const ending = (items) => {
    if (query.isFetchingNextPage) return <Spinner />;
    return !items.length && <EmptyState {...empty} />;
  };
  return (
    <FlatList
      tabIndex={0}
      data={query.data}
      renderItem={({ item }) => <View style={styles.card}>{renderCard(item)}</View>}
      ListHeaderComponent={header}
      ListFooterComponent={<Loaded query={query}>{ending}</Loaded>}
      ListFooterComponentStyle={styles.card}
      onEndReached={query.loadMore}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      contentContainerStyle={styles.content}
    />
  );
};

const useStyles = makeStyles(({ space }) => ({
  content: { padding: space.lg },
  card: { paddingTop: space.sm },
}));

export default PagedList;
