import AppText from "./AppText";

/** The visible label of a control that also carries its own accessible name. */
export default function FieldLabel({ children }) {
  return (
    <AppText aria-hidden variant="label" tone="action">
      {children}
    </AppText>
  );
}
