import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../theme/tokens';
import { KeyboardScroll } from './KeyboardScroll';
import { OfflineBanner } from './OfflineBanner';
import { useRefreshControl } from './useRefreshControl';

/**
 * The frame of every screen. Its children scroll inside the gutter, clear of the keyboard and the
 * `capsule`. Pass `scroll={false}` when the child is a `PagedList`, which scrolls itself.
 */
export function Page({ header, capsule, onRefresh, scroll = true, contentStyle, children }) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [capsuleHeight, setCapsuleHeight] = useState(sizes.capsule);
  const safe = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const paddingBottom = insets.bottom + space.huge + (capsule ? capsuleHeight : 0);
  return (
    <View role="main" style={[styles.page, safe]}>
      {header}
      <OfflineBanner />
      {scroll ? (
        <KeyboardScroll
          style={styles.body}
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
        >
          {children}
        </KeyboardScroll>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {capsule ? (
        <View
          onLayout={(event) => setCapsuleHeight(event.nativeEvent.layout.height)}
          style={[styles.floating, { bottom: insets.bottom + space.lg }]}
        >
          {capsule}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: sizes.gutter, paddingTop: space.sm },
  floating: { position: 'absolute', left: sizes.gutter, right: sizes.gutter, gap: space.sm },
});
