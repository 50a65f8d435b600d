import { MentorsScreen } from "./mentors-screen";

export const MENTOR_SCREENS = {
  Mentors: { screen: MentorsScreen, linking: "mentors" },
};
