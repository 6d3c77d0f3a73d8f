import { View } from "react-native";

import Stack from "../../../../components/atoms/Stack/Stack";
import SearchResults from "./SearchResults";
import { useStyles } from "./styles";

/** Covers the children, which stay mounted, with the results of a non-empty `query`. */
export default function SearchOverlay({ query, children, ...props }) {
  const styles = useStyles();
  const isSearching = query !== "";
  return (
    <Stack isFlexible>
      <Stack isFlexible gap="none" aria-hidden={isSearching} inert={isSearching}>
        {children}
      </Stack>
      {isSearching && (
        <View style={styles.results}>
          <SearchResults query={query} {...props} />
        </View>
      )}
    </Stack>
  );
}
