import { EditEventScreen, NewEventScreen } from "./event-editor-screens";

export const CALENDAR_SCREENS = {
  NewCalendarEvent: { screen: NewEventScreen, linking: "calendar/events/new" },
  CalendarEvent: {
    screen: EditEventScreen,
    linking: "calendar/events/:eventId",
  },
};
