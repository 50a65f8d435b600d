export function UpcomingSessionBanner() {
  return null;
}
