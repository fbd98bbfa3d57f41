import { StyleSheet } from "react-native";
import { Button } from "@/components/common/Button";

/** Adds an optional part to a form. */
export const AddLink = (props) => (
  <Button icon="plus" kind="plain" style={styles.link} {...props} />
);

const styles = StyleSheet.create({
  link: { alignSelf: "flex-start", maxWidth: "100%", paddingHorizontal: 0 },
});
