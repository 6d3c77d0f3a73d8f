import Card from "../../components/atoms/Card/Card";
import ListRow from "../../components/molecules/ListRow/ListRow";
import Sheet from "../../components/molecules/Sheet/Sheet";

/** A menu that closes on a choice. Each of `actions` holds the props of a ListRow. */
export default function ActionSheet({ title, actions, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Card isList>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
