import { memo, useCallback, useMemo } from "react";
import { Row, Stack } from "../../components/Layout.js";
import { ListHeading } from "../../components/ListHeading.js";
import { PageList } from "../../components/PageList.js";

const keyOf = (item) => item.key;
const typeOf = (item) => (item.row ? "entry" : "heading");

const Heading = memo(function Heading({ title, Action }) {
  return (
    <Row>
      <Stack fill>
        <ListHeading title={title} />
      </Stack>
      {Action && <Action />}
    </Row>
  );
});

/** `restTitle` heads the group that has no title, and `Action` sits beside the first heading. */
export function GroupedList({ groups, restTitle, renderEntry, Action, ...list }) {
  const items = useMemo(
    () =>
      groups.flatMap(({ id, title, entries }, position) => [
        { key: `heading ${id}`, title: title ?? restTitle, isFirst: position === 0 },
        ...entries,
      ]),
    [groups, restTitle],
  );
  const renderItem = useCallback(
    ({ item }) =>
      item.row ? renderEntry(item) : <Heading title={item.title} Action={item.isFirst && Action} />,
    [renderEntry, Action],
  );
  return (
    <PageList
      {...list}
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
    />
  );
}
