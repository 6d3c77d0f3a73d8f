import { View } from "react-native";

import Card from "../../../components/atoms/Card/Card";
import SkeletonList from "../../../components/molecules/SkeletonList/SkeletonList";
import { useStyles } from "./styles";

/** The shape of a headline card above a report's rows. */
export default function ReportSkeleton() {
  const styles = useStyles();
  return (
    <>
      <Card gap="sm">
        <View style={[styles.placeholder, styles.labelPlaceholder]} />
        <View style={[styles.placeholder, styles.amountPlaceholder]} />
      </Card>
      <SkeletonList rowCount={4} padding="none" />
    </>
  );
}
