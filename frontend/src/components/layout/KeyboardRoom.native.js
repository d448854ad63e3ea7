export {
  KeyboardAwareScrollView as FormScrollView,
  KeyboardProvider,
  KeyboardStickyView as AboveKeyboard,
} from "react-native-keyboard-controller";
