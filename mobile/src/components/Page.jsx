import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../theme/tokens';
import { KeyboardScroll } from './KeyboardScroll';
import { LongList } from './LongList';
import { OfflineBanner } from './OfflineBanner';
import { RevealingScroll } from './RevealingScroll';
import { useRefreshControl } from './useRefreshControl';

const scroller = (props) => <RevealingScroll as={KeyboardScroll} {...props} />;

/**
 * The frame of every screen. Its children scroll inside the gutter, clear of the keyboard and the
 * `capsule`, and are followed by the `list` that `LongList` describes. A page with a list has one
 * from the start: `{}` until there is data. Pass `scroll={false}` when the child scrolls itself.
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
          {capsule}
        </View>
      ) : null}
    </View>
  );
}

/** The part of a page that scrolls, for a child that makes the `list` itself. */
export function PageBody({ list, onRefresh, covered = 0, contentStyle, children }) {
  const foot = useSafeAreaInsets().bottom + covered;
  const paddingBottom = foot + space.huge;
  const props = {
    covered: foot + space.lg,
    style: styles.body,
    refreshControl: useRefreshControl(onRefresh),
    contentContainerStyle: [styles.content, { paddingBottom }, contentStyle],
    children,
  };
  if (!list) return scroller(props);
  return <LongList list={list} renderScrollComponent={scroller} {...props} />;
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: sizes.gutter, paddingTop: space.sm },
  floating: { position: 'absolute', left: sizes.gutter, right: sizes.gutter, gap: space.sm },
});
