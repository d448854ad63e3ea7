import TextField from "./TextField";

export default function NumberField(props) {
  return <TextField inputMode="decimal" selectTextOnFocus {...props} />;
}
