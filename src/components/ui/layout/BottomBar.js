import { useState } from 'react';
import { View } from 'react-native';
import { size, space } from '../../../config/theme';
import { useHomeBarInset } from '../../../hooks/useHomeBarInset';
import { useKeepToastsAbove } from '../overlays/toastFloor';
import { themedStyles } from '../theming';

/** Actions that stay at the foot of a screen. The tab bar already keeps clear of the home bar. */
export function BottomBar({ aboveTabs, style, children }) {
  const styles = useStyles();
  const bottom = useHomeBarInset();
  const [height, setHeight] = useState(0);
  useKeepToastsAbove(height + (aboveTabs ? size.tabBar : 0));
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.bar, !aboveTabs && { marginBottom: bottom }, style]}
    >
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    gap: 8,
    paddingHorizontal: space.gutter,
    paddingVertical: space.row,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
