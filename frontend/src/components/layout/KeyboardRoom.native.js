export {
  KeyboardAwareScrollView as FormScrollView,
  KeyboardStickyView as AboveKeyboard,
} from "react-native-keyboard-controller";
