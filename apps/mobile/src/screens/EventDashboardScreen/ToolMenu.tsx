import type { Event, EventStatus } from "@rueda/shared/schemas/events";
import { partition } from "es-toolkit";
import { router } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Banknote from "lucide-react-native/icons/banknote";
import BedDouble from "lucide-react-native/icons/bed-double";
import Bus from "lucide-react-native/icons/bus";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileUp from "lucide-react-native/icons/file-up";
import Flag from "lucide-react-native/icons/flag";
import Hourglass from "lucide-react-native/icons/hourglass";
import IdCard from "lucide-react-native/icons/id-card";
import MapPin from "lucide-react-native/icons/map-pin";
import Megaphone from "lucide-react-native/icons/megaphone";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import ScanLine from "lucide-react-native/icons/scan-line";
import Ticket from "lucide-react-native/icons/ticket";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";

import { CountBadge } from "../../components/ui/CountBadge";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { Section } from "../../components/ui/Section";

/** A tool's `name` is its route segment and its translation key. */
const toolGroups = [
  {
    name: "dancers",
    tone: "accent",
    tools: [
      { name: "bookings", icon: Ticket },
      { name: "rooms", icon: BedDouble },
      { name: "waitlist", icon: Hourglass },
      { name: "transfers", icon: ArrowLeftRight }
    ]
  },
  {
    name: "messages",
    tone: "info",
    tools: [
      { name: "announcements", icon: Megaphone },
      { name: "chats", icon: MessagesSquare },
      { name: "reports", icon: Flag }
    ]
  },
  {
    name: "money",
    tone: "success",
    tools: [
      { name: "cash-ledger", icon: Banknote },
      { name: "refunds", icon: Undo2 },
      { name: "exports", icon: FileSpreadsheet }
    ]
  },
  {
    name: "onSite",
    tone: "accent",
    tools: [
      { name: "scanner", icon: ScanLine },
      { name: "programme", icon: CalendarClock },
      { name: "bus", icon: Bus },
      { name: "venue", icon: MapPin },
      { name: "crew", icon: IdCard }
    ]
  },
  {
    name: "salesSetup",
    tone: "info",
    tools: [
      { name: "questions", icon: ClipboardList },
      { name: "codes", icon: TicketPercent },
      { name: "booking-import", icon: FileUp }
    ]
  }
] as const;

type ToolGroup = (typeof toolGroups)[number];
type ToolName = ToolGroup["tools"][number]["name"];

/** The group that staff need most in each status. The others keep their order. */
const firstGroupNames: Record<EventStatus, ToolGroup["name"]> = {
  draft: "salesSetup",
  open: "dancers",
  closed: "dancers",
  running: "onSite",
  finished: "money",
  cancelled: "money"
};

/** The number of items that await staff in each tool. */
export type ToolCounts = Partial<Record<ToolName, number>>;

export function ToolMenu({ event, counts }: { event: Event; counts: ToolCounts }) {
  const { t } = useTranslation("manage");
  const orderedGroups = partition(toolGroups, ({ name }) => name === firstGroupNames[event.status]).flat();

  return orderedGroups.map((group) => (
    <Section key={group.name} title={t(`toolGroups.${group.name}`)}>
      <ListGroup>
        {group.tools.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={group.tone}
            title={t(`tools.${name}`)}
            trailing={<CountBadge count={counts[name] ?? 0} />}
            onPress={() => router.push(`/manage/events/${event.id}/${name}`)}
          />
        ))}
      </ListGroup>
    </Section>
  ));
}
