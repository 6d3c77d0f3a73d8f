import { View } from "react-native";

import Stack from "../../../../components/atoms/Stack/Stack";
import ProductTiles from "./ProductTiles";
import SearchResults from "./SearchResults";
import { useStyles } from "./styles";

/** Results cover the tiles, so that a code typed by a scanner does not mount the tiles again. */
export default function ProductPicker({ query, hasTiles, onSelect, onCreate }) {
  const styles = useStyles();
  const isSearching = query !== "";
  return (
    <Stack isFlexible>
      <Stack isFlexible gap="none" aria-hidden={isSearching} inert={isSearching}>
        {hasTiles && <ProductTiles />}
      </Stack>
      {isSearching && (
        <View style={styles.results}>
          <SearchResults query={query} onSelect={onSelect} onCreate={onCreate} />
        </View>
      )}
    </Stack>
  );
}
