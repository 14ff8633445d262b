import { compact } from "es-toolkit";
import type { LucideIcon } from "lucide-react-native";

import { runAfterModalDismissal } from "../../hooks/sheets/runAfterModalDismissal";
import type { SheetProps } from "../../hooks/sheets/useSheet";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";
import { BottomSheet } from "./BottomSheet";

export interface SheetAction {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  onPress: () => unknown;
}

interface ActionSheetProps extends SheetProps {
  title: string;
  /** `false` entries are omitted, so an action can be written as `condition && { … }`. */
  actions: (SheetAction | false)[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  function selectAction(action: SheetAction) {
    sheetProps.onClose();
    runAfterModalDismissal(action.onPress);
  }

  return (
    <BottomSheet {...sheetProps}>
      <ListGroup>
        {compact(actions).map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? "danger" : "neutral"}
            hasChevron={false}
            onPress={() => selectAction(action)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
