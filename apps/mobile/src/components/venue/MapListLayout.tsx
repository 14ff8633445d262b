import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import type { MapViewProps } from "../../device/types/map";
import { useRefreshControl } from "../../hooks/useRefreshControl";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { Stack } from "../ui/Stack";
import { MapPanel } from "./MapPanel";

const MAP_HEIGHT_RATIO = 0.36;

interface MapListLayoutProps extends MapViewProps {
  /** A change resets the map's camera. */
  mapKey?: string;
  header?: ReactNode;
  onRefresh: () => unknown;
  children: ReactNode;
}

/** A pinned map above scrolling content, so that a row's selection is always visible on the map. */
export function MapListLayout({ mapKey, header, onRefresh, children, ...mapProps }: MapListLayoutProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <Stack gap="xs" flex>
      <Stack gap="sm" style={styles.pinned}>
        {header}
        {mapProps.markers.length > 0 && (
          <MapPanel key={mapKey} height={height * MAP_HEIGHT_RATIO} {...mapProps} />
        )}
      </Stack>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Stack>
  );
}

const useStyles = createStyles(() => ({
  pinned: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm }
}));
