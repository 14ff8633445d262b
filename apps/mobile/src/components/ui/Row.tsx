import { Stack, type StackProps } from "./Stack";

interface RowProps extends StackProps {
  wrap?: boolean;
}

/** Lays out its children horizontally, centred on the cross axis by default. */
export function Row({ align = "center", wrap, style, ...props }: RowProps) {
  return (
    <Stack
      align={align}
      style={[{ flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" }, style]}
      {...props}
    />
  );
}
