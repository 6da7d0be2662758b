import { useCallback, useState } from 'react';

/** `[height, onLayout]` of a view. It keeps its last height while another screen hides it. */
export const useHeight = () => {
  const [height, setHeight] = useState(0);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    if (layout.height > 0) setHeight(layout.height);
  }, []);
  return [height, onLayout];
};
