import type { Dashboard } from "@rueda/shared/schemas/reports";
import { router } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import CalendarX from "lucide-react-native/icons/calendar-x";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Flag from "lucide-react-native/icons/flag";
import Landmark from "lucide-react-native/icons/landmark";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";

import { CountBadge } from "../../components/ui/CountBadge";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { useFormatters } from "../../i18n/useFormatters";
import type { ToolCounts } from "./ToolMenu";

interface TaskListProps {
  eventId: string;
  dashboard: Dashboard;
  toolCounts: ToolCounts;
}

/** Everything that awaits staff. Renders nothing when every count is 0. */
export function TaskList({ eventId, dashboard, toolCounts }: TaskListProps) {
  const { t } = useTranslation(["manage", "payments"]);
  const { formatPrice } = useFormatters();

  const tasks = [
    { path: "chats", icon: MessagesSquare, title: t("dashboard.unreadChats"), count: toolCounts.chats },
    { path: "reports", icon: Flag, title: t("tools.reports"), count: toolCounts.reports },
    {
      path: "bookings?filter=cancellation_requested",
      icon: CalendarX,
      title: t("dashboard.cancellationRequests"),
      count: dashboard.cancellationRequestCount
    },
    {
      path: "bookings?filter=missing_answers",
      icon: ClipboardList,
      title: t("filters.missing_answers"),
      count: dashboard.missingAnswerCount
    },
    {
      path: "transfers",
      icon: ArrowLeftRight,
      title: t("dashboard.transfersToApprove"),
      count: toolCounts.transfers
    },
    {
      path: "payment-reviews",
      icon: Landmark,
      title: t("payments:review.title"),
      count: dashboard.paymentReviewCount
    },
    {
      path: "refunds",
      icon: Undo2,
      title: t("refunds.due", { amount: formatPrice(dashboard.refundDueCents) }),
      count: toolCounts.refunds
    }
  ].filter((task) => task.count);
  if (tasks.length === 0) return null;

  return (
    <ListGroup>
      {tasks.map(({ path, icon, title, count = 0 }) => (
        <ListRow
          key={path}
          icon={icon}
          title={title}
          trailing={<CountBadge count={count} />}
          onPress={() => router.push(`/manage/events/${eventId}/${path}`)}
        />
      ))}
    </ListGroup>
  );
}
