import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../theme/tokens';
import { Floating } from './Callout';
import { KeyboardScroll } from './KeyboardScroll';
import { OfflineBanner } from './OfflineBanner';
import { RevealingScroll } from './RevealingScroll';
import { useRefreshControl } from './useRefreshControl';

/**
 * The frame of every screen. Its children scroll inside the gutter, clear of the keyboard and the
 * `capsule`. Pass `scroll={false}` when the child scrolls itself.
 */
export function Page({ header, capsule, scroll = true, contentStyle, children, ...body }) {
  const insets = useSafeAreaInsets();
  const [capsuleHeight, setCapsuleHeight] = useState(sizes.capsule);
  const safe = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View role="main" style={[styles.page, safe]}>
      {header}
      <OfflineBanner />
      {scroll ? (
        <PageBody covered={capsule ? capsuleHeight : 0} contentStyle={contentStyle} {...body}>
          {children}
        </PageBody>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {capsule ? (
        <View
          onLayout={(event) => setCapsuleHeight(event.nativeEvent.layout.height)}
          style={[styles.floating, { bottom: insets.bottom + space.lg }]}
        >
          <Floating.Provider value>{capsule}</Floating.Provider>
        </View>
      ) : null}
    </View>
  );
}

/** The part of a page that scrolls, for a child of a `Page` with `scroll={false}`. */
export function PageBody({ onRefresh, covered = 0, contentStyle, children }) {
  const foot = useSafeAreaInsets().bottom + covered;
  const paddingBottom = foot + space.huge;
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <RevealingScroll
      as={KeyboardScroll}
      covered={foot + space.lg}
      // A keyboard must be able to scroll a page that has no control on it.
      tabIndex={0}
      style={styles.body}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
    >
      {children}
    </RevealingScroll>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: sizes.gutter, paddingTop: space.sm },
  floating: { position: 'absolute', left: sizes.gutter, right: sizes.gutter, gap: space.sm },
});
