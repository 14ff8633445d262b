import type { ReactNode } from "react";

import { Row } from "./Row";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface SectionProps {
  title: string;
  description?: string;
  /** Rendered at the end of the title row. */
  trailing?: ReactNode;
  children: ReactNode;
}

export function Section({ title, description, trailing, children }: SectionProps) {
  return (
    <Stack>
      <Row>
        <Stack gap="xs" flex>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {description ? (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          ) : null}
        </Stack>
        {trailing}
      </Row>
      {children}
    </Stack>
  );
}
