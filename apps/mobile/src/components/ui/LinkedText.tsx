import { splitTextLinks } from "@rueda/shared/rules/textLinks";
import type { ReactNode } from "react";

import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useToast } from "../../hooks/useToast";
import { createStyles } from "../../theme/createStyles";
import { Text } from "./Text";

function Link({ text, url }: { text: string; url: string }) {
  const { links } = useDeviceServices();
  const { showError } = useToast();
  const styles = useStyles();

  return (
    <Text role="link" color="info" onPress={() => links.openUrl(url).catch(showError)} style={styles.link}>
      {text}
    </Text>
  );
}

/** A user's `text`, in which web addresses open. `children` follow it on its last line. */
export function LinkedText({ text, children }: { text: string; children?: ReactNode }) {
  return (
    <Text>
      {splitTextLinks(text).map((part, index) =>
        part.url ? <Link key={index} text={part.text} url={part.url} /> : part.text
      )}
      {children}
    </Text>
  );
}

const useStyles = createStyles(() => ({ link: { textDecorationLine: "underline" } }));
