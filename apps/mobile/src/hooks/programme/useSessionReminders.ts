import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import { hasSessionEnded } from "@rueda/shared/rules/programme";
import { isEqual, noop, uniq } from "es-toolkit";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { bookingsApi } from "../../api/bookingsApi";
import { isPermanentError } from "../../api/client/ApiError";
import { eventsApi } from "../../api/eventsApi";
import { programmeApi } from "../../api/programmeApi";
import { useGetExactAlarmPermissionQuery, useGetPushPermissionQuery } from "../../api/pushApi";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useFormatters } from "../../i18n/useFormatters";
import { selectUser } from "../../store/accounts/accountSlice";
import { selectFavouriteIdsByEventId } from "../../store/programme/favouritesSlice";
import type { RootState } from "../../store/rootReducer";
import { useAppDispatch, useAppSelector } from "../useAppStore";
import { buildSessionReminder, replaceSessionReminders } from "./sessionReminders";

/** Repeating the update schedules the favourites beyond the platform's limit, and retries after a failure. */
const UPDATE_INTERVAL_MS = 30 * 60_000;

function isAttendingEvent(state: RootState, eventId: string): boolean {
  if (selectUser(state)?.role === "staff") return true;
  const { data: bookings = [] } = bookingsApi.endpoints.getMyBookings.select()(state);
  return bookings.some(
    (booking) => booking.eventId === eventId && booking.isAttendeeRegistered && isBookingActive(booking)
  );
}

/** Omits an event that the user does not attend, or whose programme the server refuses. */
function selectFavourites(state: RootState) {
  return Object.entries(selectFavouriteIdsByEventId(state)).flatMap(([eventId, sessionIds]) => {
    const { data: sessions = [], error } = programmeApi.endpoints.getProgramme.select(eventId)(state);
    const { data: event } = eventsApi.endpoints.getEvent.select(eventId)(state);
    if (!event || isPermanentError(error) || !isAttendingEvent(state, eventId)) return [];
    return sessions
      .filter((session) => sessionIds.includes(session.id))
      .map((session) => ({ session, timeZone: event.timeZone }));
  });
}

function selectUpcomingEventIds(state: RootState): string[] {
  const now = new Date();
  const sessions = selectFavourites(state).map(({ session }) => session);
  return uniq(sessions.filter((session) => !hasSessionEnded(session, now)).map(({ eventId }) => eventId));
}

/** Keeps one local notification scheduled before each favourite session, at its latest known time. */
export function useSessionReminders(): void {
  const { t } = useTranslation("programme");
  const { formatTime } = useFormatters();
  const { notifications } = useDeviceServices();
  const { data: permission } = useGetPushPermissionQuery();
  // A reminder becomes exact only when it is scheduled again.
  const { data: alarmPermission } = useGetExactAlarmPermissionQuery();
  const dispatch = useAppDispatch();
  const eventIds = useAppSelector(selectUpcomingEventIds, isEqual);
  const favourites = useAppSelector(selectFavourites, isEqual);
  const lastUpdate = useRef(Promise.resolve());

  // A subscribed programme is refetched when it changes.
  useEffect(() => {
    const subscriptions = eventIds.map((eventId) =>
      dispatch(programmeApi.endpoints.getProgramme.initiate(eventId, { forceRefetch: true }))
    );
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [dispatch, eventIds]);

  useEffect(() => {
    if (permission !== "granted") return;
    const reminders = favourites.map(({ session, timeZone }) =>
      buildSessionReminder(
        session,
        t("reminders.body", { time: formatTime(session.start, timeZone), room: session.room })
      )
    );

    // Updates run one after another, so that an earlier one cannot overwrite a later one.
    function enqueueUpdate() {
      lastUpdate.current = lastUpdate.current
        .then(() => replaceSessionReminders(notifications, reminders, new Date()))
        .catch(noop);
    }

    enqueueUpdate();
    const timer = setInterval(enqueueUpdate, UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [alarmPermission, favourites, formatTime, notifications, permission, t]);
}
