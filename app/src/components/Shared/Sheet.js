import BottomSheet from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import Icon from './Icon.js';
import SheetHandle, { HandleContent } from './SheetHandle.js';
import Touchable from './Touchable.js';
import { useT } from '../../state/language.js';
import { makeStyles, useTheme } from '../../styles/theme.js';

const MOST_OF_THE_SCREEN = ['88%'];

/**
 * A yellow header over a white body, at the foot of its parent. The header drags it, so the body
 * may hold a plain list. With two `snapPoints` a tap on the grip moves between them, and with
 * `onClose` it can be pulled shut. Other props are the library's.
 */
const Sheet = ({ header, snapPoints = MOST_OF_THE_SCREEN, onClose, children, ...rest }) => {
  const styles = useStyles();
  const { space } = useTheme();
  const t = useT();
  const sheet = useRef(null);
  const [index, setIndex] = useState(0);
  const raised = index > 0;

  const handle = (
    <View style={styles.header}>
      {snapPoints.length > 1 ? (
        <Touchable
          label={t(raised ? 'common.collapse' : 'common.expand')}
          hitSlop={{ bottom: space.xxl }}
          onPress={() => sheet.current.snapToIndex(raised ? 0 : 1)}
          style={styles.grip}>
          <Icon name={raised ? 'chevron-down' : 'chevron-up'} tone="onBrand" />
        </Touchable>
      ) : (
        <View style={styles.notch} />
      )}
      {header}
    </View>
  );

  return (
    <HandleContent value={handle}>
      <BottomSheet
        ref={sheet}
        // By default the whole sheet is one "slider", which hides its contents from a screen reader.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        enablePanDownToClose={Boolean(onClose)}
        onChange={setIndex}
        onClose={onClose}
        {...rest}>
        <View style={styles.body}>{children}</View>
      </BottomSheet>
    </HandleContent>
  );
};

const useStyles = makeStyles(({ colors, space, size, radius }) => ({
  header: {
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.brand,
  },
  grip: { zIndex: 1, alignItems: 'center', minHeight: size.icon },
  notch: {
    alignSelf: 'center',
    width: size.circle,
    height: space.xs,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.brandShade,
  },
  body: { flex: 1, backgroundColor: colors.surface },
}));

export default Sheet;
