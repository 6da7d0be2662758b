import Loaded from './Loaded.js';
import Screen from './Screen.js';

/** Stands in for a screen whose `query` has no data yet: a spinner, or why not and a retry. */
const Fetching = ({ title, query }) => (
  <Screen back title={title}>
    <Loaded query={query} />
  </Screen>
);

export default Fetching;
