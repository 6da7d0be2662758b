import Text from './Text.js';

/** A line of small, quiet text. */
const Note = (props) => <Text variant="caption" tone="muted" {...props} />;

export default Note;
