import { cloneElement, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Footer from './Footer.js';
import Sheet from './Sheet.js';
import { useHeight } from './useHeight.js';
import { makeStyles, useTheme } from '../../styles/theme.js';

const SMALLEST_MAP = 180;

/**
 * A full map with `top` (the pill, chips, banners) floating over it, and a sheet that rests at
 * `sheetShare` of the height. The `map` element is given the `padding` that keeps the route clear
 * of both. `header` stands on yellow, so its text takes the tone `onBrand`.
 */
const MapScreen = ({ top, map, header, footer, sheetShare = 0.44, children }) => {
  const styles = useStyles();
  const { size, space } = useTheme();
  const insets = useSafeAreaInsets();
  const [height, measure] = useHeight();
  const [topHeight, measureTop] = useHeight();
  const [headerHeight, measureHeader] = useHeight();

  const underPill = insets.top + space.md + size.drivingTouch + space.sm;
  const resting = Math.round(height * sheetShare);
  const snapPoints = useMemo(() => [resting, height - underPill], [resting, height, underPill]);
  // Past a point, a banner may cover the route rather than shrink it to a dot.
  const mapTop = Math.min(topHeight, Math.max(0, height - resting - SMALLEST_MAP));
  const padding = useMemo(() => ({ top: mapTop, bottom: resting }), [mapTop, resting]);

  // A resting sheet hangs below the screen. The list ends where the screen does, so all of it
  // can be scrolled to without raising the sheet.
  const sheetTop = useSharedValue(0);
  const visiblePart = useAnimatedStyle(() => ({
    marginBottom: Math.max(0, sheetTop.get() - underPill),
  }));

  // With large text, a header that stayed put would leave no room for the list.
  const pinned = headerHeight < height / 4;
  const heading = (
    <View onLayout={measureHeader} style={styles.header}>
      {header}
    </View>
  );

  return (
    <View style={styles.screen}>
      <View onLayout={measure} style={styles.stage}>
        <View style={StyleSheet.absoluteFill}>{map && cloneElement(map, { padding })}</View>
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          onLayout={measureTop}
          style={[styles.top, { maxHeight: height - resting }]}
          contentContainerStyle={[styles.floating, { paddingTop: insets.top + space.md }]}>
          {top}
        </ScrollView>
        {height > underPill && (
          <Sheet
            header={pinned && heading}
            snapPoints={snapPoints}
            animateOnMount={false}
            animatedPosition={sheetTop}>
            <Animated.View style={[styles.fill, visiblePart]}>
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom: space.md + (footer ? 0 : insets.bottom) }}>
                {!pinned && heading}
                {children}
              </ScrollView>
            </Animated.View>
          </Sheet>
        )}
      </View>
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
};

const useStyles = makeStyles(({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  stage: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  top: { flexGrow: 0 },
  floating: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  header: {
    gap: space.xxs,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
    backgroundColor: colors.brand,
  },
}));

export default MapScreen;
