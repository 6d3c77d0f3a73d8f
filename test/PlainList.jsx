import { Fragment, useImperativeHandle } from "react";

/** Stands in for FlashList, which needs a layout engine, by rendering every item. */
export default function PlainList({
  ref,
  data,
  renderItem,
  keyExtractor,
  ListHeaderComponent,
  ListFooterComponent,
}) {
  useImperativeHandle(ref, () => ({
    computeVisibleIndices: () => ({ startIndex: 0, endIndex: data.length }),
    getLayout() {},
    scrollToEnd() {},
    scrollToOffset() {},
  }));
  return (
    <>
      {ListHeaderComponent}
      {data.map((item, index) => (
        <Fragment key={keyExtractor(item)}>{renderItem({ item, index })}</Fragment>
      ))}
      {ListFooterComponent}
    </>
  );
}
