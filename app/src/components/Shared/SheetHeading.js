import Text from './Text.js';
import Wrap from './Wrap.js';
import { makeStyles } from '../../styles/theme.js';

/** The words on a sheet's yellow header: a small line, with `aside` at its end, over the title. */
const SheetHeading = ({ above, aside, title, large }) => {
  const styles = useStyles();
  return (
    <>
      <Wrap style={styles.line}>
        <Text variant={large ? 'heading' : 'label'} tone="onBrand">
          {above}
        </Text>
        {aside}
      </Wrap>
      <Text role="heading" aria-level={2} variant={large ? 'hero' : 'title'} tone="onBrand">
        {title}
      </Text>
    </>
  );
};

const useStyles = makeStyles(() => ({ line: { justifyContent: 'space-between', rowGap: 0 } }));

export default SheetHeading;
