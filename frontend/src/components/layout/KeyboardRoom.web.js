// Browsers bring the field in use into view by themselves.
import { ScrollView, View } from "react-native";

export function FormScrollView({ bottomOffset, extraKeyboardSpace, ...props }) {
  return <ScrollView {...props} />;
}

export function AboveKeyboard({ offset, ...props }) {
  return <View {...props} />;
}
