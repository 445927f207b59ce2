import { useRef } from "react";
import { View } from "react-native";
import Bubble from "./Bubble";

// The padding that Screen puts before the first row.
const LIST_PADDING = 8;

/**
 * Screen's props for a thread, oldest message first, with `below` under it. The list is upside down, so that only the
 * latest messages are drawn. A long reply is read from its top, so it is the latest question that is kept in view.
 */
export function useThreadList(messages, below) {
  const scrollRef = useRef(null);
  const heights = useRef({ list: Infinity, latest: 0 });

  function reveal(measured) {
    const { list, latest } = Object.assign(heights.current, measured);
    scrollRef.current?.scrollToOffset({ offset: Math.max(0, latest + LIST_PADDING - list), animated: false });
  }

  if (messages.length === 0) return {};
  // One row, and not the list's header, which react-native-web leaves out when it works out how far a wheel may scroll.
  const latest = (
    <View className="gap-2 pt-2" onLayout={({ nativeEvent }) => reveal({ latest: nativeEvent.layout.height })}>
      {messages.slice(-2).map(({ id, role, text }) => (
        <Bubble key={id} role={role} text={text} />
      ))}
      {below}
    </View>
  );
  const earlier = ({ role, text }) => (
    <View className="pt-2">
      <Bubble role={role} text={text} />
    </View>
  );
  const newest = messages.at(-1);
  const list = {
    inverted: true,
    data: [newest, ...messages.slice(0, -2).reverse()],
    // A new message moves every row, and a browser measures a row again only if it is new.
    keyExtractor: ({ id }) => `${newest.id} ${id}`,
    renderItem: ({ item }) => (item === newest ? latest : earlier(item)),
    onLayout: ({ nativeEvent }) => reveal({ list: nativeEvent.layout.height }),
  };
  return { list, scrollRef, className: "gap-0 pb-0" };
}
